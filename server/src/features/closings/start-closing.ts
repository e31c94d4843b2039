import {
  CLOSING_UNDER_WAY,
  NOT_ON_MARKET,
  type AcceptedOffer,
} from '@open-house/contract/closings/closing';
import { newMortgage } from '@open-house/contract/closings/mortgage';
import { usualSteps, type OfferDates } from '@open-house/contract/closings/usual-steps';
import { dayInWords } from '@open-house/contract/core/days';
import { refuse } from '@open-house/contract/core/errors';
import { isOnMarket } from '@open-house/contract/listings/listing';
import { emit } from '../../domain-events';
import { atomically, type Context } from '../../services';
import { lockListing } from '../listings/load-listing';
import { setListingStatus } from '../listings/status';
import type { ListingRow } from '../listings/tables';
import { addToClosing } from '../parties/closing-parties';
import { closingStarted, closingSuperseded } from './domain-events';
import {
  announceClosing,
  findCurrentClosing,
  loadClosing,
  type GuardedClosing,
} from './guarded-closing';
import { checkAcceptance } from './lifecycle';
import { insertSteps } from './step-rows';
import { lenderSteps } from './mortgage';
import { tell } from './tell';

/** All of it is shown to both sides, so the seller's payoff and net have no place here. */
export interface AcceptedTerms extends AcceptedOffer, OfferDates {
  /** Their accounts, which join by name. */
  buyerIds?: string[];
  buyersAgentId?: string | null;
  outsideAgent?: { name: string; sendTo?: string | null } | null;
}

type NewClosing = AcceptedTerms & { id?: string; isListedHere: boolean };

async function insertClosing(
  { db, now }: Context,
  listingId: string,
  terms: NewClosing,
): Promise<string> {
  const { id, isListedHere, acceptedOn, closingOn, price, outsideAgent } = terms;
  const inserted = await db
    .insertInto('closings')
    .values((eb) => ({
      ...{ id, listingId, isListedHere, acceptedOn, closingOn, price },
      attempt: eb
        .selectFrom('closings')
        .select((earlier) => earlier(earlier.fn.countAll<number>(), '+', 1).as('next'))
        .where('listingId', '=', listingId),
      buyerOnOffer: terms.buyerName,
      outsideAgent: outsideAgent && {
        name: outsideAgent.name,
        sendTo: outsideAgent.sendTo ?? null,
      },
      mortgage: { ...newMortgage(terms.financed), revision: 0 },
      createdAt: now,
    }))
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return inserted?.id ?? refuse(CLOSING_UNDER_WAY);
}

/** The closing, with its steps and its parties, who are told. */
export async function layOutClosing(
  context: Context,
  home: ListingRow,
  terms: NewClosing,
): Promise<GuardedClosing> {
  checkAcceptance(context, home, terms);
  const closingId = await insertClosing(context, home.id, terms);
  for (const userId of terms.buyerIds ?? [])
    await addToClosing(context, { closingId, userId, part: 'buyer' });
  if (terms.buyersAgentId)
    await addToClosing(context, { closingId, userId: terms.buyersAgentId, part: 'buyer_agent' });

  const closing = await loadClosing(context, closingId);
  await insertSteps(context, closing, [
    ...usualSteps(home.state, terms).map((step) => ({ ...step, isInContract: true })),
    ...lenderSteps(closing),
    {
      kind: 'closing',
      title: 'Closing',
      owner: terms.isListedHere ? 'agent' : 'buyer_agent',
      due: terms.closingOn,
      followsClosing: true,
      isInContract: true,
    },
  ]);
  await announceClosing(context, closing);
  await tell(context, closing, {
    title: `Offer accepted on ${closing.address}`,
    body: `Closing is set for ${dayInWords(closing.closingOn)}. You can follow every step.`,
  });
  return closing;
}

/** Puts the listing under offer too. */
export function startClosing(
  request: Context,
  listingId: string,
  terms: AcceptedTerms,
): Promise<GuardedClosing> {
  return atomically(request, async (context) => {
    const listing = await lockListing(context, listingId);
    if (!isOnMarket(listing.status)) refuse(NOT_ON_MARKET);
    const earlier = await findCurrentClosing(context, listingId);
    const closing = await layOutClosing(context, listing, {
      ...terms,
      id: undefined,
      isListedHere: true,
    });
    // A home that closed can return to the market.
    if (earlier) await emit(context, closingSuperseded, earlier);
    await setListingStatus(context, listing, 'under_offer');
    await emit(context, closingStarted, closing);
    return closing;
  });
}
