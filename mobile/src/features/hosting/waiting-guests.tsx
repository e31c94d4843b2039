import { formatTime } from '@open-house/contract/core/time';
import { countOf } from '@open-house/contract/core/words';
import type { Event } from '@open-house/contract/events/event';
import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useConnection, useObserved } from '@/api/session';
import { Badge } from '@/ui/badge';
import { ListRow, RowGroup } from '@/ui/list-row';
import { nameOfGuest } from './use-guest-form';

const MOST_SHOWN = 3;

/** This event's entries that are still on this device, newest first. */
export function WaitingGuests({ event }: { event: Event }): ReactElement | null {
  const waiting = useObserved(useConnection().outbox.entries)
    .flatMap((entry) => (entry.kind === 'guest' && entry.args.eventId === event.id ? [entry] : []))
    .reverse();
  if (waiting.length === 0) return null;

  return (
    <View role="group" aria-label="Waiting to send">
      <RowGroup>
        {waiting.slice(0, MOST_SHOWN).map(({ key, args, queuedAt, refusal }) => (
          <ListRow
            key={key}
            icon={CloudUpload}
            title={nameOfGuest(args)}
            detail={refusal?.message ?? formatTime(queuedAt, event.listing.timeZone)}
            trailing={
              refusal ? (
                <Badge tone="danger" label="Not accepted" />
              ) : (
                <Badge tone="warning" label="Waiting" />
              )
            }
          />
        ))}
        {waiting.length > MOST_SHOWN && (
          <ListRow
            title={`${countOf(waiting.length - MOST_SHOWN, 'more guest')} saved on this device`}
            onPress={() => router.push('/outbox')}
          />
        )}
      </RowGroup>
    </View>
  );
}
