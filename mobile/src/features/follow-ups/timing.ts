import { countOf } from '@open-house/contract/core/words';

export const describeTiming = (days: number): string =>
  ['That evening', 'Next morning'][days] ?? `${countOf(days, 'day')} later`;
