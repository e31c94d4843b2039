import { formatMoney } from '@open-house/contract/core/money';
import { formatSpan } from '@open-house/contract/core/time';
import type { Favorite } from '@open-house/contract/favorites/favorite';
import { INTERESTS, PRICE_OPINIONS } from '@open-house/contract/feedback/feedback';
import {
  pricePerSquareFoot,
  PROPERTY_TYPES,
  type ListingCard,
} from '@open-house/contract/listings/listing';
import type { HomePlace } from '@open-house/contract/listings/place';
import type { ReactNode } from 'react';
import { Stars } from '@/ui/stars';
import { Text } from '@/ui/text';
import { ReactionBadge } from './reaction-badge';

/** A favorite, or a tour's stop. Of an address that is not listed here, only the place is known. */
export interface ComparedHome extends Pick<Favorite, 'id' | 'reaction' | 'note' | 'housemates'> {
  listing: HomePlace & Partial<Omit<ListingCard, keyof HomePlace>>;
  feedback?: Favorite['feedback'];
}

export interface ComparisonRow {
  label: string;
  /** Null where it is unknown. */
  show: (home: ComparedHome) => ReactNode;
  /** Names the one home that scores highest. */
  best?: { word: string; score: (home: ComparedHome) => number | null | undefined };
}

const cheapest = (
  amountOf: (home: ComparedHome) => string | null,
): Omit<ComparisonRow, 'label'> => ({
  show(home) {
    const amount = amountOf(home);
    return amount && formatMoney(amount);
  },
  best: {
    word: 'Lowest',
    score(home) {
      const amount = amountOf(home);
      return amount === null ? null : -Number(amount);
    },
  },
});

const most = (fact: 'beds' | 'baths' | 'squareFeet'): Omit<ComparisonRow, 'label'> => ({
  show: ({ listing }) => listing[fact]?.toLocaleString('en-US'),
  best: { word: 'Most', score: ({ listing }) => listing[fact] },
});

const rated = (label: string, aspect: 'overall' | 'condition'): ComparisonRow => ({
  label,
  show: ({ feedback }) => feedback && <Stars label={label} rating={feedback[aspect]} />,
  best: { word: 'Best', score: ({ feedback }) => feedback?.[aspect] },
});

type Thoughts = Pick<ComparedHome, 'reaction' | 'note'>;

const showVote = (thoughts?: Thoughts): ReactNode =>
  thoughts?.reaction && <ReactionBadge reaction={thoughts.reaction} />;

const showNote = (thoughts?: Thoughts): ReactNode =>
  thoughts?.note && <Text size="small">{thoughts.note}</Text>;

const FACT_ROWS: ComparisonRow[] = [
  rated('Your rating', 'overall'),
  rated('Condition', 'condition'),
  { label: 'Beds', ...most('beds') },
  { label: 'Baths', ...most('baths') },
  { label: 'Square feet', ...most('squareFeet') },
  {
    label: 'Per square foot',
    ...cheapest(({ listing: { price, squareFeet = null } }) =>
      price ? pricePerSquareFoot({ price, squareFeet }) : null,
    ),
  },
  { label: 'Type', show: ({ listing }) => listing.type && PROPERTY_TYPES[listing.type] },
  { label: 'Your interest', show: ({ feedback }) => feedback && INTERESTS[feedback.interest] },
  {
    label: 'The price seemed',
    show: ({ feedback }) => feedback && PRICE_OPINIONS[feedback.priceOpinion],
  },
  {
    label: 'Next open house',
    show: ({ listing: { nextOpenHouse, timeZone } }) =>
      nextOpenHouse && <Text size="small">{formatSpan(nextOpenHouse, timeZone)}</Text>,
  },
];

/** The rows that say something of at least one of these homes. */
export function comparisonRows(homes: ComparedHome[]): ComparisonRow[] {
  const names = new Map(
    homes.flatMap(({ housemates }) => housemates.map(({ id, displayName }) => [id, displayName])),
  );
  const forEveryone = (what: string, show: (thoughts?: Thoughts) => ReactNode): ComparisonRow[] => [
    { label: `Your ${what}`, show },
    ...[...names].map(([memberId, name]) => ({
      label: `${name}'s ${what}`,
      show: ({ housemates }: ComparedHome) => show(housemates.find(({ id }) => id === memberId)),
    })),
  ];
  return [
    { label: 'Price', ...cheapest(({ listing }) => listing.price ?? null) },
    ...forEveryone('take', showVote),
    ...FACT_ROWS,
    ...forEveryone('note', showNote),
  ].filter(({ show }) => homes.some((home) => show(home) != null));
}

/** Nobody is best in a tie, or with nobody to beat. */
export function bestOf({ best }: ComparisonRow, homes: ComparedHome[]): ComparedHome | undefined {
  const [first, second] = homes
    .flatMap((home) => {
      const score = best?.score(home);
      return score == null ? [] : [{ home, score }];
    })
    .sort((a, b) => b.score - a.score);
  return first && second && first.score > second.score ? first.home : undefined;
}
