import { listOf } from '@open-house/contract/core/words';
import { LATE_CHOICES } from '@open-house/contract/showings/request-rules';
import { toursApi } from '@open-house/contract/tours/endpoints';
import type { Timed, Tour, TourStop } from '@open-house/contract/tours/tour';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { Button } from '@/ui/button';
import { ListRow, RowGroup } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';

export function RunningLateButton({
  tour,
  next,
}: {
  tour: Tour;
  next: Timed<TourStop>;
}): ReactElement {
  const sayLate = useWrite(toursApi.sayLate);
  const [isOpen, setOpen] = useState(false);
  const toCall = tour.stops
    .filter(
      ({ time, isArrangedByHand }) => isArrangedByHand && time && time.start >= next.time.start,
    )
    .map(({ home }) => home.address);

  async function say(lateMinutes: number): Promise<void> {
    await sayLate({ tourId: tour.id, lateMinutes, lateFor: next.time.start });
    setOpen(false);
    toast.success('The rest of the tour has new times.');
  }

  return (
    <>
      <Button
        kind="secondary"
        compact
        grow
        icon={Clock}
        label="Running late"
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title="How late?" onClose={() => setOpen(false)}>
          <Text color="muted">
            {next.home.address} and the stops after it shift.
            {tour.kind === 'showings' && ' Each showing that this delays is told.'}
          </Text>
          <RowGroup>
            {LATE_CHOICES.map((minutes) => (
              <ListRow key={minutes} title={`${minutes} minutes`} onPress={() => say(minutes)} />
            ))}
          </RowGroup>
          {toCall.length > 0 && (
            <Notice text={`We can't reach ${listOf(toCall)}. Call them yourself.`} />
          )}
        </Sheet>
      )}
    </>
  );
}
