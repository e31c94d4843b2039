// For a secret that must be read back, such as an entry code. A copy of the database does not give it away.
import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';
import type { Services } from '../services';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

type Keyed = Pick<Services, 'secret'>;

const keyFor = ({ secret }: Keyed, purpose: string): Buffer =>
  Buffer.from(hkdfSync('sha256', secret, 'encryption', purpose, 32));

/** `purpose` names the kind and its row, like `entry-code:ID`, so a copy in another row is useless. */
export function encrypt(services: Keyed, purpose: string, text: string): string {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, keyFor(services, purpose), nonce);
  const body = Buffer.concat([cipher.update(text), cipher.final()]);
  return Buffer.concat([nonce, body, cipher.getAuthTag()]).toString('base64url');
}

/** Null when it was altered, or stored under another SECRET. Its owner must then enter it again. */
export function decrypt(services: Keyed, purpose: string, encrypted: string): string | null {
  const bytes = Buffer.from(encrypted, 'base64url');
  try {
    const nonce = bytes.subarray(0, NONCE_BYTES);
    const decipher = createDecipheriv(CIPHER, keyFor(services, purpose), nonce, {
      authTagLength: TAG_BYTES,
    }).setAuthTag(bytes.subarray(-TAG_BYTES));
    const body = bytes.subarray(NONCE_BYTES, -TAG_BYTES);
    return Buffer.concat([decipher.update(body), decipher.final()]).toString();
  } catch {
    return null;
  }
}
