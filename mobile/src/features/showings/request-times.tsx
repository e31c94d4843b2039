import { formatMoment, formatSpan } from '@open-house/contract/core/time';
import type { ShowingRequest } from '@open-house/contract/showings/showing-request';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { IconLine } from '@/ui/icon-line';
import { Column } from '@/ui/layout';

/** The time that was booked or suggested, or else the times that were asked for. */
export function RequestTimes({
  showing,
  suggestion,
  slots,
  listing: { timeZone },
}: Pick<ShowingRequest, 'showing' | 'suggestion' | 'slots' | 'listing'>): ReactElement {
  const span = showing ?? suggestion;
  const times = span
    ? [formatSpan(span, timeZone)]
    : slots.map((slot) => formatMoment(slot, timeZone));
  return (
    <Column gap={1}>
      {times.map((time) => (
        <IconLine key={time} icon={Clock} color="text" text={time} />
      ))}
    </Column>
  );
}
