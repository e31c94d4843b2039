import type { Permission } from '@open-house/contract/consents/permission';
import { sql, type RawBuilder } from 'kysely';
import { anyOf } from '../../db/any-of';
import type { Context } from '../../services';
import { selectLeads, visitorLeads } from '../leads/visitor-leads';
import { judge, type Addressee, type Answers } from './judge';
import { readOptOuts } from './opt-outs';

/** Give it one person's numbers, or their emails. */
export type PermissionOf = (person: Addressee, addresses: string[]) => Permission;

/** Consent belongs to an address, not to a contact, so deleting or importing one changes nothing. */
export async function readPermissions(
  context: Context,
  agentId: string,
  addresses: string[],
): Promise<PermissionOf> {
  const visits = await selectLeads(context, agentId)
    .select(['name', 'phone', 'consentWording', 'email', 'emailConsentWording'])
    .select(['checkedInAt as givenAt', 'enteredByHost', 'hasOtherAgent', 'provedAddresses'])
    .where((eb) => eb('phone', '=', anyOf(addresses)).or('email', '=', anyOf(addresses)))
    .execute();
  const consents = await context.db
    .selectFrom('consents')
    .selectAll()
    .where('agentId', '=', agentId)
    .where('address', '=', anyOf(addresses))
    .execute();
  const optOuts = await readOptOuts(context, agentId, addresses);

  const heard = new Map<string, Answers>();
  function answersOf(address: string): Answers {
    const answers = heard.get(address) ?? {
      address,
      signIns: [],
      otherConsents: [],
      optedOutAt: null,
    };
    heard.set(address, answers);
    return answers;
  }

  for (const { name, hasOtherAgent, givenAt, enteredByHost, ...visit } of visits) {
    for (const [address, wording] of [
      [visit.phone, visit.consentWording],
      [visit.email, visit.emailConsentWording],
    ]) {
      if (!address) continue;
      const isProved = visit.provedAddresses.includes(address);
      const how = { address, givenAt, enteredByHost, isProved, byAgent: false };
      answersOf(address).signIns.push({
        name,
        hasOtherAgent,
        consent: wording ? { ...how, wording } : null,
      });
    }
  }
  for (const consent of consents)
    answersOf(consent.address).otherConsents.push({ ...consent, enteredByHost: false });
  for (const { address, optedOutAt } of optOuts) answersOf(address).optedOutAt = optedOutAt;
  return (person, theirs) => judge(theirs.map(answersOf), person);
}

/** A query that gives every number which the agent may text, to narrow a large folder by. */
export function everConsented(agentId: string): RawBuilder<string> {
  return sql`(
    select address from consents where agent_id = ${agentId}
    union select phone from ${visitorLeads} visitor
    where agent_id = ${agentId} and consent_wording is not null
  )`;
}
