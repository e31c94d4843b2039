// By the Standard Webhooks specification.
import { createHmac, randomBytes } from 'node:crypto';
import type { OutboundReply } from '../../outbound/send-request';
import type { Outcome } from '../deliveries/delivery-job';
import { callCrm, type CrmAdapter } from './adapter';

const SECRET_PREFIX = 'whsec_';

export const newSigningSecret = (): string => SECRET_PREFIX + randomBytes(24).toString('base64');

function judge({ status }: OutboundReply): Outcome {
  if (status >= 200 && status < 300) return { state: 'sent' };
  if (status === 410)
    return { state: 'failed', reason: 'The webhook says that it is gone.', isBroken: true };
  return { state: 'waiting', reason: `The webhook answered ${status}.` };
}

export const webhook: CrmAdapter = {
  isAvailable: () => true,
  labelOf: (url) => new URL(url).host,
  // The receiver knows a repeat by its id.
  isRepeatable: true,

  send(context, { to: url, signingSecret, lead }) {
    const body = JSON.stringify({ type: 'lead.created', timestamp: lead.occurredAt, data: lead });
    const seconds = Math.floor(Date.parse(context.clock.now()) / 1000);
    const key = Buffer.from(signingSecret.slice(SECRET_PREFIX.length), 'base64');
    const signature = createHmac('sha256', key)
      .update(`${lead.id}.${seconds}.${body}`)
      .digest('base64');
    const headers = {
      'content-type': 'application/json',
      'webhook-id': lead.id,
      'webhook-timestamp': String(seconds),
      'webhook-signature': `v1,${signature}`,
    };
    return callCrm(context, { url, method: 'POST', headers, body }, judge);
  },
};
