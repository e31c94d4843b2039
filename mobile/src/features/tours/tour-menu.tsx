import { dotted } from '@open-house/contract/core/words';
import { toursApi } from '@open-house/contract/tours/endpoints';
import type { Tour } from '@open-house/contract/tours/tour';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { useConfirm } from '@/ui/confirm';
import { ListRow, RowGroup } from '@/ui/list-row';
import { useScreenRouter } from '@/ui/use-screen-router';
import { AddressSheet } from './address-sheet';
import { TimeSheet } from './time-sheet';

const CANCELLING = {
  title: 'Cancel this tour?',
  message:
    'Its coming showings are withdrawn, and your client is told. Call any home that you arranged yourself.',
  action: 'Cancel the tour',
};
const DELETING = {
  title: 'Delete this plan?',
  message: 'Nothing was booked for it.',
  action: 'Delete the plan',
};

export function TourMenu({ tour, isBegun }: { tour: Tour; isBegun: boolean }): ReactElement {
  const { id: tourId, kind, status, origin } = tour;
  const move = useWrite(toursApi.move);
  const setOrigin = useWrite(toursApi.setOrigin);
  const clearOrigin = useWrite(toursApi.clearOrigin);
  const cancel = useWrite(toursApi.cancel);
  const { replace, goBack } = useScreenRouter();
  const confirm = useConfirm();
  const [shown, setShown] = useState<'start' | 'origin' | null>(null);
  const close = (): void => setShown(null);
  const isBooked = kind === 'showings' && status === 'planned';
  const isLive = status !== 'cancelled';
  const ending = isBooked ? CANCELLING : DELETING;
  const moving = isLive ? 'Change the start' : 'Plan it again';

  async function end(): Promise<void> {
    if (!(await confirm(ending))) return;
    await cancel({ tourId });
    if (!isBooked) goBack();
  }

  return (
    <>
      <RowGroup>
        {kind === 'open_houses' && (
          <ListRow
            icon={CalendarClock}
            title="Plan again"
            detail="With other hours, or homes saved since"
            onPress={() => replace(`/tours/open-houses?tourId=${tourId}`)}
          />
        )}
        {kind === 'showings' && !isBegun && (
          <ListRow icon={CalendarClock} title={moving} onPress={() => setShown('start')} />
        )}
        {isLive && !isBegun && (
          <ListRow
            icon={MapPin}
            title="Set out from"
            detail={dotted(
              origin?.address ?? 'The first home',
              origin?.lat === null && 'Not on the map, so the first drive is a guess',
            )}
            onPress={() => setShown('origin')}
          />
        )}
        {isLive && !isBegun && origin !== null && (
          <ListRow
            icon={House}
            title="Start at the first home instead"
            onPress={() => clearOrigin({ tourId })}
          />
        )}
        {isLive && <ListRow icon={CalendarX} title={ending.action} onPress={end} />}
      </RowGroup>
      {shown === 'start' && (
        <TimeSheet
          title={moving}
          hint={
            isBooked
              ? 'Each showing is asked to move, and keeps its time until that is approved.'
              : undefined
          }
          start={tour.start}
          timeZone={tour.timeZone}
          onSave={(start) => move({ tourId, start })}
          onClose={close}
        />
      )}
      {shown === 'origin' && (
        <AddressSheet
          title="Set out from"
          tour={tour}
          onSave={(address) => setOrigin({ tourId, ...address })}
          onClose={close}
        />
      )}
    </>
  );
}
