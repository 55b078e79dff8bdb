import { dayIn, formatTime, slotStart, type OpenMic, type SignupState } from '@roomtone/core';
import type { Tone } from '@/components/common';

export const STATE_TONES: Record<SignupState, Tone> = { open: 'good', full: 'waiting', closed: 'neutral' };

export const dayOfNight = (night: OpenMic) => dayIn(night.startsAt, night.timeZone);

/** "7:40 pm" */
export const slotTime = (night: OpenMic, place: number) =>
  formatTime(slotStart(night, place), night.timeZone);

/** "7:00 pm – 9:00 pm" */
export const hoursOfNight = (night: OpenMic) =>
  `${slotTime(night, 1)} – ${slotTime(night, night.slotCount + 1)}`;
