import type { Day } from '@open-house/contract/core/days';
import { dayOf } from '@open-house/contract/core/time';
import type { Context } from '../../services';

/** The day that it is where the home is. */
export const todayAt = ({ now }: Context, { timeZone }: { timeZone: string }): Day =>
  dayOf(now, timeZone);
