import type { Payments } from '../../src/tickets/payments/payments';

export class FakePayments implements Payments {
  constructor(readonly publicUrl: string) {}
}
