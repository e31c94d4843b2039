import { calendarApi } from '@open-house/contract/calendar/endpoints';
import { dayOf, formatMoment, formatSpan, type Instant } from '@open-house/contract/core/time';
import { countOf, dotted } from '@open-house/contract/core/words';
import { toursApi } from '@open-house/contract/tours/endpoints';
import {
  hasBegun,
  isOnTheDay,
  stopsAhead,
  timedStops,
  titleOf,
  type Tour,
} from '@open-house/contract/tours/tour';
import { router } from 'expo-router';
import Columns from 'lucide-react-native/icons/columns-2';
import Navigation from 'lucide-react-native/icons/navigation';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useWrite } from '@/api/writes';
import { AgreementWarning } from '@/features/buyer-agreements/agreement-warning';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Pane, Panes, useHasTwoPanes } from '@/ui/panes';
import { LoadedScreen, Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import type { Action } from '@/ui/use-action';
import { useNow } from '@/ui/use-now';
import { Itinerary } from './itinerary';
import { RunningLateButton } from './running-late-button';
import { TourMenu } from './tour-menu';
import { TourStatusBadge } from './tour-row';
import { useDirections } from './use-directions';
import { useTour } from './use-tour';

function Summary({ tour }: { tour: Tour }): ReactElement {
  const { id, start, timeZone, origin } = tour;
  const stops = timedStops(tour.stops);
  const [first, last] = [stops[0], stops.at(-1)];
  const driving = stops.reduce((sum, { driveMinutes }) => sum + (driveMinutes ?? 0), 0);
  const day = useRead(calendarApi.entries, { from: dayOf(start, timeZone), days: 1 }).data;
  const clash = day?.entries.find((entry) => entry.id === id)?.clash;
  return (
    <>
      <Column gap={1}>
        <Text size="title" heading={2}>
          {first && last
            ? formatSpan({ start: origin ? start : first.time.start, end: last.time.end }, timeZone)
            : formatMoment(start, timeZone)}
        </Text>
        <Text color="muted">
          {dotted(
            countOf(stops.length, 'home'),
            driving > 0 && `About ${driving} min of driving`,
            origin && `From ${origin.address}`,
          )}
        </Text>
        <TourStatusBadge tour={tour} />
      </Column>
      {clash ? <Notice tone="warning" title="This time has a conflict" text={clash} /> : null}
    </>
  );
}

function useMainAction(tour: Tour, now: Instant, mayChange: boolean): ReactElement | false {
  const send = useWrite(toursApi.send);
  const showDirections = useDirections();
  const ahead = stopsAhead(tour.stops, now);
  const unasked = ahead.filter(
    ({ status, time }) => status === 'unasked' && time.start > now,
  ).length;
  const [next] = ahead;
  if (mayChange && tour.stops.length > 0 && (unasked > 0 || tour.status === 'draft')) {
    const label = unasked > 0 ? `Request ${countOf(unasked, 'showing')}` : 'Confirm the tour';
    return <Button label={label} onPress={() => send({ tourId: tour.id })} />;
  }
  if (next && isOnTheDay(tour, now)) {
    // Past the middle of a visit, it is the following door that they need.
    const isLeaving = Date.parse(now) * 2 > Date.parse(next.time.start) + Date.parse(next.time.end);
    const { home } = (isLeaving && ahead[1]) || next;
    return (
      <Button
        icon={Navigation}
        label={`Directions to ${home.address}`}
        onPress={() => showDirections(home)}
      />
    );
  }
  return (
    hasBegun(tour, now) && (
      <Button
        icon={Columns}
        label="See them side by side"
        onPress={() => router.push(`/tours/${tour.id}/compare`)}
      />
    )
  );
}

function TourPlan({ tour, onRefresh }: { tour: Tour; onRefresh: Action }): ReactElement {
  const { id, kind, status, buyerId, stops } = tour;
  const now = useNow();
  const isBegun = hasBegun(tour, now);
  const mayChange = tour.mayChange && status !== 'cancelled' && now < tour.until;
  const isAgents = mayChange && kind === 'showings';
  const next = isOnTheDay(tour, now) ? stopsAhead(stops, now)[0] : undefined;
  const hasTwoPanes = useHasTwoPanes();
  const menu = (mayChange || (tour.mayChange && !isBegun)) && (
    <TourMenu tour={tour} isBegun={isBegun} />
  );
  const buttons = [
    mayChange && next && <RunningLateButton key="late" tour={tour} next={next} />,
    isAgents && (
      <Button
        key="add"
        kind="secondary"
        compact
        grow
        icon={Plus}
        label="Add homes"
        onPress={() => router.push(`/tours/${id}/homes`)}
      />
    ),
    isBegun && next && (
      <Button
        key="compare"
        kind="secondary"
        compact
        grow
        icon={Columns}
        label="Side by side"
        onPress={() => router.push(`/tours/${id}/compare`)}
      />
    ),
  ].filter(Boolean);
  return (
    <Screen
      wide
      title={titleOf(tour)}
      onRefresh={onRefresh}
      footer={useMainAction(tour, now, mayChange)}
    >
      <Panes>
        <Pane share={2} pinned>
          <Summary tour={tour} />
          {isAgents && buyerId !== null && (
            <AgreementWarning buyerId={buyerId} day={dayOf(tour.start, tour.timeZone)} />
          )}
          {buttons.length > 0 && (
            <Row wrap gap={2}>
              {buttons}
            </Row>
          )}
          {hasTwoPanes && menu}
        </Pane>
        <Pane share={3}>
          {stops.length === 0 && (
            <Empty
              icon={Route}
              title="No homes yet"
              hint="Add some, and they are put in the best order for the day."
            />
          )}
          <Itinerary tour={tour} now={now} mayChange={mayChange} />
          {!hasTwoPanes && menu}
        </Pane>
      </Panes>
    </Screen>
  );
}

export function TourScreen({ title }: { title: string }): ReactElement {
  const query = useTour();
  return (
    <LoadedScreen wide title={title} query={query}>
      {(tour) => <TourPlan tour={tour} onRefresh={() => query.refetch()} />}
    </LoadedScreen>
  );
}
