import { captureServices } from '../capture';
import { listeningServices } from '../listening';
import { offlineServices } from '../offline';
import type { AccountService } from './accountService';
import { pickedWorkspaces } from './pickedWorkspaces';

/** In the order in which they start. */
export const accountServices: AccountService[] = [
  pickedWorkspaces,
  ...offlineServices,
  ...captureServices,
  ...listeningServices,
];
