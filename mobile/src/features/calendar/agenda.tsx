import type { CalendarEntry } from '@open-house/contract/calendar/entry';
import { dayInWords, daysBetween, type Day } from '@open-house/contract/core/days';
import { formatHours } from '@open-house/contract/core/time';
import { dotted } from '@open-house/contract/core/words';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { Route } from '@/shell/route';
import { useFirstFew } from '@/ui/first-few';
import { IconLine } from '@/ui/icon-line';
import { Column } from '@/ui/layout';
import { RowGroup } from '@/ui/list-row';
import { RouteRow } from '@/ui/route-row';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import { ENTRY_ICONS } from './entry-icons';

export interface DaysProps {
  days: Day[];
  today: Day;
  entries: CalendarEntry[];
}

export function Agenda({ days, today, entries }: DaysProps): ReactElement {
  const inOrder = days.flatMap((day) => entries.filter((entry) => entry.day === day));
  const [shown, showMore] = useFirstFew({ items: inOrder, count: 15, noun: 'item' });
  const busyDays = days.filter((day) => shown.some((entry) => entry.day === day));
  if (busyDays.length === 0) {
    return (
      <Empty
        icon={CalendarDays}
        title="Nothing on these days"
        hint="Open houses, showings, tours and deadlines show here as soon as they have a date."
      />
    );
  }
  return (
    <>
      {busyDays.map((day) => (
        <Column key={day} gap={2}>
          <Text bold heading={2} color={day === today ? 'action' : 'text'}>
            {dotted(['Today', 'Tomorrow'][daysBetween(today, day)], dayInWords(day))}
          </Text>
          <RowGroup>
            {shown
              .filter((entry) => entry.day === day)
              .map(({ id, kind, title, time, timeZone, address, detail, clash, route }) => (
                <RouteRow
                  key={id}
                  icon={ENTRY_ICONS[kind]}
                  title={dotted(time && formatHours(time, timeZone), title)}
                  detail={dotted(kind !== 'tour' && address, detail)}
                  badge={
                    clash ? (
                      <IconLine icon={TriangleAlert} color="warning" text={clash} />
                    ) : undefined
                  }
                  route={route as Route}
                />
              ))}
          </RowGroup>
        </Column>
      ))}
      {showMore}
    </>
  );
}
