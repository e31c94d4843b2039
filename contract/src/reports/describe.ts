// The figures in the words that the dashboard, the preview and the PDF all use.
import { formatMoney } from '../core/money';
import { countOf, dotted, formatNumber, listOf, valuesOf } from '../core/words';
import { INTERESTS, PRICE_OPINIONS, type Opinions } from '../feedback/feedback';
import type { ByPriceOpinion, EventAttendance, Figures, Summary } from './figures';
import { percent } from './formulas';
import type { BuyersAgent } from './report';

export const NO_DATA = '—';

export interface Fact {
  label: string;
  value: string;
  detail?: string;
}

export const formatCount = (count: number | null): string =>
  count == null ? NO_DATA : formatNumber(count);

export const formatAverage = (average: number | null): string => average?.toFixed(1) ?? NO_DATA;

export const formatPercent = (share: number | null | undefined): string =>
  share == null ? NO_DATA : `${share}%`;

function shareOf(label: string, part: number, whole: number, who = 'who answered'): Fact {
  const detail = whole > 0 ? `${formatCount(part)} of ${formatCount(whole)} ${who}` : undefined;
  return { label, value: formatPercent(percent(part, whole)), detail };
}

export const describeLeftOut = ({ leftOut }: Figures): string | undefined =>
  leftOut > 0 ? `${formatCount(leftOut)} more left out` : undefined;

/** "Also came, and not counted: 3 neighbors and 1 previewing agent" */
export function describeOthers({ others: { neighbors, agents } }: Summary): string | null {
  const counts = Object.entries({ neighbor: neighbors, 'previewing agent': agents });
  const who = counts.flatMap(([noun, count]) => (count > 0 ? countOf(count, noun) : []));
  return who.length > 0 ? `Also came, and not counted: ${listOf(who)}` : null;
}

export function describeCounts(figures: Figures): Fact[] {
  const { visits, rsvps, favorites } = figures;
  const counts = { Visit: visits, RSVP: rsvps, Favorite: favorites };
  return Object.entries(counts).map(([noun, count]) => ({
    label: count === 1 ? noun : `${noun}s`,
    value: formatCount(count),
    detail: noun === 'Visit' ? describeLeftOut(figures) : undefined,
  }));
}

export const describeResponses = ({ feedbackCount }: Summary): string =>
  feedbackCount > 0 ? countOf(feedbackCount, 'response') : 'No feedback yet';

/** "12 responses · 4.2 of 5 overall · 75% say the price is fair or low" */
export function describeOutcome(summary: Summary): string {
  const { averageOverall, priceSplit } = summary;
  return dotted(
    describeResponses(summary),
    averageOverall !== null && `${formatAverage(averageOverall)} of 5 overall`,
    priceSplit && `${formatPercent(100 - priceSplit.high)} say the price is fair or low`,
  );
}

export const describeTurnout = ({
  rsvps,
  visits,
}: Pick<EventAttendance, 'rsvps' | 'visits'>): string =>
  dotted(countOf(rsvps, 'RSVP'), visits === null ? 'Still to come' : countOf(visits, 'visit'));

export function describeRatings(summary: Summary): (Fact & { rating: number | null })[] {
  const { averageOverall: Overall, averageCondition: Condition } = summary;
  return Object.entries({ Overall, Condition }).map(([label, rating]) => ({
    label,
    rating,
    value: formatAverage(rating),
  }));
}

export const describePreapproved = ({ preapproved, preapprovalAnswers }: Summary): Fact =>
  shareOf('Preapproved', preapproved, preapprovalAnswers);

export function describeBuyers(figures: Figures): Fact[] {
  const { visits, medianDownPayment } = figures;
  return [
    shareOf('First-time buyers', figures.firstTime, figures.firstTimeAnswers),
    shareOf('With an agent', figures.represented, visits, visits === 1 ? 'visit' : 'visits'),
    {
      label: 'Months looking',
      value: formatAverage(figures.averageMonthsSearching),
      detail: 'Average',
    },
    {
      label: 'Down payment',
      value: medianDownPayment === null ? NO_DATA : formatMoney(medianDownPayment),
      detail: 'Median',
    },
  ];
}

const READINESS: Record<keyof Figures['priceByReadiness'], (visitors: string) => string> = {
  preapproved: (visitors) => `preapproved ${visitors}`,
  closingSoon: (visitors) => `${visitors} ready to close within 3 months`,
  notPreapproved: (visitors) => `${visitors} with no preapproval yet`,
};

/** "6 of 8 preapproved visitors say the price is high", for each group that gave an opinion. */
export function describePriceByReadiness({
  priceByReadiness,
}: Pick<Figures, 'priceByReadiness'>): { sentence: string; counts: ByPriceOpinion }[] {
  return valuesOf(READINESS).flatMap((group) => {
    const counts = priceByReadiness[group];
    const total = counts.low + counts.fair + counts.high;
    if (total === 0) return [];
    const most = Math.max(counts.low, counts.fair, counts.high);
    const [leading, ...tied] = valuesOf(PRICE_OPINIONS).filter((one) => counts[one] === most);
    const say = most === 1 ? 'says' : 'say';
    const who = READINESS[group](total === 1 ? 'visitor' : 'visitors');
    const sentence = [
      `${formatCount(most)} of ${formatCount(total)} ${who} ${say} the price is ${leading}`,
      ...tied.map((opinion) => `${formatCount(most)} ${say} ${opinion}`),
    ].join(', and ');
    return [{ sentence, counts }];
  });
}

export function describeClients({ visits, strongInterest }: BuyersAgent): string {
  return dotted(
    countOf(visits, 'visit'),
    strongInterest > 0 && `${formatCount(strongInterest)} with strong interest`,
  );
}

export const describeOpinion = ({ interest, priceOpinion }: Opinions): string =>
  dotted(INTERESTS[interest], `Price seems ${priceOpinion}`);

export const describeScores = ({ overall, condition }: Opinions): string =>
  dotted(`Overall ${overall} of 5`, `Condition ${condition} of 5`);
