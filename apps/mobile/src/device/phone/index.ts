import type { Device } from '../device';
import { PhoneDateTimeInput } from './PhoneDateTimeInput';
import { phoneFiles } from './phoneFiles';
import { PhoneMapView } from './PhoneMapView';
import { phonePrinter } from './phonePrinter';
import { phoneSecrets } from './phoneSecrets';
import { phoneTransfers } from './phoneTransfers';

export const phoneDevice: Device = {
  secrets: phoneSecrets,
  files: phoneFiles,
  transfers: phoneTransfers,
  printer: phonePrinter,
  DateTimeInput: PhoneDateTimeInput,
  MapView: PhoneMapView,
};
