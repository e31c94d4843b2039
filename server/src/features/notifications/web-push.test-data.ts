import { createECDH, randomBytes, randomUUID } from 'node:crypto';
import { decrypt } from 'http_ece';

/** A browser's subscription at a push service, and the way that it reads what is posted there. */
export function browserAt(serviceUrl) {
  const [privateKey, authSecret] = [createECDH('prime256v1'), randomBytes(16)];
  const keys = {
    p256dh: privateKey.generateKeys('base64url'),
    auth: authSecret.toString('base64url'),
  };
  return {
    subscription: { endpoint: `${serviceUrl}/${randomUUID()}`, keys },
    decrypt: (body) => JSON.parse(decrypt(body, { version: 'aes128gcm', privateKey, authSecret })),
  };
}
