import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decrypt, encrypt } from './encryption';

const services = { secret: 'the secret of this server' };

test('any text comes back as it was, and is never stored the same way twice', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      const stored = encrypt(services, 'note:1', text);
      expect(decrypt(services, 'note:1', stored)).toBe(text);
      expect(encrypt(services, 'note:1', text)).not.toBe(stored);
    }),
  );
});

test('it cannot be read in another row, under another secret, or once altered', () => {
  const stored = encrypt(services, 'note:1', '4821');
  expect(decrypt(services, 'note:2', stored)).toBeNull();
  expect(decrypt({ secret: 'another secret' }, 'note:1', stored)).toBeNull();
  for (const altered of [stored.slice(0, -2), stored.slice(2), ''])
    expect(decrypt(services, 'note:1', altered)).toBeNull();
});
