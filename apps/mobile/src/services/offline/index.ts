import type { AccountService } from '../account/accountService';
import { offlineCache } from './offlineCache';

export const offlineServices: AccountService[] = [offlineCache];
