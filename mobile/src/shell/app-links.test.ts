import { randomUUID } from 'node:crypto';
import { links } from '@open-house/contract/core/links';
import { expect, test } from 'vitest';
import { redirectSystemPath } from './app-links';

test("a door's address opens check-in, and any other is left alone", () => {
  const eventId = randomUUID();
  const path = `https://homes.example.test${links.door(eventId, 'to-k_en')}`;
  expect(redirectSystemPath({ path })).toBe(`/check-in?eventId=${eventId}&qrToken=to-k_en`);
  expect(redirectSystemPath({ path: 'openhouse://activity' })).toBe('openhouse://activity');
});
