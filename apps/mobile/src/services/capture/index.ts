import type { AccountService } from '../account/accountService';

export const captureServices: AccountService[] = [];
