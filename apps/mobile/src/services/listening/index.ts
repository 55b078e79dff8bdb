import type { AccountService } from '../account/accountService';
import { keptSessions } from './keptSessions';
import { resuming } from './resuming';

export const listeningServices: AccountService[] = [keptSessions, resuming];
