import { warnOfShutBanks } from '@open-house/contract/closings/business-days';
import {
  CLOSING_STILL_OPEN,
  CLOSING_UNDER_WAY,
  NOT_ON_MARKET,
  type AcceptedOffer,
  type ClosingDates,
} from '@open-house/contract/closings/closing';
import { newMortgage } from '@open-house/contract/closings/mortgage';
import { planMove, type Move } from '@open-house/contract/closings/plan-move';
import { usualSteps } from '@open-house/contract/closings/usual-steps';
import { dayInWords, earlierOf, laterOf, NOT_YET, type Day } from '@open-house/contract/core/days';
import { refuse, refuseField } from '@open-house/contract/core/errors';
import { isOnMarket } from '@open-house/contract/listings/listing';
import { emit } from '../../domain-events';
import { atomically, type Context } from '../../services';
import { cancelInvitations } from '../invitations/invitations';
import type { ListingGrant } from '../listings/access';
import { loadListing, lockListing } from '../listings/load-listing';
import { setListingStatus } from '../listings/status';
import { todayAt } from '../listings/today-at';
import type { ClosingGrant } from './access';
import { closingFellThrough, closingSuperseded } from './domain-events';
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

      mortgage: { ...newMortgage(financed), revision: 0 },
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
    if (earlier) await emit(context, closingSuperseded, earlier);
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

export async function refuseIfOpen(context: Context, listingId: string): Promise<void> {
  const open = await context.db
    .selectFrom('closings')
    .select('id')
    .where((eb) => eb.and({ listingId, status: 'open' }))
    .executeTakeFirst();
  if (open) refuseField('status', CLOSING_STILL_OPEN);
}

async function setDates(
  context: Context,
  closing: GuardedClosing,
  dates: ClosingDates,
): Promise<Move[]> {
  const moves = planMove({ ...closing, milestones: await milestonesOf(context, closing) }, dates);
  for (const move of moves) await updateMilestone(context, closing, move, { due: move.movesTo });
  await updateClosing(context, closing, dates);
  return moves;
}

export async function moveClosing(
  context: Context & ClosingGrant & { input: ClosingDates },
): Promise<void> {
  const { closing, input } = context;
  checkAcceptance(input, todayAt(context, closing));
  const moves = await setDates(context, closing, input);
  if (input.acceptedOn !== closing.acceptedOn)
    await notifyOthers(context, closing, {
      title: `The acceptance date for ${closing.address} is now ${dayInWords(input.acceptedOn)}`,
      body: moves.some(({ followsAcceptance }) => followsAcceptance)
        ? 'The deadlines that count from it have moved too.'
        : `It was ${dayInWords(closing.acceptedOn)}.`,
    });
  if (input.closingOn !== closing.closingOn)
    await notifyOthers(context, closing, {
      title: `Closing on ${closing.address} moved to ${dayInWords(input.closingOn)}`,
      body:
        riskOf(context, { ...closing, ...input }) ??
        warnOfShutBanks(input.closingOn) ??
        `It was ${dayInWords(closing.closingOn)}.`,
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
  await cancelInvitations(context, { subjectId: closing.id });
  await emit(context, closingFellThrough, closing);
  if (input.relist)
    await setListingStatus(context, await loadListing(context, closing.listingId), 'active');
  await notifyOthers(context, closing, {
    title: `The sale of ${closing.address} fell through`,
    body: input.relist ? 'The home is back on the market.' : 'Its remaining dates no longer apply.',
  });
}
