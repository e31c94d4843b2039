import { formatMoment, formatSpan } from '@open-house/contract/core/time';
import type { ShowingRequest } from '@open-house/contract/showings/showing-request';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { Avatar } from '@/ui/avatar';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { IconLine } from '@/ui/icon-line';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { RequestStatusBadge } from './request-status-badge';

export function PersonHeading({ name, detail }: { name: string; detail: string }): ReactElement {
  return (
    <Row style={{ flexGrow: 1, flexShrink: 1 }}>
      <Avatar name={name} />
      <Column gap={0} grow>
        <Text bold>{name}</Text>
        <Text size="small" color="muted">
          {detail}
        </Text>
      </Column>
    </Row>
  );
}

/** The time that was booked or suggested, or else the times that were asked for. */
export function RequestTimes({ request }: { request: ShowingRequest }): ReactElement {
  const { timeZone } = request.listing;
  const span = request.showing ?? request.suggestion;
  const times = span
    ? [formatSpan(span, timeZone)]
    : request.slots.map((slot) => formatMoment(slot, timeZone));
  return (
    <Column gap={1}>
      {times.map((time) => (
        <IconLine key={time} icon={Clock} color="text" text={time} />
      ))}
    </Column>
  );
}

/** A request in the agent's inbox. */
export function RequestCard({ request }: { request: ShowingRequest }): ReactElement {
  const waitsForAgent = request.status === 'requested' && !request.suggestion;
  return (
    <Card onPress={() => router.push(`/showing-requests/${request.id}`)}>
      <Row>
        <PersonHeading name={request.buyerName} detail={request.listing.address} />
        <Icon of={ChevronRight} color="muted" />
      </Row>
      <Row wrap justify="space-between" align="flex-end">
        <RequestTimes request={request} />
        {!waitsForAgent && <RequestStatusBadge request={request} />}
      </Row>
    </Card>
  );
}
