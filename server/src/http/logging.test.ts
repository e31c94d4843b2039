import { expect, test } from 'vitest';
import { describeError } from './logging';

test('a logged error keeps its kind and place, and loses what is personal', () => {
  const message = `Cannot reach bea@example.test or +1 (617) 555-0123 for ${crypto.randomUUID()} today`;
  const logged = describeError(
    Object.assign(new TypeError(message), { code: '23505', detail: 'Bea Buyer' }),
  );
  expect(logged).toEqual({
    type: 'TypeError',
    code: '23505',
    message: 'Cannot reach … or … for … today',
    stack: expect.stringContaining('logging.test.ts'),
  });
  expect(logged.stack).not.toContain('bea@');
});
