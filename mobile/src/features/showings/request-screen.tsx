import { eventsApi } from '@open-house/contract/events/endpoints';
import { isOnMarket } from '@open-house/contract/listings/listing';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import type { ShowingRequest } from '@open-house/contract/showings/showing-request';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useUser } from '@/api/session';
import { useWrite } from '@/api/writes';
import { EventCard } from '@/features/events/event-card';
import { HomeCover } from '@/features/events/home-cover';
import { SpanHeading } from '@/features/events/span-heading';
import { PushPrompt } from '@/features/notifications/push-prompt';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { useConfirm } from '@/ui/confirm';
import { LoadedScreen, Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { useNow } from '@/ui/use-now';
import { AnswerRequest } from './answer-request';
import { BuyerCard } from './buyer-card';
import { RequestTimes } from './request-card';
import { RequestStatusBadge } from './request-status-badge';

const TITLE = 'Showing request';

const HEADLINES = {
  requested: 'Waiting for the listing agent',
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
          {event.viewerPart === 'agent' && event.status === 'scheduled' && (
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

function OpenRequestButtons({
  request: { id: requestId, suggestion, showing },
}: Props): ReactElement {
  const confirm = useConfirm();
  const accept = useWrite(showingsApi.accept);
  const withdraw = useWrite(showingsApi.withdraw);

  async function askToWithdraw(): Promise<void> {
    const message = showing
      ? 'The showing will be cancelled, and the agent told.'
      : 'The agent will be told. You can ask again for other times.';
    if (!(await confirm({ title: 'Withdraw this request?', message, action: 'Withdraw' }))) return;
    await withdraw({ requestId });
    toast.success('Request withdrawn.');
  }

  return (
    <>
      {suggestion && (
        <Button
          label="Accept this time"
          onPress={() => accept({ requestId, slot: suggestion.start })}
        />
      )}
      <Button
        kind={suggestion ? 'quiet' : 'secondary'}
        label="Withdraw request"
        onPress={askToWithdraw}
      />
    </>
  );
}

/** What the buyer or their agent can do next, if anything. */
function useNextStep(request: ShowingRequest): ReactElement | null {
  const { status, showing, listing, buyerId } = request;
  const forClient = useUser().id === buyerId ? '' : `?buyerId=${buyerId}`;
  const now = useNow();
  if (request.mayAnswer || (status === 'confirmed' && showing && showing.start <= now)) return null;
  if (status === 'requested' || status === 'confirmed')
    return <OpenRequestButtons request={request} />;
  if (!isOnMarket(listing.status)) return null;
  return (
    <Button
      label="Ask for other times"
      onPress={() => router.replace(`/listings/${listing.id}/request-showing${forClient}`)}
    />
  );
}

function RequestStanding({ request }: Props): ReactElement {
  const { listing, status, suggestion, declineReason, eventId, note, mayAnswer } = request;
  const isForClient = useUser().id !== request.buyerId && !mayAnswer;
  const isBooked = status === 'confirmed' && eventId !== null;
  return (
    <Screen title={TITLE} footer={useNextStep(request)}>
      <Card>
        <RequestStatusBadge request={request} />
        <Text size="title" heading={2}>
          {suggestion ? 'Does this time work instead?' : HEADLINES[status]}
        </Text>
        {declineReason && <Text>{declineReason}</Text>}
        {suggestion ? (
          <SpanHeading
            span={suggestion}
            timeZone={listing.timeZone}
            detail="From the listing agent"
          />
        ) : (
          !isBooked && <RequestTimes request={request} />
        )}
        {!mayAnswer && note !== '' && (
          <Text size="small" color="muted">
            Note: {note}
          </Text>
        )}
      </Card>
      {status === 'requested' && (
        <PushPrompt reason="Hear at once when this request is answered." />
      )}
      {isBooked && <BookedShowing eventId={eventId} />}
      {mayAnswer && <BuyerCard request={request} />}
      <HomeCover home={listing} person={isForClient && `For ${request.buyerName}`} />
    </Screen>
  );
}

export function RequestScreen(): ReactElement {
  const { requestId } = useLocalSearchParams<{ requestId: string }>();
  return (
    <LoadedScreen title={TITLE} query={useRead(showingsApi.get, { requestId })}>
      {(request) =>
        request.mayAnswer && request.status === 'requested' ? (
          <AnswerRequest title={TITLE} request={request} />
        ) : (
          <RequestStanding request={request} />
        )
      }
    </LoadedScreen>
  );
}
