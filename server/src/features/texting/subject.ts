import { links } from '@open-house/contract/core/links';
import { formatMoney } from '@open-house/contract/core/money';
import { formatSpan, type Instant } from '@open-house/contract/core/time';
import { eventStatusAt } from '@open-house/contract/events/event';
import { STANDARD_MESSAGES, type TemplateKind } from '@open-house/contract/texting/message';
import type { TextFacts, TextSubject } from '@open-house/contract/texting/run';
import type { SignedIn } from '../../access/roles';
import type { Context } from '../../services';
import { findEvent, type GuardedEvent } from '../events/access';
import { invitationUrlOf } from '../events/invitation-link';
import { loadListing, type GuardedListing } from '../listings/load-listing';

export interface Subject {
  listing: GuardedListing;
  event?: GuardedEvent;
  alert?: { message: string; sentAt: Instant };
}

export type SubjectContext = Context & SignedIn & Subject;

const USUAL_KINDS: TemplateKind[] = ['thank_you', 'follow_up', 'price_change'];

export async function loadSubject(context: Context, subjectId: string): Promise<Subject> {
  const [event, alert] = await Promise.all([
    findEvent(context, subjectId),
    context.db.selectFrom('offerAlerts').selectAll().where('id', '=', subjectId).executeTakeFirst(),
  ]);
  return {
    listing: await loadListing(context, (event ?? alert)?.listingId ?? subjectId),
    event,
    alert,
  };
}

/** "Sun, Mar 7, 1-3 PM". A dot or a long dash would halve what one SMS holds. */
export const eventTimeOf = (span: { start: Instant; end: Instant }, timeZone: string): string =>
  formatSpan(span, timeZone).replaceAll(' ·', ',').replaceAll('–', '-');

/** Empty where the page would not open for the person texted. */
async function linkOf(context: SubjectContext): Promise<string> {
  const { publicUrl, listing, event } = context;
  if (!listing.isPublic && event?.type !== 'private') return '';
  return event ? invitationUrlOf(context, event) : publicUrl + links.sharedListing(listing.id);
}

export async function factsOf(context: SubjectContext): Promise<TextFacts> {
  const { caller, listing, event, alert } = context;
  return {
    address: listing.address,
    eventTime: event ? eventTimeOf(event, listing.timeZone) : null,
    price: formatMoney(listing.price),
    link: await linkOf(context),
    agentName: caller.displayName,
    alert: alert?.message ?? null,
  };
}

type Choices = Pick<TextSubject, 'audiences'> & { kinds: TemplateKind[] };

function choicesFor({ now, event, alert }: SubjectContext, wanted?: TemplateKind | null): Choices {
  if (alert) return { kinds: ['offer_alert'], audiences: ['visitors'] };
  const status = event && eventStatusAt(event, now);
  return status === 'scheduled' || (status === 'live' && wanted === 'invitation')
    ? { kinds: ['invitation'], audiences: ['contacts', 'visitors'] }
    : { kinds: USUAL_KINDS, audiences: ['visitors', 'contacts'] };
}

export async function describeSubject(
  context: SubjectContext,
  wanted?: TemplateKind | null,
): Promise<Omit<TextSubject, 'suggested'>> {
  const { db, caller, listing } = context;
  const own = await db
    .selectFrom('textTemplates')
    .selectAll()
    .where('agentId', '=', caller.id)
    .execute();
  const { kinds, audiences } = choicesFor(context, wanted);
  const templates = kinds.map(
    (kind) =>
      own.find((saved) => saved.kind === kind) ?? { kind, message: STANDARD_MESSAGES[kind] },
  );
  return { listing, facts: await factsOf(context), templates, audiences };
}
