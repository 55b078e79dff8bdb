import type { Provider } from '@nestjs/common';
import { Clock } from './common/clock';
import { Mailer } from './mail/mailer';
import { MediaStore } from './storage/media-store';
import { Transcoder } from './takes/audio/transcoder';
import { Payments } from './tickets/payments/payments';

/** Everything outside the database that the server talks to. An entry point hands these in. */
export interface Adapters {
  clock: Clock;
  mailer: Mailer;
  mediaStore: MediaStore;
  /** Null where ticket sales are not set up. */
  payments: Payments | null;
  transcoder: Transcoder;
}

export const adapterProviders = (adapters: Adapters): Provider[] => [
  { provide: Clock, useValue: adapters.clock },
  { provide: Mailer, useValue: adapters.mailer },
  { provide: MediaStore, useValue: adapters.mediaStore },
  { provide: Payments, useValue: adapters.payments },
  { provide: Transcoder, useValue: adapters.transcoder },
];
