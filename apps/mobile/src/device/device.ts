import type { ComponentType } from 'react';
import type { DateTimeInputProps } from './dateTime';
import type { Files, Transfers } from './files';
import type { MapViewProps } from './map';
import type { Printer } from './printer';

/** Small values that only this app may read. */
export interface Secrets {
  read(name: string): Promise<string | null>;
  write(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}

/** What the app needs of the thing it runs on. The entry point hands one in. */
export interface Device {
  secrets: Secrets;
  files: Files;
  transfers: Transfers;
  printer: Printer;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  MapView: ComponentType<MapViewProps>;
}

let current: Device | undefined;

export function provideDevice(given: Device): void {
  current = given;
}

export function device(): Device {
  if (!current) throw new Error('The app has not been launched');
  return current;
}
