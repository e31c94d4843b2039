import { eventsApi } from '@open-house/contract/events/endpoints';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import type { ShowingRequest } from '@open-house/contract/showings/showing-request';
import { displayStatusAt, type DisplayStatus } from '@open-house/contract/showings/display-status';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useUser } from '@/api/session';
import { EventCard } from '@/features/events/event-card';
import { HomeCover } from '@/features/events/home-cover';
import { SpanHeading } from '@/features/events/span-heading';
import { PushPrompt } from '@/features/notifications/push-prompt';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Pane, Panes } from '@/ui/panes';
import { LoadedScreen, Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { useNow } from '@/ui/use-now';
import { AnswerRequest } from './answer-request';
import { BuyerCard } from './buyer-card';
import { RequestStatusBadge } from './request-status-badge';
import { RequestTimes } from './request-times';
import { useNextStep } from './use-next-step';

const TITLE = 'Showing request';

const HEADLINES: Record<DisplayStatus, string> = {
  requested: 'Waiting for the listing agent',
  suggested: 'Does this time work instead?',
  cancelled: 'This showing was cancelled',
  expired: 'No showing was booked in time',
  confirmed: 'The showing is booked',
  declined: "This showing won't go ahead",
  withdrawn: 'This request was withdrawn',
};

interface Props {
  request: ShowingRequest;
}

function BookedShowing({ eventId }: { eventId: string }): ReactElement {
  return (
    <Loaded query={useRead(eventsApi.get, { eventId })}>
      {(event) => (
        <EventCard event={event}>
          {event.mayChange && event.status === 'scheduled' && (
            <Button
              kind="secondary"
              compact
              label="Move or cancel"
              onPress={() => router.push(`/events/${eventId}/edit`)}
            />
          )}
        </EventCard>
      )}
    </Loaded>
  );
}

function RequestProgress({ request }: Props): ReactElement {
  const { listing, status, suggestion, declineReason, eventId, note, mayAnswer } = request;
  const isForClient = useUser().id !== request.buyerId && !mayAnswer;
  const now = useNow();
  const displayStatus = displayStatusAt(request, now);
  const isBooked = status === 'confirmed' && eventId !== null;
  const isOver = isBooked && request.showing !== null && request.showing.end <= now;
  return (
    <Screen wide title={TITLE} footer={useNextStep(request)}>
      <Panes>
        <Pane>
          <Card>
            {!isOver && <RequestStatusBadge request={request} />}
            <Text size="title" heading={2}>
              {isOver ? 'The showing is over' : HEADLINES[displayStatus]}
            </Text>
            {declineReason && <Text>{declineReason}</Text>}
            {suggestion ? (
              <SpanHeading
                span={suggestion}
                timeZone={listing.timeZone}
                detail="From the listing agent"
              />
            ) : (
              !isBooked && <RequestTimes {...request} />
            )}
            {!mayAnswer && note !== '' && (
              <Text size="small" color="muted">
                Note: {note}
              </Text>
            )}
          </Card>
          {displayStatus === 'requested' && (
            <PushPrompt reason="Hear at once when this request is answered." />
          )}
          {isBooked && <BookedShowing eventId={eventId} />}
          {mayAnswer && <BuyerCard request={request} />}
        </Pane>
        <Pane>
          <HomeCover home={listing} person={isForClient && `For ${request.buyerName}`} />
        </Pane>
      </Panes>
    </Screen>
  );
}

export function RequestScreen(): ReactElement {
  const { requestId } = useLocalSearchParams<{ requestId: string }>();
  return (
    <LoadedScreen wide title={TITLE} query={useRead(showingsApi.get, { requestId })}>
      {(request) =>
        request.mayAnswer && request.status === 'requested' ? (
          <AnswerRequest title={TITLE} request={request} />
        ) : (
          <RequestProgress request={request} />
        )
      }
    </LoadedScreen>
  );
}
