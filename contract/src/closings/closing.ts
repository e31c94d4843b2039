import { object, type InferType } from 'yup';
import { dateInWords, dayInWords, daysBetween, distanceInWords, type Day } from '../core/days';
import { refusal } from '../core/errors';
import {
  CHOOSE_A_DATE,
  CHOOSE_ONE,
  day,
  id,
  REQUIRED,
  salePrice,
  text,
  yesNo,
} from '../core/fields';
import { reply } from '../core/reply';
import { valuesOf } from '../core/words';
import { MAX_HOUSEHOLD_MEMBERS } from '../households/household';
import { hasLeftMarket, listingBrief, type ListingBrief } from '../listings/listing';
import { listingInput } from '../listings/listing-input';
import { step, type Step } from './step';
import { mortgage } from './mortgage';
import { ACCOUNT_ROLES, roleOf } from './roles';

export const MAX_BUYERS = MAX_HOUSEHOLD_MEMBERS;
export const MAX_STEPS = 100;
const LONGEST_CLOSING_DAYS = 3 * 366;

export const NOT_ON_MARKET = refusal(
  409,
  'not_on_market',
  'Only a listing that is active or under offer can take an accepted offer.',
);
export const CLOSING_UNDER_WAY = refusal(
  409,
  'sale_under_way',
  'This listing already has an accepted offer.',
);
export const CLOSING_STILL_OPEN = refusal(
  409,
  'closing_still_open',
  'This home has an accepted offer. If it fell through, end its closing. If not, keep it under offer.',
);
export const CLOSING_ENDED = refusal(
  409,
  'sale_ended',
  'This closing has ended, so its timeline can no longer change.',
);
export const TOO_MANY_STEPS = refusal(
  409,
  'too_many_steps',
  `A timeline holds at most ${MAX_STEPS} steps.`,
);
export const SET_BY_THE_CLOSING = refusal(
  409,
  'set_by_the_sale',
  "This step follows the closing date and the loan's dates. Change those instead.",
);
export const OWNER_CANNOT_SEE = refusal(
  422,
  'owner_cannot_see',
  'A step that only your side sees must belong to someone on your side.',
);
export const TOO_MANY_BUYERS = refusal(
  409,
  'too_many_buyers',
  `A closing has at most ${MAX_BUYERS} buyers.`,
);
export const ALREADY_A_BUYER = refusal(
  422,
  'already_a_buyer',
  'You have already joined this closing. That code is for another buyer.',
);
export const OWN_CLOSING = refusal(
  422,
  'own_sale',
  'That code is for the buyer. As the seller, you already follow this closing.',
);

export const CLOSING_STATUSES = {
  open: 'Under offer',
  closed: 'Closed',
  fell_through: 'Fell through',
};
export type ClosingStatus = keyof typeof CLOSING_STATUSES;

export const closing = object({
  id: reply.text,
  listing: listingBrief,
  status: reply.oneOf(valuesOf(CLOSING_STATUSES)),
  acceptedOn: reply.text,
  closingOn: reply.text,
  price: reply.textOrNull,
  /** If not, a buyer's agent runs it. */
  isListedHere: reply.flag,
  buyerOnOffer: reply.textOrNull,
  /** `buyerOnOffer`, or else all of `buyers` in a line. */
  buyerName: reply.textOrNull,
  buyers: reply.list(object({ id: reply.text, name: reply.text })),
  /**
   * Only one who made the offer or runs the closing. A buyer's linked agent goes unnamed, since that
   * name also stands beside their clients' anonymous visits.
   */
  buyersAgent: object({ id: reply.text, name: reply.text }).nullable(),
  outsideAgent: object({ name: reply.text, sendTo: reply.textOrNull }).nullable(),
  /** Until when the last unused invitation works. */
  inviteExpiresAt: reply.textOrNull,
  yourRole: reply.oneOf(ACCOUNT_ROLES),
  mayRun: reply.flag,
  mayKeep: reply.flag,
  mortgage,
  milestones: reply.list(step),
});
export type Closing = InferType<typeof closing>;

type Progress = Pick<Closing, 'status' | 'closingOn'> & { listing: Pick<ListingBrief, 'status'> };

/** An open closing is on hold while its listing is withdrawn or closed. */
export const isUnderWay = ({ status, listing }: Progress): boolean =>
  status === 'open' && !hasLeftMarket(listing.status);

/** Those that wait on whoever read the closing, soonest first. The day itself is everyone's. */
export const yourSteps = (closing: Closing): Step[] =>
  closing.milestones.filter(
    ({ kind, owner, done }) => !done && kind !== 'closing' && owner === roleOf(closing),
  );

export function headlineOf(closing: Progress, today: Day): [lead: string, headline: string] {
  const { status, closingOn } = closing;
  if (isUnderWay(closing))
    return [
      `Closing ${closingOn < today ? 'was due ' : ''}${distanceInWords(closingOn, today)}`,
      dayInWords(closingOn),
    ];
  return [
    `${status === 'closed' ? '' : 'Was to close '}${dateInWords(closingOn)}`,
    status === 'open' ? 'On hold' : CLOSING_STATUSES[status],
  ];
}

export const closingDates = object({
  acceptedOn: day.required(CHOOSE_A_DATE),
  closingOn: day.required(CHOOSE_A_DATE).test('order', (closingOn, { parent, createError }) => {
    const { acceptedOn } = parent as { acceptedOn: unknown };
    const days = typeof acceptedOn === 'string' ? daysBetween(acceptedOn, closingOn) : 0;
    if (days < 0)
      return createError({ message: 'Closing cannot come before the offer was accepted.' });
    if (days > LONGEST_CLOSING_DAYS)
      return createError({ message: 'Choose a closing date within three years of the offer.' });
    return true;
  }),
});
export type ClosingDates = InferType<typeof closingDates>;

export const closingTerms = object({
  price: salePrice,
  buyerName: text(160),
});

export const acceptedOffer = closingDates
  .concat(closingTerms)
  .shape({ financed: yesNo.required(CHOOSE_ONE) });
export type AcceptedOffer = InferType<typeof acceptedOffer>;

/** A client's accepted offer on a home that is not listed here. */
export const purchase = acceptedOffer
  .concat(listingInput.pick(['address', 'city', 'state', 'zip']))
  .shape({ price: salePrice.required(REQUIRED), buyerId: id });
export type Purchase = InferType<typeof purchase>;
