import { Router } from 'express';
import { FakePayments } from '../../apps/server/test/fakes/fake-payments';

/** The payments fake, and its pages under /dev. */
export async function pretendPayments(publicUrl: string, _dataDir: string) {
  return { payments: new FakePayments(publicUrl), pages: Router() };
}
