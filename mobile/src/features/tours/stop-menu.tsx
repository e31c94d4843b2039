import { toursApi } from '@open-house/contract/tours/endpoints';
import type { Tour, TourStop } from '@open-house/contract/tours/tour';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import House from 'lucide-react-native/icons/house';
import KeyRound from 'lucide-react-native/icons/key-round';
import Navigation from 'lucide-react-native/icons/navigation';
import Shuffle from 'lucide-react-native/icons/shuffle';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import type { Route } from '@/shell/route';
import { IconButton } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { ListRow, RowGroup } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { TimeSheet } from './time-sheet';
import { useDirections } from './use-directions';

export interface StopProps {
  tour: Tour;
  stop: TourStop;
  mayChange: boolean;
}

export function StopMenu({ tour, stop, mayChange }: StopProps): ReactElement {
  const { home, listing, status, requestId, time } = stop;
  const ids = { tourId: tour.id, stopId: stop.id };
  const agreeTime = useWrite(toursApi.agreeTime);
  const removeStop = useWrite(toursApi.removeStop);
  const showDirections = useDirections();
  const confirm = useConfirm();
  const [shown, setShown] = useState<'menu' | 'time' | null>(null);
  const close = (): void => setShown(null);

  function open(route: Route): void {
    close();
    router.push(route);
  }

  async function remove(): Promise<void> {
    const withdraws = requestId && tour.status === 'planned';
    const message = `${withdraws ? 'Its showing is withdrawn, and the' : 'The'} other stops are planned again.`;
    if (await confirm({ title: `Remove ${home.address}?`, message, action: 'Remove stop' }))
      await removeStop(ids);
  }

  return (
    <>
      <IconButton
        label={`More for ${home.address}`}
        icon={Ellipsis}
        onPress={() => setShown('menu')}
      />
      {shown === 'menu' && (
        <Sheet title={home.address} onClose={close}>
          <RowGroup>
            <ListRow icon={Navigation} title="Directions" onPress={() => showDirections(home)} />
            {listing !== null && (
              <ListRow
                icon={House}
                title="See the listing"
                onPress={() => open(`/listings/${listing.id}`)}
              />
            )}
            {requestId !== null && (
              <ListRow
                icon={KeyRound}
                title="Open the showing"
                onPress={() => open(`/showing-requests/${requestId}`)}
              />
            )}
            {mayChange && stop.isArrangedByHand && (
              <ListRow icon={Clock} title="Set the agreed time" onPress={() => setShown('time')} />
            )}
            {mayChange && status === 'agreed' && (
              <ListRow
                icon={Shuffle}
                title="Let its time change"
                onPress={() => agreeTime(ids).then(close)}
              />
            )}
            {mayChange && <ListRow icon={X} title="Remove from the tour" onPress={remove} />}
          </RowGroup>
        </Sheet>
      )}
      {shown === 'time' && (
        <TimeSheet
          title="The agreed time"
          hint="The other stops are planned around it."
          start={time?.start ?? tour.start}
          timeZone={home.timeZone}
          onSave={(start) => agreeTime({ ...ids, start })}
          onClose={close}
        />
      )}
    </>
  );
}
