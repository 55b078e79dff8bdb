import { dayIn, formatDay, formatTime, slotStart, type OpenMic, type SignupState } from '@roomtone/core';
import type { Tone } from '@/components/common';

export const STATE_TONES: Record<SignupState, Tone> = { open: 'good', full: 'waiting', closed: 'neutral' };

export const dayOfNight = (night: OpenMic) => dayIn(night.startsAt, night.timeZone);

/** "7:40 pm" */
export const slotTime = (night: OpenMic, place: number) =>
  formatTime(slotStart(night, place), night.timeZone);

/** "Mon, Feb 8 · 7:00 pm – 9:00 pm" */
export const whenOfNight = (night: OpenMic) =>
  `${formatDay(dayOfNight(night))} · ${slotTime(night, 1)} – ${slotTime(night, night.slotCount + 1)}`;
