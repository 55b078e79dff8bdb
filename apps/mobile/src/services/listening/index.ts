import type { AccountService } from '../account/accountService';

export const listeningServices: AccountService[] = [];
