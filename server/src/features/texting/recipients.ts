import type { ContactFilter } from '@open-house/contract/contacts/contact';
import type { Page } from '@open-house/contract/core/reply';
import { later } from '@open-house/contract/core/time';
import { eventStatusAt } from '@open-house/contract/events/event';
import { OFFER_ALERT_REACH } from '@open-house/contract/offer-alerts/offer-alert';
import {
  MAX_RECIPIENTS,
  oncePerNumber,
  type Recipient,
  type TextAudience,
} from '@open-house/contract/texting/run';
import type { Attendee } from '@open-house/contract/visits/attendee';
import { anyOf, idsOf } from '../../db/any-of';
import { readPage } from '../../db/paging';
import { BY_NAME, selectContacts } from '../contacts/search';
import { partOf } from '../parties/parties';
import { isInScope, pageOfAttendees, type VisitScope } from '../visits/attendees';
import {
  hasEverConsented,
  readTextPermissions,
  selectVisitorNumbers,
} from '../consents/text-permission';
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

const NEWEST_VISIT_FIRST = { by: 'checkedInAt', id: 'id', direction: 'desc' } as const;

const selectOwnVisits = (context: SubjectContext) =>
  selectVisitorNumbers(context)
    .select('id')
    .where(isInScope(scopeOf(context)));

async function numbersToldInApp(context: SubjectContext): Promise<Set<string | null>> {
  if (!context.alert) return new Set();
  const told = await selectVisitorNumbers(context)
    .select('phone')
    .where(isInScope(reachOf(context)))
    .where('checkedInAt', '<=', context.alert.sentAt)
    .where('hasAccount', '=', true)
    .execute();
  return new Set(told.map(({ phone }) => phone));
}

/** The caller's contacts and numbered visits among these ids, in that order, as they stand now. */
export async function readRecipients(
  context: SubjectContext,
  ids: string[],
): Promise<KnownRecipient[]> {
  const [visits, contacts, told] = await Promise.all([
    selectVisitorNumbers(context)
      .select(['id', 'name', 'phone', 'start', 'end'])
      .where('id', '=', anyOf(ids))
      .where(isInScope(reachOf(context)))
      .execute(),
    // The seller agreed to tell the home's visitors of an offer, and nobody else.
    context.alert ? [] : selectContacts(context).where('id', '=', anyOf(ids)).execute(),
    numbersToldInApp(context),
  ]);
  const people = [
    ...visits.map((visit) => ({
      ...visit,
      audience: 'visitors' as const,
      eventTime: eventTimeOf(visit, context.listing.timeZone),
    })),
    ...contacts.map((contact) => ({ ...contact, audience: 'contacts' as const, eventTime: null })),
  ];
  const permissionOf = await readTextPermissions(context, people);
  const byId = new Map(people.map((person) => [person.id, person]));
  return ids
    .flatMap((id) => byId.get(id) ?? [])
    .map((person) => ({
      ...person,
      block: told.has(person.phone) ? 'told_in_app' : permissionOf(person.phone).block,
    }));
}

function withoutNumber({ id, label, anonymous, represented, phone }: Attendee): Recipient {
  const ifAlone = phone ? 'others_lead' : 'no_phone';
  const ifNamed = represented ? 'represented' : ifAlone;
  return {
    id,
    name: label,
    phone: null,
    eventTime: null,
    block: anonymous ? 'anonymous' : ifNamed,
  };
}

export async function pageOfRecipients(
  context: SubjectContext,
  { audience, cursor, ...filter }: Wanted & { cursor?: string | null },
): Promise<Page<Recipient>> {
  if (audience === 'contacts') {
    const page = await readPage(selectContacts(context, filter), { ...BY_NAME, cursor });
    return { ...page, items: await readRecipients(context, idsOf(page.items)) };
  }
  // A teammate sees their own leads, and none of the home's other visitors.
  if (!partOf(context.listing, context.caller, 'follow')) {
    const page = await readPage(selectOwnVisits(context), { ...NEWEST_VISIT_FIRST, cursor });
    return { ...page, items: await readRecipients(context, idsOf(page.items)) };
  }
  const page = await pageOfAttendees(
    context,
    scopeOf(context),
    { agentId: context.caller.id, seesContact: true },
    cursor,
  );
  const numbered = await readRecipients(context, idsOf(page.items));
  const items = page.items.map(
    (attendee) => numbered.find(({ id }) => id === attendee.id) ?? withoutNumber(attendee),
  );
  return { ...page, items };
}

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
  const visits = selectOwnVisits(context).where(hasEverConsented(context));
  return readPage(visits, { ...NEWEST_VISIT_FIRST, ...paging });
}

/** It stops at one more than a run takes, however large the folder is. */
export async function firstTextable(context: SubjectContext, wanted: Wanted): Promise<Recipient[]> {
  let textable: Recipient[] = [];
  let cursor: string | null = null;
  do {
    const page = await pageOfConsenting(context, wanted, cursor);
    const people = await readRecipients(context, idsOf(page.items));
    textable = oncePerNumber([...textable, ...people.filter(({ block }) => !block)]);
    cursor = page.nextCursor;
  } while (cursor && textable.length <= MAX_RECIPIENTS);
  return textable.slice(0, MAX_RECIPIENTS + 1);
}
