import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  fillMessage,
  isTextingHour,
  previewMessage,
  STANDARD_MESSAGES,
  textMessage,
} from './message';
import { fillingsFor } from './run';

test('whatever fills a placeholder comes out as it is', () => {
  const filling = fc.oneof(fc.string(), fc.constantFrom('$&', '{address}', '{firstName}'));
  fc.assert(
    fc.property(filling, filling, (firstName, address) => {
      expect(fillMessage('{First name}|{{address}}', { firstName, address })).toBe(
        `${firstName}|${address}`,
      );
    }),
  );
});

test('a preview labels what it cannot fill yet, and takes no plain word for a placeholder', () => {
  const parts = previewMessage('Price {price}, {firstName}', { price: '$5', firstName: null });
  expect(parts.map(({ words, isBlank }) => (isBlank ? `<${words}>` : words)).join('')).toBe(
    'Price $5, <First name>',
  );
});

test('a misspelled placeholder is named, and the standard messages have none', () => {
  expect(() => textMessage.validateSync('Hi {fistName}')).toThrow(
    "{fistName} isn't a placeholder.",
  );
  expect(
    Object.values(STANDARD_MESSAGES).filter((message) => !textMessage.isValidSync(message)),
  ).toEqual([]);
});

test.each([
  ['Ana Ruiz', 'Ana'],
  ['Dr. Ana Ruiz', 'Ana'],
  ['Ruiz, Ana', 'Ana'],
  ['Mr. and Mrs. Ruiz', 'Mr. and Mrs. Ruiz'],
  ['Ana', 'Ana'],
  ['élise roy', 'Élise'],
  ['The Okafors', 'there'],
  ['Okafor Family', 'there'],
  ['Theo Okafor', 'Theo'],
  ['(617) 555-0123', 'there'],
  ['ana@example.test', 'there'],
])('%s is greeted as %s', (name, greeting) => {
  expect(fillingsFor({}, { name }).firstName).toBe(greeting);
});

test("texting hours run from 9 AM until 8 PM in the home's zone", () => {
  const inPensacola = (time) =>
    isTextingHour(new Date(`2037-03-08T${time}-05:00`).toISOString(), 'America/Chicago');
  expect(['08:59', '09:00', '19:59', '20:00'].map(inPensacola)).toEqual([false, true, true, false]);
});
