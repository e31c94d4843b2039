import { weekdayOf } from '@open-house/contract/core/days';
import type { Instant } from '@open-house/contract/core/time';
import { comingDays } from '@open-house/contract/events/days';
import type { Span } from '@open-house/contract/events/span';
import { spanOn } from '@open-house/contract/showing-rules/slots';
import { toursApi } from '@open-house/contract/tours/endpoints';
import { OPEN_HOUSE_STAY_MINUTES, type Tour } from '@open-house/contract/tours/tour';
import { useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useWrite } from '@/api/writes';
import { SpanFields } from '@/features/events/span-fields';
import { TileField } from '@/features/listings/tile-field';
import { FormScreen } from '@/ui/form/form-screen';
import { useForm } from '@/ui/form/use-form';
import { IconLine } from '@/ui/icon-line';
import { Text } from '@/ui/text';
import { useNow } from '@/ui/use-now';
import { useScreenRouter } from '@/ui/use-screen-router';
import { deviceZone } from './device-zone';

const USUAL_HOURS = { from: '11:00', to: '16:00' };
const STAYS = [15, OPEN_HOUSE_STAY_MINUTES, 30, 45].map(
  (minutes) => [minutes, `${minutes} min`] as const,
);

function nextSunday(now: Instant, timeZone: string): Span | undefined {
  return comingDays(now, timeZone, 8)
    .filter((day) => weekdayOf(day) === 0)
    .map((day) => spanOn(day, USUAL_HOURS, timeZone))
    .find(({ end }) => end > now);
}

export function PlanOpenHousesScreen({ title }: { title: string }): ReactElement {
  const { tourId } = useLocalSearchParams<{ tourId?: string }>();
  const [earlier] = useState<Tour | undefined>(
    useRead(toursApi.get, tourId ? { tourId } : null, { keepOffline: true }).data,
  );
  const timeZone = earlier?.timeZone ?? deviceZone();
  const now = useNow();
  const plan = useWrite(toursApi.planOpenHouses);
  const { replace } = useScreenRouter();
  const form = useForm({
    schema: toursApi.planOpenHouses.input,
    defaults: earlier
      ? { start: earlier.start, end: earlier.until, stayMinutes: earlier.stayMinutes }
      : { ...nextSunday(now, timeZone), stayMinutes: OPEN_HOUSE_STAY_MINUTES },
    onSubmit: async (hours) =>
      replace(`/tours/${(await plan({ ...hours, timeZone, replacesId: tourId })).id}`),
  });
  return (
    <FormScreen title={title} form={form} submitLabel="Make my plan">
      <Text color="muted">
        Say when you're free. We fit in as many of your saved homes' open houses as we can, and say
        which can't fit.
      </Text>
      <SpanFields form={form} timeZone={timeZone} offersWeekends isOwnZone />
      <TileField form={form} name="stayMinutes" label="Time at each home" tiles={STAYS} />
      <IconLine
        icon={Lock}
        text="Your household and your agent can see the plan. No host or seller learns that you are coming."
      />
    </FormScreen>
  );
}
