import type { Tone } from '@/components/common';
import type { RecorderPhase } from '@/stores/recorderStore';

export const PHASES: Record<RecorderPhase, { label: string; tone: Tone }> = {
  idle: { label: 'Ready', tone: 'primary' },
  starting: { label: 'Starting', tone: 'primary' },
  recording: { label: 'Recording', tone: 'bad' },
  paused: { label: 'Paused', tone: 'waiting' },
  interrupted: { label: 'Interrupted', tone: 'waiting' },
  saving: { label: 'Saving', tone: 'primary' },
};
