import fc from 'fast-check';
import { expect, test } from 'vitest';
import { priceOrder, STANDARD_CARD_RATE } from './fees';
import { formatCents, parseDollars } from './money';
import { MAX_TICKETS_PER_ORDER } from './orders';
import { MAX_TICKET_CENTS, MIN_TICKET_CENTS } from './ticket-page';

const prices = fc.integer({ min: MIN_TICKET_CENTS, max: MAX_TICKET_CENTS });
const quantities = fc.integer({ min: 1, max: MAX_TICKETS_PER_ORDER });
const rates = fc.oneof(
  fc.constant(STANDARD_CARD_RATE),
  fc.record({ basisPoints: fc.nat(1000), fixedCents: fc.nat(50) }),
);

test('two $10 tickets cost $21.42 with fees passed on, and $20.00 with fees absorbed', () => {
  expect(priceOrder(1000, 2, 'pass', STANDARD_CARD_RATE)).toEqual({
    amountCents: 2142,
    cardFeeCents: 92,
    platformFeeCents: 50,
    venueCents: 2000,
  });
  expect(priceOrder(1000, 2, 'absorb', STANDARD_CARD_RATE)).toEqual({
    amountCents: 2000,
    cardFeeCents: 88,
    platformFeeCents: 50,
    venueCents: 1862,
  });
});

test('passing fees on leaves the venue exactly the ticket price', () => {
  fc.assert(
    fc.property(prices, quantities, rates, (price, quantity, rate) => {
      const { amountCents, venueCents } = priceOrder(price, quantity, 'pass', rate);
      const share = (BigInt(amountCents) * BigInt(rate.basisPoints) + 5000n) / 10_000n;
      expect(amountCents - Number(share) - rate.fixedCents - 25 * quantity).toBe(price * quantity);
      expect(venueCents).toBe(price * quantity);
    }),
    { numRuns: 5000 },
  );
});

test('absorbing fees charges the ticket price and still leaves the venue something', () => {
  fc.assert(
    fc.property(prices, quantities, rates, (price, quantity, rate) => {
      const { amountCents, venueCents } = priceOrder(price, quantity, 'absorb', rate);
      expect(amountCents).toBe(price * quantity);
      expect(venueCents).toBeGreaterThan(0);
    }),
  );
});

test('an order never costs more than the advertised price of each ticket', () => {
  fc.assert(
    fc.property(prices, quantities, (price, quantity) => {
      const cost = (count) => priceOrder(price, count, 'pass', STANDARD_CARD_RATE).amountCents;
      expect(cost(quantity)).toBeLessThanOrEqual(cost(1) * quantity);
    }),
  );
});

test('prices are read as people type them', () => {
  const typed = ['10', ' $ 12.5 ', '19.99', '12,50', '1,200', '8.', '.5', '15$'];
  expect(typed.map(parseDollars)).toEqual([1000, 1250, 1999, 1250, 120_000, 800, 50, 1500]);
  for (const text of ['', '.', 'ten', '-5', '1.234', '1e3', '1 2', '€5'])
    expect(parseDollars(text)).toBeNaN();
});

test('a shown amount reads back to the cent', () => {
  fc.assert(fc.property(fc.nat(), (cents) => parseDollars(formatCents(cents)) === cents));
  expect([2142, -92].map(formatCents)).toEqual(['$21.42', '−$0.92']);
});
