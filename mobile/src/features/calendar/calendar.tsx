import {
  CALENDAR_OWNERS,
  calendarApi,
  type CalendarOwner,
} from '@open-house/contract/calendar/endpoints';
import { addDays, dayInWords } from '@open-house/contract/core/days';
import { dayOf } from '@open-house/contract/core/time';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useUser } from '@/api/session';
import { isOnlyAssistant } from '@/features/agents/agent-status';
import { Button, IconButton } from '@/ui/button';
import { Row } from '@/ui/layout';
import { ListRow, RowGroup } from '@/ui/list-row';
import { LiveText } from '@/ui/live-text';
import { Segments } from '@/ui/segments';
import { Loaded } from '@/ui/states';
import { useIsDesk } from '@/ui/theme';
import { useNow } from '@/ui/use-now';
import { Agenda } from './agenda';
import { SubscriptionSheet } from './subscription-sheet';
import { Week } from './week';

const withoutWeekday = (day: string): string => dayInWords(day).replace(/^\w+, /, '');

/** An agenda on a phone and a week at a desk. It has no frame, so any screen or tab can hold it. */
export function Calendar(): ReactElement {
  const user = useUser();
  const today = dayOf(useNow());
  const [Days, count] = useIsDesk() ? [Week, 7] : [Agenda, 14];
  const [daysAhead, setDaysAhead] = useState(0);
  const [chosen, setChosen] = useState<CalendarOwner>(isOnlyAssistant(user) ? 'team' : 'own');
  const [isSubscribing, setSubscribing] = useState(false);
  const whose = user.team ? chosen : 'own';
  const from = addDays(today, daysAhead);
  const days = Array.from({ length: count }, (_, step) => addDays(from, step));
  const query = useRead(
    calendarApi.entries,
    { whose, from, days: count },
    { keepOffline: daysAhead === 0 },
  );

  return (
    <>
      {user.team && (
        <Segments
          label="Whose calendar"
          options={CALENDAR_OWNERS}
          value={whose}
          onChange={setChosen}
        />
      )}
      <Row wrap gap={0} justify="space-between">
        <Row gap={0} style={{ maxWidth: '100%' }}>
          <IconButton
            label="Earlier"
            icon={ChevronLeft}
            repeats
            onPress={() => setDaysAhead(daysAhead - count)}
          />
          <LiveText
            bold
          >{`${withoutWeekday(from)} – ${withoutWeekday(addDays(from, count - 1))}`}</LiveText>
          <IconButton
            label="Later"
            icon={ChevronRight}
            repeats
            onPress={() => setDaysAhead(daysAhead + count)}
          />
        </Row>
        {daysAhead !== 0 && (
          <Button kind="quiet" compact label="Today" onPress={() => setDaysAhead(0)} />
        )}
      </Row>
      <Loaded query={query}>
        {({ entries }) => <Days days={days} today={today} entries={entries} />}
      </Loaded>
      <RowGroup>
        <ListRow
          icon={CalendarSync}
          title="Subscribe"
          detail="See all of this in your own calendar app"
          onPress={() => setSubscribing(true)}
        />
      </RowGroup>
      {isSubscribing && <SubscriptionSheet whose={whose} onClose={() => setSubscribing(false)} />}
    </>
  );
}
