import fc from 'fast-check';
import { expect, test } from 'vitest';
import { framesOf, scrubMessage } from './scrub';

test.each([
  "TypeError: Cannot read properties of undefined (reading 'listing')",
  "TypeError: Cannot read property 'start' of null",
  "Error: This screen can't load, and it won't retry.",
])('what an engine or a programmer wrote stays: %s', (message) => {
  expect(scrubMessage(message)).toBe(message);
});

test.each([
  ['Unexpected token in "Priya Shah" at 4', 'Unexpected token in … at …'],
  ["No guest named 'Sean O'Neil' here", 'No guest named … here'],
  ['Bad comment "Priya loved it\nand so did Raj"', 'Bad comment …'],
  ["Bad comment 'Priya loved it\nand so did Raj'", 'Bad comment …'],
  ['Cannot text (617) 555-0100', 'Cannot text … …'],
  ['No visit for Buyer #BCDFG', 'No visit for Buyer …'],
  ['Failed at https://homes.test/guest/secret', 'Failed at …'],
])('what a person typed goes: %s', (message, scrubbed) => {
  expect(scrubMessage(message)).toBe(scrubbed);
});

test('no email, id or web address survives, wherever it stands', () => {
  const personal = fc.oneof(fc.emailAddress(), fc.uuid(), fc.webUrl());
  fc.assert(
    fc.property(fc.string(), personal, fc.string(), (before, value, after) => {
      expect(scrubMessage(before + value + after)).not.toMatch(/[@/\d]/);
    }),
  );
});

test('a stack keeps its places in scripts, and no page address', () => {
  const stack = `Error: priya@example.test
    at Card (https://homes.test/_expo/static/js/web/[listingId]-9f2c.js:12:345)
    at https://homes.test/guest/secret-token:1:1
    at render (address at index.android.bundle:1:99210)`;
  expect(framesOf(stack)).toEqual(['[listingId]-9f2c.js:12:345', 'index.android.bundle:1:99210']);
});
