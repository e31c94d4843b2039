import fc from 'fast-check';
import { expect, test } from 'vitest';
import { escalatedPrice } from './escalation';
import { letterOf } from './offer';

test('letters go on past Z', () => {
  expect([1, 26, 27, 53, 703].map(letterOf)).toEqual(['A', 'Z', 'AA', 'BA', 'AAA']);
});

test('an escalation beats the best rival by its step, between its own price and its cap', () => {
  const amount = fc.integer({ min: 1, max: 1_000_000 });
  fc.assert(
    fc.property(amount, amount, amount, fc.array(amount), (price, step, room, rivals) => {
      const clause = {
        price: `${price}`,
        escalationStep: `${step}`,
        escalationCap: `${price + room}`,
      };
      expect(Number(escalatedPrice(clause, rivals.map(String)))).toBe(
        Math.max(price, Math.min(price + room, Math.max(...rivals) + step)),
      );
    }),
  );
});
