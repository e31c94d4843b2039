import { daysBetween } from '@open-house/contract/core/days';
import { dayOf, formatDate, formatDay, type Instant } from '@open-house/contract/core/time';
import type { ReactElement } from 'react';
import { Text } from './text';
import { space } from './theme';
import { useNow } from './use-now';

export const isSameDay = (at: Instant, other: Instant | undefined): boolean =>
  other !== undefined && dayOf(other) === dayOf(at);

function Heading({ at }: { at: Instant }): ReactElement {
  const [day, today] = [dayOf(at), dayOf(useNow())];
  const format = day.slice(0, 4) === today.slice(0, 4) ? formatDay : formatDate;
  return (
    <Text size="small" bold color="muted" heading={2} style={{ paddingBottom: space(3) }}>
      {['Today', 'Yesterday'][daysBetween(day, today)] ?? format(at)}
    </Text>
  );
}

/** Names the day above the first item of each day in a list. */
export function DayHeading({
  at,
  previous,
}: {
  at: Instant;
  previous: Instant | undefined;
}): ReactElement | null {
  return isSameDay(at, previous) ? null : <Heading at={at} />;
}
