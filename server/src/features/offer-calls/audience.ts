// Everyone who has shown an interest in a home. For fan-out: never show or count it.
import { OPEN } from '@open-house/contract/offers/status';
import { sql, type RawBuilder } from 'kysely';
import { enqueueEach } from '../../jobs/job';
import { distinctUsers } from '../../live/announce';
import type { Context } from '../../services';
import { emailGuests } from '../guest-emails/email-guests';
import type { GuardedListing } from '../listings/load-listing';
import { senderMessage } from '../offers/sender-link';
import { whoMay } from '../parties/parties';
import type { LinkNews } from '../private-links/send-news';
import { tellAgentsByLink } from '../showings/agent-link';
import { showingAgents } from '../showings/shown-by';
import { visitorAgentIds, visitorIds } from '../visits/owners';
import { emailVisitors } from '../visits/tell-visitors';

const EVER = '-infinity';

const rsvpsTo = (listingId: string): RawBuilder<unknown> => sql`
  from rsvps join events on events.id = rsvps.event_id
  where events.listing_id = ${listingId} and not rsvps.cancelled
`;

/** A query of those with accounts, less the home's own people, who hear at once. */
export async function interestedAccounts(
  context: Context,
  listing: GuardedListing,
): Promise<RawBuilder<unknown>> {
  const { id } = listing;
  const showings = await showingAgents(context, id);
  return sql`
    ${visitorIds(id, EVER)} union ${visitorAgentIds(id, EVER)}
    union select unnest(${distinctUsers(showings.map(({ agentId }) => agentId))}::uuid[])
    union select buyer_id from favorites where listing_id = ${id}
    union select buyer_id ${rsvpsTo(id)}
    union select sender_id from offers where listing_id = ${id}
    except select unnest(${[...whoMay(listing, 'follow'), null]}::uuid[])
  `;
}

/** Emails or texts those with no account, each address once. */
export async function tellThoseWithoutAccounts(
  context: Context,
  listingId: string,
  news: LinkNews,
): Promise<void> {
  await emailVisitors(context, sql`visits.listing_id = ${listingId}`, news);
  await emailGuests(
    context,
    sql`guest_emails.id in (select guest_email_id ${rsvpsTo(listingId)}) and not exists (
      select from guest_emails at_door join visits on visits.id = at_door.visit_id
      where visits.listing_id = ${listingId} and at_door.address = guest_emails.address
        and at_door.confirmed_at is not null
    )`,
    news,
  );

  const senders = await context.db
    .selectFrom('offers')
    .distinctOn('sendTo')
    .select(['id', 'sendTo'])
    .where('listingId', '=', listingId)
    .where('sendTo', 'is not', null)
    .orderBy('sendTo')
    .orderBy((eb) => eb('status', 'in', OPEN), 'desc')
    .execute();
  await enqueueEach(
    context,
    senderMessage,
    senders.map(({ id }) => ({ offerId: id, ...news })),
  );
  const showings = await showingAgents(context, listingId);
  const untold = showings.filter(
    (showing) => !senders.some(({ sendTo }) => sendTo === showing.sendTo),
  );
  await tellAgentsByLink(context, untold, () => news);
}
