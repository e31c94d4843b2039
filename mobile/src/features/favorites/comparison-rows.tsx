import { formatMoney } from '@open-house/contract/core/money';
import { formatSpan } from '@open-house/contract/core/time';
import type { Favorite } from '@open-house/contract/favorites/favorite';
import { INTERESTS, PRICE_OPINIONS } from '@open-house/contract/feedback/feedback';
import { pricePerSquareFoot, PROPERTY_TYPES } from '@open-house/contract/listings/listing';
import type { ReactNode } from 'react';
import { Stars } from '@/ui/stars';
import { Text } from '@/ui/text';
import { ReactionBadge } from './reaction-badge';

export interface ComparisonRow {
  label: string;
  /** Null where it is unknown. */
  show: (favorite: Favorite) => ReactNode;
  /** Names the one home that scores highest. */
  best?: { word: string; score: (favorite: Favorite) => number | null | undefined };
}

const cheapest = (
  amountOf: (favorite: Favorite) => string | null,
): Omit<ComparisonRow, 'label'> => ({
  show(favorite) {
    const amount = amountOf(favorite);
    return amount && formatMoney(amount);
  },
  best: {
    word: 'Lowest',
    score(favorite) {
      const amount = amountOf(favorite);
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

type Thoughts = Pick<Favorite, 'reaction' | 'note'>;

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
  { label: 'Per square foot', ...cheapest(({ listing }) => pricePerSquareFoot(listing)) },
  { label: 'Type', show: ({ listing }) => PROPERTY_TYPES[listing.type] },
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
export function comparisonRows(favorites: Favorite[]): ComparisonRow[] {
  const names = new Map(
    favorites.flatMap(({ housemates }) =>
      housemates.map(({ id, displayName }) => [id, displayName]),
    ),
  );
  const forEveryone = (what: string, show: (thoughts?: Thoughts) => ReactNode): ComparisonRow[] => [
    { label: `Your ${what}`, show },
    ...[...names].map(([memberId, name]) => ({
      label: `${name}'s ${what}`,
      show: ({ housemates }: Favorite) => show(housemates.find(({ id }) => id === memberId)),
    })),
  ];
  return [
    { label: 'Price', ...cheapest(({ listing }) => listing.price) },
    ...forEveryone('take', showVote),
    ...FACT_ROWS,
    ...forEveryone('note', showNote),
  ].filter(({ show }) => favorites.some((favorite) => show(favorite) != null));
}

/** Nobody is best in a tie, or with nobody to beat. */
export function bestOf({ best }: ComparisonRow, favorites: Favorite[]): Favorite | undefined {
  const [first, second] = favorites
    .flatMap((favorite) => {
      const score = best?.score(favorite);
      return score == null ? [] : [{ favorite, score }];
    })
    .sort((a, b) => b.score - a.score);
  return first && second && first.score > second.score ? first.favorite : undefined;
}
