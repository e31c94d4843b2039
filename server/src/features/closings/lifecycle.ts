import {
  NOT_ON_MARKET,
  SALE_UNDER_WAY,
  type AcceptedOffer,
  type SaleDates,
} from '@open-house/contract/closings/closing';
import { dayInWords, earlierOf, laterOf, NOT_YET, type Day } from '@open-house/contract/core/days';
import { newMortgage } from '@open-house/contract/closings/mortgage';
import { planMove } from '@open-house/contract/closings/plan-move';
import { usualSteps } from '@open-house/contract/closings/usual-steps';
import { refuse, refuseField } from '@open-house/contract/core/errors';
import { isOnMarket } from '@open-house/contract/listings/listing';
import { atomically, type Context } from '../../services';
import { lapseRecordsOfSale } from '../compliance/records';
import { loadListing, type ListingGrant } from '../listings/access';
import { lockListing } from '../listings/lock-listing';
import { setListingStatus } from '../listings/status';
import { todayAt } from '../listings/today-at';
import type { SaleGrant } from './access';
import { lenderSteps, riskOf } from './mortgage';
import {
  announceSale,
  findStandingSale,
  loadSale,
  notifyOthers,
  updateSale,
  type Sale,
} from './sale';
import { insertMilestones, milestonesOf, updateMilestone } from './steps';

function checkAcceptance({ acceptedOn }: SaleDates, today: Day): void {
  if (acceptedOn > today) refuseField('acceptedOn', NOT_YET);
}

async function insertSale(
  context: Context & ListingGrant,
  { financed, ...dates }: AcceptedOffer,
): Promise<Sale> {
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
      agentId: listing.agentId,
      mortgage: newMortgage(financed),
      createdAt: now,
    }))
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return loadSale(context, inserted?.id ?? refuse(SALE_UNDER_WAY));
}

export function acceptOffer(
  request: Context & ListingGrant & { input: AcceptedOffer },
): Promise<Sale> {
  const { listing, input } = request;
  checkAcceptance(input, todayAt(request, listing));
  return atomically(request, async (context) => {
    const { status } = await lockListing(context, listing.id);
    if (!isOnMarket(status)) refuse(NOT_ON_MARKET);
    const earlier = await findStandingSale(context, listing.id);
    const sale = await insertSale(context, input);
    // A home that closed can return to the market.
    if (earlier) await lapseRecordsOfSale(context, listing.id, earlier.closingOn);
    await insertMilestones(context, sale, [
      ...usualSteps(listing.state, input).map((step) => ({ ...step, kind: 'step' as const })),
      ...lenderSteps(sale),
      { kind: 'closing', title: 'Closing', due: sale.closingOn, followsClosing: true },
    ]);
    await setListingStatus(context, listing, 'under_offer');
    await notifyOthers(context, sale, {
      title: `Offer accepted on ${sale.address}`,
      body: `Closing is set for ${dayInWords(sale.closingOn)}. You can follow every step.`,
    });
    await announceSale(context, sale);
    return sale;
  });
}

async function setDates(context: Context, sale: Sale, dates: SaleDates): Promise<Sale> {
  const milestones = await milestonesOf(context, sale);
  for (const move of planMove({ ...sale, milestones }, dates))
    await updateMilestone(context, sale, move, { due: move.movesTo });
  return updateSale(context, sale, dates);
}

export async function moveSale(context: Context & SaleGrant & { input: SaleDates }): Promise<void> {
  checkAcceptance(context.input, todayAt(context, context.sale));
  const moved = await setDates(context, context.sale, context.input);
  if (moved.closingOn === context.sale.closingOn) return;
  await notifyOthers(context, moved, {
    title: `Closing on ${moved.address} moved to ${dayInWords(moved.closingOn)}`,
    body: riskOf(context, moved) ?? `It was ${dayInWords(context.sale.closingOn)}.`,
  });
}

export async function finishSale(context: Context & SaleGrant): Promise<void> {
  const { db, sale } = context;
  const { acceptedOn } = sale;
  const closingOn = laterOf(acceptedOn, earlierOf(sale.closingOn, todayAt(context, sale)));
  await setDates(context, sale, { acceptedOn, closingOn });
  await updateSale(context, sale, { status: 'closed' });
  await db
    .updateTable('milestones')
    .set({ done: true })
    .where('closingId', '=', sale.id)
    .where('kind', '=', 'closing')
    .execute();
  await setListingStatus(context, await loadListing(context, sale.listingId), 'closed');
  await notifyOthers(context, sale, {
    title: `${sale.address} has closed`,
    body: 'Congratulations! The sale is complete.',
  });
}

export async function fallThrough(
  context: Context & SaleGrant & { input: { relist: boolean } },
): Promise<void> {
  const { sale, input } = context;
  await updateSale(context, sale, { status: 'fell_through' });
  await lapseRecordsOfSale(context, sale.listingId, todayAt(context, sale));
  if (input.relist)
    await setListingStatus(context, await loadListing(context, sale.listingId), 'active');
  await notifyOthers(context, sale, {
    title: `The sale of ${sale.address} fell through`,
    body: input.relist ? 'The home is back on the market.' : 'Its remaining dates no longer apply.',
  });
}
