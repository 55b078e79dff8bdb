import type { Device } from '@/device/device';
import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { browserFiles } from './browserFiles';
import { BrowserMapView } from './BrowserMapView';
import { browserPrinter } from './browserPrinter';
import { browserTransfers } from './browserTransfers';

export const browserDevice: Device = {
  secrets: {
    read: async (name) => localStorage.getItem(`secret/${name}`),
    write: async (name, value) => localStorage.setItem(`secret/${name}`, value),
    remove: async (name) => localStorage.removeItem(`secret/${name}`),
  },
  files: browserFiles,
  transfers: browserTransfers,
  printer: browserPrinter,
  DateTimeInput: BrowserDateTimeInput,
  MapView: BrowserMapView,
};
