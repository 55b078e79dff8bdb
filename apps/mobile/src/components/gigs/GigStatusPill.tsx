import { GIG_STATUS_LABELS, type GigStatus } from '@roomtone/core';
import { Pill, type Tone } from '@/components/common';

const TONES: Record<GigStatus, Tone> = {
  hold: 'waiting',
  confirmed: 'good',
  cancelled: 'bad',
  played: 'primary',
};

export const GigStatusPill = ({ status }: { status: GigStatus }) => (
  <Pill label={GIG_STATUS_LABELS[status]} tone={TONES[status]} />
);
