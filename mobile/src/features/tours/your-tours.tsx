import type { Output } from '@open-house/contract/core/endpoint';
import { toursApi } from '@open-house/contract/tours/endpoints';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import List from 'lucide-react-native/icons/list';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useUser } from '@/api/session';
import { ChipRail } from '@/ui/chip-rail';
import { RowGroup } from '@/ui/list-row';
import { RouteChip } from '@/ui/route-chip';
import { useIsWide } from '@/ui/theme';
import { planningFor } from './planning';
import { TourRow } from './tour-row';

const MOST_SHOWN = 3;

function useNextTours(): { shown: Output<typeof toursApi.list>['items']; hasOthers: boolean } {
  const coming = useRead(toursApi.list, {}, { keepOffline: true }).data?.items ?? [];
  const past = useRead(toursApi.list, { when: 'past' }, { keepOffline: true }).data?.items ?? [];
  const shown = coming.filter(({ status }) => status !== 'cancelled').slice(0, MOST_SHOWN);
  return { shown, hasOthers: coming.length + past.length > shown.length };
}

/** The ways to plan a day, on Today and Saved. A side bar has the calendar already. */
export function PlanningChips(): ReactElement {
  const planning = planningFor(useUser());
  const hasSideBar = useIsWide();
  const { hasOthers } = useNextTours();
  return (
    <ChipRail>
      {!hasSideBar && <RouteChip icon={CalendarDays} label="Calendar" route="/calendar" />}
      <RouteChip icon={Route} label={planning.title} route={planning.route} />
      {hasOthers && <RouteChip icon={List} label="All tours" route="/tours" />}
    </ChipRail>
  );
}

/** The next few. Draws nothing when there are none. */
export function YourTours(): ReactElement | null {
  const { shown } = useNextTours();
  if (shown.length === 0) return null;
  return (
    <RowGroup>
      {shown.map((tour) => (
        <TourRow key={tour.id} tour={tour} />
      ))}
    </RowGroup>
  );
}
