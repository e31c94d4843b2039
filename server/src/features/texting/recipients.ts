import type { ContactFilter } from '@open-house/contract/contacts/contact';
import type { Page } from '@open-house/contract/core/reply';
import { later } from '@open-house/contract/core/time';
import { eventStatusAt } from '@open-house/contract/events/event';
import { OFFER_ALERT_REACH } from '@open-house/contract/offer-alerts/offer-alert';
import {
  MAX_RECIPIENTS,
  oncePerPerson,
  type Recipient,
  type TextAudience,
} from '@open-house/contract/texting/run';
import type { Attendee } from '@open-house/contract/visits/attendee';
import { sql, type RawBuilder } from 'kysely';
import { anyOf, idsOf } from '../../db/any-of';
import { readPage } from '../../db/paging';
import { everConsented, readPermissions } from '../consents/permissions';
import { BY_NAME, selectContacts } from '../contacts/search';
import { readPermissionsOfEach } from '../contacts/contact-permissions';
import { selectLeads } from '../leads/visitor-leads';
import { partOf } from '../parties/parties';
import { isInScope, pageOfAttendees, rankedThenNewest, type VisitScope } from '../visits/attendees';
import { repeatVisits } from './repeat-visits';
import { eventTimeOf, type SubjectContext } from './subject';

type Wanted = ContactFilter & { audience?: TextAudience | null };

type KnownRecipient = Recipient & { audience: TextAudience };

/** The visits that may be texted about the subject. */
const reachOf = ({ listing, alert }: SubjectContext): VisitScope => ({
  listingId: listing.id,
  from: alert && later(alert.sentAt, -OFFER_ALERT_REACH),
});

/** The visits to offer. A coming event has none yet, so its agent gets the home's earlier ones. */
function scopeOf(context: SubjectContext): VisitScope {
  const { now, event } = context;
  return event && eventStatusAt(event, now) !== 'scheduled'
    ? { eventId: event.id }
    : reachOf(context);
}

function selectLeadsIn(context: SubjectContext, scope: VisitScope): ReturnType<typeof selectLeads> {
  return selectLeads(context, context.caller.id).where(isInScope(scope, 'visitor'));
}

async function numbersToldInApp(context: SubjectContext): Promise<Set<string | null>> {
  if (!context.alert) return new Set();
  const told = await selectLeadsIn(context, reachOf(context))
    .select('phone')
    .where('checkedInAt', '<=', context.alert.sentAt)
    .where('hasAccount', '=', true)
    .execute();
  return new Set(told.map(({ phone }) => phone));
}

async function readVisitors(context: SubjectContext, ids: string[]): Promise<KnownRecipient[]> {
  const visits = await selectLeadsIn(context, reachOf(context))
    .select(['id', 'name', 'phone', 'start', 'end'])
    .where('id', '=', anyOf(ids))
    .execute();
  const phones = visits.flatMap(({ phone }) => phone ?? []);
  const permissionOf = await readPermissions(context, context.caller.id, phones);
  const told = await numbersToldInApp(context);

  function blockOf({ name, phone }: Pick<Recipient, 'name' | 'phone'>): Recipient['block'] {
    if (!phone) return 'no_phone';
    return told.has(phone) ? 'told_in_app' : permissionOf({ name }, [phone]).block;
  }

  return visits.map((visit) => ({
    ...visit,
    audience: 'visitors',
    eventTime: eventTimeOf(visit, context.listing.timeZone),
    block: blockOf(visit),
  }));
}

async function readContacts(context: SubjectContext, ids: string[]): Promise<KnownRecipient[]> {
  // The seller agreed to tell the home's visitors of an offer, and nobody else.
  if (context.alert) return [];
  const contacts = await selectContacts(context)
    .select('hasAgent')
    .where('id', '=', anyOf(ids))
    .execute();
  const permissionsOf = await readPermissionsOfEach(context, contacts);
  return contacts.map((contact) => {
    const { address: phone, block } = permissionsOf(contact).texting;
    return { ...contact, audience: 'contacts', eventTime: null, phone, block };
  });
}

/** The caller's contacts and leads among these ids, in that order, as they stand now. */
export async function readRecipients(
  context: SubjectContext,
  ids: string[],
): Promise<KnownRecipient[]> {
  const people = await Promise.all([readVisitors(context, ids), readContacts(context, ids)]);
  const byId = new Map(people.flat().map((person) => [person.id, person]));
  return ids.flatMap((id) => byId.get(id) ?? []);
}

function withoutNumber({ id, label, anonymous, represented, phone, leftOut }: Attendee): Recipient {
  const ifNumbered = leftOut ? 'left_out' : 'others_lead';
  const ifAlone = phone ? ifNumbered : 'no_phone';
  const ifNamed = represented ? 'represented' : ifAlone;
  return {
    id,
    name: label,
    phone: null,
    eventTime: null,
    block: anonymous ? 'anonymous' : ifNamed,
  };
}

const hasEverConsented = ({ caller }: SubjectContext): RawBuilder<boolean> => sql`(
  phone in ${everConsented(caller.id)} or exists (
    select from unnest(other_phones) number where split_part(number, ';', 1) in ${everConsented(caller.id)}
  )
) is true`;

function pageOfConsenting(
  context: SubjectContext,
  { audience, ...filter }: Wanted,
  cursor: string | null,
): Promise<Page<{ id: string }>> {
  const paging = { cursor, size: 2 * MAX_RECIPIENTS };
  if (audience === 'contacts') {
    const contacts = selectContacts(context, filter).clearSelect().select('id');
    return readPage(contacts.where(hasEverConsented(context)), { ...BY_NAME, ...paging });
  }
  const visits = selectLeadsIn(context, scopeOf(context))
    .select('id')
    .where('phone', 'in', everConsented(context.caller.id));
  return readPage(visits, { by: 'checkedInAt', id: 'id', direction: 'desc', ...paging });
}

/** It stops at one more than a run takes, however large the folder is. */
export async function firstTextable(context: SubjectContext, wanted: Wanted): Promise<Recipient[]> {
  let textable: Recipient[] = [];
  let cursor: string | null = null;
  do {
    const page = await pageOfConsenting(context, wanted, cursor);
    const people = await readRecipients(context, idsOf(page.items));
    textable = oncePerPerson([...textable, ...people.filter(({ block }) => !block)]);
    cursor = page.nextCursor;
  } while (cursor && textable.length <= MAX_RECIPIENTS);
  return textable.slice(0, MAX_RECIPIENTS + 1);
}

/** Those who can be texted come first, and a visitor who came twice by name is listed once. */
export async function pageOfRecipients(
  context: SubjectContext,
  { cursor, ...wanted }: Wanted & { cursor?: string | null },
): Promise<Page<Recipient>> {
  const textableIds = idsOf(await firstTextable(context, wanted));
  const rankOf = (idColumn: string): RawBuilder<number> =>
    sql`(${sql.ref(idColumn)} = ${anyOf(textableIds)})::int`;
  if (wanted.audience === 'contacts') {
    const by = sql`(1 - ${rankOf('id')}) || sort_name`;
    const page = await readPage(selectContacts(context, wanted), { ...BY_NAME, by, cursor });
    return { ...page, items: await readRecipients(context, idsOf(page.items)) };
  }
  // A teammate sees their own leads, and none of the home's other visitors.
  if (!partOf(context.listing, context.caller, 'follow')) {
    const own = selectLeadsIn(context, scopeOf(context)).select('id');
    const repeats = repeatVisits(sql`visits.id in ${own}`, textableIds);
    const page = await readPage(own.where('id', 'not in', repeats), {
      ...rankedThenNewest(rankOf('id'), 'visitor'),
      cursor,
    });
    return { ...page, items: await readRecipients(context, idsOf(page.items)) };
  }
  const viewer = { userId: context.caller.id, seesContact: true };
  const page = await pageOfAttendees(context, scopeOf(context), viewer, cursor, {
    among: sql`visits.id not in ${repeatVisits(isInScope(scopeOf(context)), textableIds)}`,
    rank: rankOf('visits.id'),
  });
  const leads = await readRecipients(context, idsOf(page.items));
  const items = page.items.map(
    (attendee) => leads.find(({ id }) => id === attendee.id) ?? withoutNumber(attendee),
  );
  return { ...page, items };
}
