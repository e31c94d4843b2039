import { dayOf } from '@open-house/contract/core/time';
import { hasTakenPlace } from '@open-house/contract/showing-feedback/showing-feedback';
import { displayStatusAt, headlineAt } from '@open-house/contract/showings/display-status';
import { choicesAt, isMoving } from '@open-house/contract/showings/request-rules';
import { wantedTimesOf, type ShowingRequest } from '@open-house/contract/showings/showing-request';
import type { ReactElement } from 'react';
import { useUser } from '@/api/session';
import { AgreementWarning } from '@/features/buyer-agreements/agreement-warning';
import { GettingIn } from '@/features/entry-codes/getting-in';
import { LinkAccess } from '@/features/entry-codes/link-access';
import { HomeCover } from '@/features/events/home-cover';
import { SpanHeading } from '@/features/events/span-heading';
import { PushPrompt } from '@/features/notifications/push-prompt';
import { OwnShowingFeedback } from '@/features/showing-feedback/own-showing-feedback';
import { Card } from '@/ui/card';
import { Row } from '@/ui/layout';
import { Pane, Panes } from '@/ui/panes';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useNow } from '@/ui/use-now';
import { AgentAttends } from './agent-attends';
import { AnswerRequest, SuggestButton } from './answer-request';
import { BookedShowing } from './booked-showing';
import { OnTheDay } from './on-the-day';
import { RequestStatusBadge } from './request-status-badge';
import { RequestTimes } from './request-times';
import { RouteRequest } from './route-request';
import { useNextStep } from './use-next-step';
import { VisitorCard } from './visitor-card';

const TITLE = 'Showing request';

interface Props {
  request: ShowingRequest;
}

function StatusCard({ request }: Props): ReactElement {
  const { listing, status, showing, suggestion, declineReason, note, mayAnswer, lateMinutes } =
    request;
  const now = useNow();
  const isBooked = status === 'confirmed' && showing !== null;
  const isOver = isBooked && (request.outcome !== null || showing.end <= now);
  return (
    <Card>
      {!isOver && <RequestStatusBadge request={request} />}
      <Text size="title" heading={2}>
        {headlineAt(request, now)}
      </Text>
      {declineReason && <Text>{isBooked ? `Not moved: ${declineReason}` : declineReason}</Text>}
      {suggestion && (
        <SpanHeading span={suggestion} timeZone={listing.timeZone} detail="Suggested instead" />
      )}
      {!suggestion && !isBooked && <RequestTimes {...request} />}
      {!suggestion && isMoving(request) && (
        <Text>A move to {wantedTimesOf(request)} waits for approval.</Text>
      )}
      {lateMinutes !== null && isBooked && !isOver && (
        <Text>Running {lateMinutes} minutes late.</Text>
      )}
      {!mayAnswer && note !== '' && (
        <Text size="small" color="muted">
          Note: {note}
        </Text>
      )}
      {mayAnswer && request.endedAs === 'expired' && (
        <Row>
          <SuggestButton request={request} />
        </Row>
      )}
      <OnTheDay request={request} />
    </Card>
  );
}

function RequestProgress({ request }: Props): ReactElement {
  const { listing, status, eventId, buyerId, buyerName, mayAnswer, isAttending } = request;
  const isForClient = useUser().id !== buyerId && !mayAnswer && buyerName !== null;
  const now = useNow();
  const isWaiting = displayStatusAt(request, now) === 'requested';
  const isAhead = status === 'confirmed' && !request.outcome;
  return (
    <Screen wide title={TITLE} footer={useNextStep(request)}>
      <Panes>
        <Pane>
          <StatusCard request={request} />
          {isAttending && hasTakenPlace(request, now) && (
            <OwnShowingFeedback requestId={request.id} />
          )}
          {isAttending && isAhead && buyerId !== null && request.showing && (
            <AgreementWarning
              buyerId={buyerId}
              day={dayOf(request.showing.start, listing.timeZone)}
            />
          )}
          {isAttending && isAhead && <GettingIn request={request} />}
          {isWaiting && <PushPrompt reason="Hear at once when this request is answered." />}
          {status === 'confirmed' && eventId && (
            <BookedShowing request={request} eventId={eventId} />
          )}
          {isForClient && buyerId && choicesAt(request, now).mayChange && (
            <AgentAttends request={request} />
          )}
          {mayAnswer && <VisitorCard request={request} />}
          {mayAnswer && isAhead && <LinkAccess request={request} />}
        </Pane>
        <Pane>
          <HomeCover home={listing} person={isForClient && `For ${buyerName}`} />
        </Pane>
      </Panes>
    </Screen>
  );
}

export function RequestScreen(): ReactElement {
  return (
    <RouteRequest title={TITLE}>
      {(request) =>
        request.mayAnswer && request.expiresAt ? (
          <AnswerRequest key={request.slots.join()} title={TITLE} request={request} />
        ) : (
          <RequestProgress request={request} />
        )
      }
    </RouteRequest>
  );
}
