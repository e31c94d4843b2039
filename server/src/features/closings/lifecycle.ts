import {
  CLOSING_UNDER_WAY,
  NOT_ON_MARKET,
  type AcceptedOffer,
  type ClosingDates,
} from '@open-house/contract/closings/closing';
import { newMortgage } from '@open-house/contract/closings/mortgage';
import { planMove } from '@open-house/contract/closings/plan-move';
import { usualSteps } from '@open-house/contract/closings/usual-steps';
import { dayInWords, earlierOf, laterOf, NOT_YET, type Day } from '@open-house/contract/core/days';
import { refuse, refuseField } from '@open-house/contract/core/errors';
import { isOnMarket } from '@open-house/contract/listings/listing';
import { emit } from '../../domain-events';
import { atomically, type Context } from '../../services';
import type { ListingGrant } from '../listings/access';
import { loadListing, lockListing } from '../listings/load-listing';
import { setListingStatus } from '../listings/status';
import { todayAt } from '../listings/today-at';
import type { ClosingGrant } from './access';
import { closingSuperseded } from './domain-events';
import {
  announceClosing,
  findCurrentClosing,
  loadClosing,
  notifyOthers,
  updateClosing,
  type GuardedClosing,
} from './guarded-closing';
import { lenderSteps, riskOf } from './mortgage';
import { insertMilestones, milestonesOf, updateMilestone } from './steps';

function checkAcceptance({ acceptedOn }: ClosingDates, today: Day): void {
  if (acceptedOn > today) refuseField('acceptedOn', NOT_YET);
}

async function insertClosing(
  context: Context & ListingGrant,
  { financed, ...dates }: AcceptedOffer,
): Promise<GuardedClosing> {
  const { db, now, listing } = context;
  const inserted = await db
    .insertInto('closings')
    .values((eb) => ({
      ...dates,
      listingId: listing.id,
      attempt: eb
        .selectFrom('closings')
        .select((earlier) => earlier(earlier.fn.countAll<number>(), '+', 1).as('next'))
        .where('listingId', '=', listing.id),

      mortgage: newMortgage(financed),
      createdAt: now,
    }))
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return loadClosing(context, inserted?.id ?? refuse(CLOSING_UNDER_WAY));
}

export function acceptOffer(
  request: Context & ListingGrant & { input: AcceptedOffer },
): Promise<GuardedClosing> {
  const { listing, input } = request;
  checkAcceptance(input, todayAt(request, listing));
  return atomically(request, async (context) => {
    const { status } = await lockListing(context, listing.id);
    if (!isOnMarket(status)) refuse(NOT_ON_MARKET);
    const earlier = await findCurrentClosing(context, listing.id);
    const closing = await insertClosing(context, input);
    // A home that closed can return to the market.
    if (earlier)
      await emit(context, closingSuperseded, { listingId: listing.id, endedOn: earlier.closingOn });
    await insertMilestones(context, closing, [
      ...usualSteps(listing.state, input).map((step) => ({ ...step, kind: 'step' as const })),
      ...lenderSteps(closing),
      { kind: 'closing', title: 'Closing', due: closing.closingOn, followsClosing: true },
    ]);
    await setListingStatus(context, listing, 'under_offer');
    await notifyOthers(context, closing, {
      title: `Offer accepted on ${closing.address}`,
      body: `Closing is set for ${dayInWords(closing.closingOn)}. You can follow every step.`,
    });
    await announceClosing(context, closing);
    return closing;
  });
}

async function setDates(
  context: Context,
  closing: GuardedClosing,
  dates: ClosingDates,
): Promise<GuardedClosing> {
  const milestones = await milestonesOf(context, closing);
  for (const move of planMove({ ...closing, milestones }, dates))
    await updateMilestone(context, closing, move, { due: move.movesTo });
  return updateClosing(context, closing, dates);
}

export async function moveClosing(
  context: Context & ClosingGrant & { input: ClosingDates },
): Promise<void> {
  checkAcceptance(context.input, todayAt(context, context.closing));
  const moved = await setDates(context, context.closing, context.input);
  if (moved.closingOn === context.closing.closingOn) return;
  await notifyOthers(context, moved, {
    title: `Closing on ${moved.address} moved to ${dayInWords(moved.closingOn)}`,
    body: riskOf(context, moved) ?? `It was ${dayInWords(context.closing.closingOn)}.`,
  });
}

export async function finishClosing(context: Context & ClosingGrant): Promise<void> {
  const { db, closing } = context;
  const { acceptedOn } = closing;
  const closingOn = laterOf(acceptedOn, earlierOf(closing.closingOn, todayAt(context, closing)));
  await setDates(context, closing, { acceptedOn, closingOn });
  await updateClosing(context, closing, { status: 'closed', closedAt: context.now });
  await db
    .updateTable('milestones')
    .set({ done: true })
    .where('closingId', '=', closing.id)
    .where('kind', '=', 'closing')
    .execute();
  await setListingStatus(context, await loadListing(context, closing.listingId), 'closed');
  await notifyOthers(context, closing, {
    title: `${closing.address} has closed`,
    body: 'Congratulations! The sale is complete.',
  });
}

export async function fallThrough(
  context: Context & ClosingGrant & { input: { relist: boolean } },
): Promise<void> {
  const { closing, input } = context;
  await updateClosing(context, closing, { status: 'fell_through' });
  await emit(context, closingSuperseded, {
    listingId: closing.listingId,
    endedOn: todayAt(context, closing),
  });
  if (input.relist)
    await setListingStatus(context, await loadListing(context, closing.listingId), 'active');
  await notifyOthers(context, closing, {
    title: `The sale of ${closing.address} fell through`,
    body: input.relist ? 'The home is back on the market.' : 'Its remaining dates no longer apply.',
  });
}
