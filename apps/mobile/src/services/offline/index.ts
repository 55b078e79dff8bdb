import type { AccountService } from '../account/accountService';
import { editQueue } from './editQueue';
import { offlineCache } from './offlineCache';

export const offlineServices: AccountService[] = [offlineCache, editQueue];
