import { millisecondsBetween, MINUTE, type Instant } from '@open-house/contract/core/time';
import {
  hasBegun,
  isOnTheDay,
  stopsAhead,
  type Tour,
  type TourStop,
} from '@open-house/contract/tours/tour';
import Car from 'lucide-react-native/icons/car';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconLine } from '@/ui/icon-line';
import { Column, Section } from '@/ui/layout';
import { space } from '@/ui/theme';
import { StopCard } from './stop-card';

function Drive({ from, to }: { from?: TourStop; to: TourStop }): ReactElement | null {
  const { driveMinutes, time } = to;
  if (driveMinutes === null || !time) return null;
  const isTight =
    from?.time && millisecondsBetween(from.time.end, time.start) < driveMinutes * MINUTE;
  const drive = `About ${driveMinutes} min by car`;
  return (
    <View style={{ paddingHorizontal: space(4) }}>
      {isTight ? (
        <IconLine
          icon={TriangleAlert}
          color="warning"
          text={`${drive}, more than these times allow`}
        />
      ) : (
        <IconLine icon={Car} text={drive} />
      )}
    </View>
  );
}

export function Itinerary({
  tour,
  now,
  mayChange,
}: {
  tour: Tour;
  now: Instant;
  mayChange: boolean;
}): ReactElement {
  const { stops } = tour;
  const isNear = isOnTheDay(tour, now);
  const [next] = stopsAhead(stops, now);
  const leftOut = stops.filter(({ time }) => !time);
  const card = (stop: TourStop): ReactElement => (
    <StopCard
      key={stop.id}
      tour={tour}
      stop={stop}
      mayChange={mayChange}
      isNext={isNear && stop === next}
      takesThoughts={isNear || hasBegun(tour, now)}
    />
  );
  return (
    <>
      {leftOut.length < stops.length && (
        <Column>
          {stops.map(
            (stop, index) =>
              stop.time && (
                <Fragment key={stop.id}>
                  <Drive from={stops[index - 1]} to={stop} />
                  {card(stop)}
                </Fragment>
              ),
          )}
        </Column>
      )}
      {leftOut.length > 0 && <Section title="Left out">{leftOut.map(card)}</Section>}
    </>
  );
}
