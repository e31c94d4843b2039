import type { OutboundReply } from '../../outbound/send-request';
import type { Outcome } from '../deliveries/delivery-job';
import { callCrm, type CrmAdapter } from './adapter';
import { LEAD_SOURCE, type CrmLead } from './lead';

const typeOf = ({ visit }: CrmLead): string => (visit ? 'Visited Open House' : 'General Inquiry');

const asValues = (value: string | null): { value: string }[] => (value ? [{ value }] : []);

function toEvent(lead: CrmLead, system?: string): object {
  const { id, occurredAt, message, firstName, lastName, tags, visit } = lead;
  const home = visit?.property;
  return {
    source: LEAD_SOURCE,
    system,
    type: typeOf(lead),
    occurredAt,
    message,
    description: `Reference ${id}`,
    person: {
      firstName,
      lastName,
      tags,
      emails: asValues(lead.email),
      phones: asValues(lead.phone),
    },
    property: home && {
      street: home.address,
      city: home.city,
      state: home.state,
      code: home.zip ?? undefined,
      mlsNumber: home.mlsNumber ?? undefined,
      price: Math.round(Number(home.price)),
      url: home.url ?? undefined,
    },
  };
}

function judge({ status, body }: OutboundReply): Outcome {
  if (status === 200 || status === 201) return { state: 'sent' };
  if (status === 204)
    return {
      state: 'failed',
      reason: `Your Follow Up Boss lead flow ignores the source “${LEAD_SOURCE}”.`,
      isBroken: true,
    };
  if (status === 401 || status === 403)
    return { state: 'failed', reason: 'Follow Up Boss refused the API key.', isBroken: true };
  const [, why = status] = /"errorMessage"\s*:\s*"([^"\\\0]{1,200})/.exec(body.toString()) ?? [];
  return { state: 'failed', reason: `Follow Up Boss refused it: ${why}` };
}

export const followUpBoss: CrmAdapter = {
  isAvailable: ({ operator }) => operator.followUpBoss !== undefined,
  labelOf: (apiKey) => `Key ending in ${apiKey.slice(-4)}`,
  isRepeatable: true,

  async send(context, { to: apiKey, lead, isRetry }) {
    const { url: base, system, systemKey } = context.operator.followUpBoss ?? {};
    const url = `${base}/events`;
    const headers = {
      authorization: `Basic ${btoa(`${apiKey}:`)}`,
      'content-type': 'application/json',
      ...(system && systemKey && { 'x-system': system, 'x-system-key': systemKey }),
    };
    // It would take the same event twice, so a retry first looks for the reference among the latest.
    if (isRetry) {
      const latest = new URLSearchParams({ type: typeOf(lead), sort: '-created', limit: '100' });
      const earlier = await callCrm(
        context,
        { url: `${url}?${latest.toString()}`, headers },
        ({ body }): Outcome | null => (body.includes(lead.id) ? { state: 'sent' } : null),
      );
      if (earlier) return earlier;
    }
    return callCrm(
      context,
      { url, method: 'POST', headers, body: JSON.stringify(toEvent(lead, system)) },
      judge,
    );
  },
};
