import type { ReactNode } from 'react';

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** A `Day` or a `TimeOfDay`, by `mode`. */
  value: string;
  /** The same value as people read it. */
  shown: string;
  onChange: (value: string) => void;
  /** How the field looks; a tap on it opens the system's picker. */
  children: ReactNode;
}
