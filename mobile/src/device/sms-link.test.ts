import { expect, test } from 'vitest';
import { smsLink } from './sms-link';

const BODY = 'Bed & bath, unit #4\nhttps://maps.example.test/?q=42.1,-71.2&z=3';

test.each([
  [false, 'sms:+16175550100?body='],
  [true, 'sms:+16175550100&body='],
])('the body survives &, #, new lines and a map link (Apple: %s)', (isApple, start) => {
  const link = smsLink(['+16175550100'], BODY, isApple);
  expect(link.startsWith(start)).toBe(true);
  expect(link.slice(start.length)).not.toMatch(/[&#?\s]/);
  expect(decodeURIComponent(link.slice(start.length))).toBe(BODY);
});
