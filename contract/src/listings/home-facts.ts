import { daysBetween } from '../core/days';
import { formatMoney } from '../core/money';
import { dayOf, formatDate, type Instant } from '../core/time';
import { countOf, formatNumber, valuesOf } from '../core/words';
import { isOnMarket, pricePerSquareFoot, PROPERTY_TYPES, type Listing } from './listing';
import { shownTaxesOf } from './past-taxes';

const SQUARE_FEET_PER_ACRE = 43_560;

function formatLot(squareFeet: number): string {
  const acres = Math.round((squareFeet / SQUARE_FEET_PER_ACRE) * 100) / 100;
  return acres < 0.25 ? `${formatNumber(squareFeet)} sq ft` : countOf(acres, 'acre');
}

const formatCost = (amount: string, period: string): string =>
  Number(amount) === 0 ? 'None' : `${formatMoney(amount)} a ${period}`;

function formatDaysListed({ listedAt, timeZone }: Listing, now: Instant): string {
  const days = daysBetween(dayOf(listedAt, timeZone), dayOf(now, timeZone));
  return days > 0 ? countOf(days, 'day') : 'New today';
}

type Describe = (home: Listing, now: Instant) => string | false | null;

const FACTS = {
  'Property type': ({ type }) => PROPERTY_TYPES[type],
  'Days listed': (home, now) => isOnMarket(home.status) && formatDaysListed(home, now),
  Listed: ({ status, isPublic, listedAt, timeZone }) =>
    isPublic && !isOnMarket(status) && formatDate(listedAt, timeZone),
  'Year built': ({ yearBuilt }) => yearBuilt !== null && String(yearBuilt),
  'Price per sq ft'(home) {
    const price = pricePerSquareFoot(home);
    return price && formatMoney(price);
  },
  Lot: ({ lotSquareFeet }) => lotSquareFeet !== null && formatLot(lotSquareFeet),
  Parking: ({ parkingSpaces: spaces }) =>
    spaces !== null && (spaces > 0 ? countOf(spaces, 'space') : 'None'),
  Taxes(home) {
    const taxes = shownTaxesOf(home);
    return taxes && formatCost(taxes, 'year');
  },
  Fees: ({ monthlyFees }) => monthlyFees && formatCost(monthlyFees, 'month'),
  'Condo or HOA': ({ hasHoa }) => hasHoa && 'Yes',
  Waterfront: ({ isWaterfront }) => isWaterfront && 'Yes',
  'Septic system': ({ hasSeptic }) => hasSeptic && 'Yes',
  'Private well': ({ hasWell }) => hasWell && 'Yes',
  'MLS number': ({ mlsNumber }) => mlsNumber,
  Neighborhood: ({ neighborhood }) => neighborhood,
} satisfies Record<string, Describe>;

export type FactLabel = keyof typeof FACTS;

/** What is known of a home, as its pages word it. */
export function homeFactsOf(home: Listing, now: Instant): { label: FactLabel; value: string }[] {
  return valuesOf(FACTS).flatMap((label) => {
    const value = FACTS[label](home, now);
    return value ? { label, value } : [];
  });
}
