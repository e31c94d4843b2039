import { refuse } from '@open-house/contract/core/errors';
import { OFF_THE_MARKET } from '@open-house/contract/events/event-rules';
import { isWithin, placeAndTime } from '@open-house/contract/events/span';
import { OVERLAPS_OPEN_HOUSE, PROPOSAL_ANSWERED } from '@open-house/contract/proposals/endpoints';
import type { Proposal } from '@open-house/contract/proposals/proposal';
import { sql, type RawBuilder } from 'kysely';
import { announce } from '../../live/announce';
import type { Context } from '../../services';
import { createEvent } from '../events/create-event';
import { tellOfChange } from '../events/followers';
import { changeSchedule, overlapping, type Scheduling } from '../events/schedule';
import { listingBriefOf } from '../listings/brief';
import { notifyEach } from '../notifications/notify';
import { partiesOf, whoMay } from '../parties/parties';
import type { ProposalGrant } from './access';
import { readProposal } from './read-proposals';

type Answer =
  { status: 'accepted'; eventId: string } | { status: 'declined'; declineReason: string };

/** Answers those of the proposals that still wait, tells their sellers, and gives their count. */
async function recordAnswer(
  context: Context,
  which: RawBuilder<boolean>,
  answer: Answer,
): Promise<number> {
  const answered = await context.db
    .updateTable('openHouseProposals')
    .set(answer)
    .where(which)
    .where('status', '=', 'proposed')
    .returningAll()
    .returning(listingBriefOf('openHouseProposals.listingId').as('listing'))
    .returning(partiesOf('openHouseProposals.listingId').as('parties'))
    .execute();
  await notifyEach(
    context,
    answered.map(({ sellerId, listing, eventId, declineReason, ...span }) => ({
      userId: sellerId,
      type: 'proposal_answered',
      title: `Your open house time was ${answer.status}`,
      body: placeAndTime(listing, span) + (declineReason ? `: ${declineReason}` : ''),
      route: eventId ? `/events/${eventId}` : `/seller/schedule?listingId=${listing.id}`,
      data: { listingId: listing.id, eventId: eventId ?? undefined },
    })),
  );
  const parties = answered.flatMap((proposal) => whoMay(proposal, 'view'));
  await announce(context, 'requests', parties);
  return answered.length;
}

/** A second answer is refused, which also undoes whatever `decide` made for it. */
export function answerProposal<C extends Context & ProposalGrant>(
  request: C,
  decide: (context: Scheduling<C>) => Answer | Promise<Answer>,
): Promise<Proposal> {
  const { id, listingId } = request.proposal;
  return changeSchedule(request, listingId, async (context) => {
    const count = await recordAnswer(context, sql`id = ${id}`, await decide(context));
    return count > 0 ? readProposal(context, id) : refuse(PROPOSAL_ANSWERED);
  });
}

/** An open house that already holds the time answers the proposal. */
export async function publishProposed(context: Scheduling & ProposalGrant): Promise<Answer> {
  const { db, proposal, listing } = context;
  const published = await db
    .selectFrom('events')
    .select(['id', 'start', 'end'])
    .where((eb) => eb.and({ listingId: listing.id, type: 'open_house', cancelledAt: null }))
    .where(overlapping(proposal))
    .execute();
  const holder = published.find((event) => isWithin(proposal, event));
  if (holder) return { status: 'accepted', eventId: holder.id };
  if (published.length > 0) refuse(OVERLAPS_OPEN_HOUSE);

  const event = await createEvent(context, { ...proposal, type: 'open_house' });
  await tellOfChange(context, [event], 'scheduled', { alreadyTold: [proposal.sellerId] });
  return { status: 'accepted', eventId: event.id };
}

export async function declineProposalsFor(
  context: Context,
  listingIds: readonly string[],
  reason = OFF_THE_MARKET,
): Promise<void> {
  await recordAnswer(context, sql`listing_id = any(${listingIds})`, {
    status: 'declined',
    declineReason: reason.message,
  });
}
