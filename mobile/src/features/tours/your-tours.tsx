import { toursApi } from '@open-house/contract/tours/endpoints';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import List from 'lucide-react-native/icons/list';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useUser } from '@/api/session';
import { Chip } from '@/ui/chip';
import { Column, Row } from '@/ui/layout';
import { RowGroup } from '@/ui/list-row';
import { planningFor } from './planning';
import { TourRow } from './tour-row';

const MOST_SHOWN = 3;

/** The next few tours, and the ways to plan one and to the calendar. For Today and Saved. */
export function YourTours(): ReactElement {
  const coming = useRead(toursApi.list, {}, { keepOffline: true }).data?.items ?? [];
  const past = useRead(toursApi.list, { when: 'past' }, { keepOffline: true }).data?.items ?? [];
  const shown = coming.filter(({ status }) => status !== 'cancelled').slice(0, MOST_SHOWN);
  const planning = planningFor(useUser());
  return (
    <Column>
      <Row wrap gap={2}>
        <Chip
          role="button"
          icon={Route}
          label={planning.title}
          onPress={() => router.push(planning.route)}
        />
        <Chip
          role="button"
          icon={CalendarDays}
          label="Calendar"
          onPress={() => router.push('/calendar')}
        />
        {coming.length + past.length > shown.length && (
          <Chip role="button" icon={List} label="All tours" onPress={() => router.push('/tours')} />
        )}
      </Row>
      {shown.length > 0 && (
        <RowGroup>
          {shown.map((tour) => (
            <TourRow key={tour.id} tour={tour} />
          ))}
        </RowGroup>
      )}
    </Column>
  );
}
