import type { AccountService } from '../account/accountService';
import { leftoverDownloads } from './downloads';
import { keptSessions } from './keptSessions';
import { resuming } from './resuming';

export const listeningServices: AccountService[] = [keptSessions, resuming, leftoverDownloads];
