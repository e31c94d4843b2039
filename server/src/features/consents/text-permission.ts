import type { Instant } from '@open-house/contract/core/time';
import type { TextPermission } from '@open-house/contract/texting/consent';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { SignedIn } from '../../access/roles';
import { anyOf } from '../../db/any-of';
import type { Tables } from '../../db/database';
import type { Context } from '../../services';
import { visitorNumbers, type VisitorNumber } from '../visits/attendees';
import { readOptOuts } from './opt-outs';
import type { Consent } from './tables';

/** All that one agent has heard from one number. */
interface Answers {
  consents: Consent[];
  leftBoxUnticked?: boolean;
  hasAgentNow?: boolean;
  optedOutAt?: Instant;
}

const NO_PHONE: TextPermission = { block: 'no_phone', consent: null, optedOutAt: null };

function judge({ consents, leftBoxUnticked, hasAgentNow, optedOutAt }: Answers): TextPermission {
  // The agent's word counts only where the person has not answered for themselves.
  const hasSaidNo = leftBoxUnticked || optedOutAt !== undefined;
  const [consent = null] = consents
    .filter(({ byAgent, givenAt }) => !(byAgent && hasSaidNo) && givenAt > (optedOutAt ?? ''))
    .sort((a, b) => b.givenAt.localeCompare(a.givenAt));
  if (optedOutAt && !consent) return { block: 'opted_out', consent, optedOutAt };
  if (hasAgentNow) return { block: 'represented', consent, optedOutAt: null };
  const lack = leftBoxUnticked ? 'declined' : 'no_consent';
  return { block: consent ? null : lack, consent, optedOutAt: null };
}

/** The visits with a phone number that the caller may see. */
export function selectVisitorNumbers({
  db,
  caller,
}: Context & SignedIn): SelectQueryBuilder<Tables & { visits: VisitorNumber }, 'visits', object> {
  return db.selectFrom(visitorNumbers.as('visits')).where('agentId', '=', caller.id);
}

/** True of a column named `phone` that has ever consented, which every number that can be texted has. */
export function hasEverConsented(context: Context & SignedIn): RawBuilder<boolean> {
  const numbers = selectVisitorNumbers(context)
    .select('phone')
    .where('consentWording', 'is not', null)
    .unionAll(
      context.db
        .selectFrom('textConsents')
        .select('phone')
        .where('agentId', '=', context.caller.id),
    );
  return sql`phone in ${numbers}`;
}

/** Consent belongs to a number, not to a contact, so deleting or importing one changes nothing. */
export async function readTextPermissions(
  context: Context & SignedIn,
  people: readonly { phone: string | null }[],
): Promise<(phone: string | null) => TextPermission> {
  const { db, caller } = context;
  const phones = people.flatMap(({ phone }) => phone ?? []);
  const byPhone = new Map(phones.map((phone): [string, Answers] => [phone, { consents: [] }]));
  const answersOf = (phone: string): Answers => byPhone.get(phone) ?? { consents: [] };

  const [visits, consents, optOuts] = await Promise.all([
    selectVisitorNumbers(context)
      .select(['phone', 'consentWording as wording', 'checkedInAt as givenAt', 'hasAgentNow'])
      .where('phone', '=', anyOf(phones))
      .execute(),
    db
      .selectFrom('textConsents')
      .select(['phone', 'wording', 'givenAt', 'byAgent'])
      .where('agentId', '=', caller.id)
      .where('phone', '=', anyOf(phones))
      .execute(),
    readOptOuts(context, caller.id, phones),
  ]);

  for (const { phone, wording, givenAt, hasAgentNow } of visits) {
    const answers = answersOf(phone);
    answers.hasAgentNow ||= hasAgentNow;
    if (wording) answers.consents.push({ wording, givenAt, byAgent: false });
    else answers.leftBoxUnticked = true;
  }
  for (const consent of consents) answersOf(consent.phone).consents.push(consent);
  for (const { phone, optedOutAt } of optOuts) answersOf(phone).optedOutAt = optedOutAt;
  return (phone) => (phone ? judge(answersOf(phone)) : NO_PHONE);
}

export async function readTextPermission(
  context: Context & SignedIn,
  phone: string | null,
): Promise<TextPermission> {
  return (await readTextPermissions(context, [{ phone }]))(phone);
}
