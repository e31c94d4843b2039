import { eventsApi } from '@open-house/contract/events/endpoints';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import type { ShowingRequest } from '@open-house/contract/showings/showing-request';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useWrite } from '@/api/writes';
import { EventCard } from '@/features/events/event-card';
import { Button } from '@/ui/button';
import { SavedSwitch } from '@/ui/saved-switch';
import { Loaded } from '@/ui/states';
import { HOST_ATTENDS } from './host-attends';

export function BookedShowing({
  request,
  eventId,
}: {
  request: ShowingRequest;
  eventId: string;
}): ReactElement {
  const setHostAttends = useWrite(showingsApi.setHostAttends);
  return (
    <Loaded query={useRead(eventsApi.get, { eventId })}>
      {(event) => {
        const isAhead = event.status === 'scheduled';
        const mayJoin = event.status === 'live' && !request.hostAttends;
        return (
          <EventCard event={event}>
            {event.mayChange && (isAhead || mayJoin) && (
              <SavedSwitch
                {...HOST_ATTENDS}
                isOn={request.hostAttends === true}
                save={(hostAttends) => setHostAttends({ requestId: request.id, hostAttends })}
              />
            )}
            {event.mayChange && isAhead && (
              <Button
                kind="secondary"
                compact
                label="Move or cancel"
                onPress={() => router.push(`/events/${eventId}/edit`)}
              />
            )}
          </EventCard>
        );
      }}
    </Loaded>
  );
}
