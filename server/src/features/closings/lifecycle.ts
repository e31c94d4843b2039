import { warnOfShutBanks } from '@open-house/contract/closings/business-days';
import {
  CLOSING_ENDED,
  CLOSING_STILL_OPEN,
  type ClosingDates,
} from '@open-house/contract/closings/closing';
import type { closingsApi } from '@open-house/contract/closings/endpoints';
import { planMove, type Move } from '@open-house/contract/closings/plan-move';
import { dayInWords, earlierOf, laterOf, NOT_YET } from '@open-house/contract/core/days';
import type { Input } from '@open-house/contract/core/endpoint';
import { refuse, refuseField } from '@open-house/contract/core/errors';
import { formatMoney } from '@open-house/contract/core/money';
import { emit } from '../../domain-events';
import type { Context } from '../../services';
import { cancelInvitations } from '../invitations/invitations';
import { updateListing } from '../listings/save-listing';
import { setListingStatus } from '../listings/status';
import { todayAt } from '../listings/today-at';
import type { ClosingGrant } from './access';
import { closingFellThrough, closingFinished } from './domain-events';
import {
  announceClosing,
  lockClosing,
  updateClosing,
  type GuardedClosing,
} from './guarded-closing';
import { stepsOf, updateStep } from './step-rows';
import { riskOf } from './mortgage';
import { tell } from './tell';

export function checkAcceptance(
  context: Context,
  home: { timeZone: string },
  { acceptedOn }: ClosingDates,
): void {
  if (acceptedOn > todayAt(context, home)) refuseField('acceptedOn', NOT_YET);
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
  const moves = planMove({ ...closing, milestones: await stepsOf(context, closing) }, dates);
  for (const move of moves) await updateStep(context, closing, move, { due: move.movesTo });
  await updateClosing(context, closing, dates);
  return moves;
}

export async function moveClosing(
  context: Context & ClosingGrant & { input: ClosingDates },
): Promise<void> {
  const { closing, input } = context;
  checkAcceptance(context, closing, input);
  const moves = await setDates(context, closing, input);
  if (input.acceptedOn !== closing.acceptedOn)
    await tell(context, closing, {
      title: `The acceptance date for ${closing.address} is now ${dayInWords(input.acceptedOn)}`,
      body: moves.some(({ followsAcceptance }) => followsAcceptance)
        ? 'The deadlines that count from it have moved too.'
        : `It was ${dayInWords(closing.acceptedOn)}.`,
    });
  if (input.closingOn !== closing.closingOn)
    await tell(context, closing, {
      title: `Closing on ${closing.address} moved to ${dayInWords(input.closingOn)}`,
      body:
        riskOf(context, { ...closing, ...input }) ??
        warnOfShutBanks(input.closingOn) ??
        `It was ${dayInWords(closing.closingOn)}.`,
    });
}

/** A price can be put right after closing too, since the month's volume counts it. */
export async function saveTerms(
  context: Context & ClosingGrant & { input: Input<typeof closingsApi.saveTerms> },
): Promise<void> {
  const closing = await lockClosing(context, context.closing.id);
  const { price = closing.price, buyerName: buyerOnOffer, ...place } = context.input;
  if (closing.status === 'fell_through') refuse(CLOSING_ENDED);
  await updateClosing(context, closing, { price, buyerOnOffer });
  if (!closing.isListedHere) await updateListing(context, closing.listingId, place);
  await announceClosing(context, closing);
  if (price && closing.price && price !== closing.price)
    await tell(context, closing, {
      title: `The price of ${closing.address} is now ${formatMoney(price)}`,
      body: `It was ${formatMoney(closing.price)}.`,
    });
}

export async function finishClosing(context: Context & ClosingGrant): Promise<void> {
  const { db, now, closing } = context;
  const { acceptedOn } = closing;
  const closingOn = laterOf(acceptedOn, earlierOf(closing.closingOn, todayAt(context, closing)));
  await setDates(context, closing, { acceptedOn, closingOn });
  const closed = await updateClosing(context, closing, {
    status: 'closed',
    closingOn,
    closedAt: now,
  });
  await db
    .updateTable('milestones')
    .set({ done: true })
    .where('closingId', '=', closing.id)
    .where('kind', '=', 'closing')
    .execute();
  await emit(context, closingFinished, closed);
  if (closing.isListedHere) await setListingStatus(context, { id: closing.listingId }, 'closed');
  await tell(context, closing, {
    title: `${closing.address} has closed`,
    body: 'Congratulations! The sale is complete.',
  });
}

export async function fallThrough(
  context: Context & ClosingGrant & { input: { relist: boolean } },
): Promise<void> {
  const closing = await updateClosing(context, context.closing, { status: 'fell_through' });
  const isRelisted = context.input.relist && closing.isListedHere;
  await cancelInvitations(context, { subjectId: closing.id });
  if (isRelisted) await setListingStatus(context, { id: closing.listingId }, 'active');
  await emit(context, closingFellThrough, closing);
  await tell(context, closing, {
    title: `The sale of ${closing.address} fell through`,
    body: isRelisted ? 'The home is back on the market.' : 'Its remaining dates no longer apply.',
  });
}
