import { createECDH, createHmac } from 'node:crypto';
import { DAY } from '@open-house/contract/core/time';
import type { Notification } from '@open-house/contract/notifications/notification';
import type { WebPushSubscription } from '@open-house/contract/notifications/web-push';
import { generateRequestDetails, type VapidKeys } from 'web-push';
import type { Services } from '../../services';
import type { PushAnswer } from './push-sender';

const GONE_STATUSES = [404, 410];
const HOPELESS_ERRORS = ['not_public', 'ERR_INVALID_URL', 'ERR_CRYPTO_ECDH_INVALID_PUBLIC_KEY'];

/** From the secret, so there is nothing to set up. A new one ends every session, and its subscription. */
export function vapidKeysOf({ secret }: Services): VapidKeys {
  const privateKey = createHmac('sha256', secret).update('vapid').digest();
  const pair = createECDH('prime256v1');
  pair.setPrivateKey(privateKey);
  return {
    publicKey: pair.getPublicKey('base64url'),
    privateKey: privateKey.toString('base64url'),
  };
}

export async function sendWebPush(
  services: Services,
  subscription: WebPushSubscription,
  notification: Notification,
): Promise<PushAnswer> {
  const subject = `https://${new URL(services.publicUrl).host}`;
  try {
    const {
      endpoint: url,
      method,
      headers,
      body,
    } = generateRequestDetails(subscription, JSON.stringify(notification), {
      vapidDetails: { subject, ...vapidKeysOf(services) },
      TTL: DAY / 1000,
      // With any less, a dozing phone gets it late.
      urgency: 'high',
    });
    const { status } = await services.sendRequest({ url, method, headers, body });
    if (status < 300) return { outcome: 'accepted' };
    return {
      outcome: GONE_STATUSES.includes(status) ? 'unregistered' : 'failed',
      reason: `HTTP ${status}`,
    };
  } catch (error) {
    const { code = 'unknown' } = error as { code?: string };
    return { outcome: HOPELESS_ERRORS.includes(code) ? 'unregistered' : 'failed', reason: code };
  }
}
