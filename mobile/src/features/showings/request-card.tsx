import type { ShowingRequest } from '@open-house/contract/showings/showing-request';
import { displayStatusAt } from '@open-house/contract/showings/display-status';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { PersonHeading } from '@/ui/person-heading';
import { useNow } from '@/ui/use-now';
import { RequestStatusBadge } from './request-status-badge';
import { RequestTimes } from './request-times';

/** A request in the agent's inbox. */
export function RequestCard({ request }: { request: ShowingRequest }): ReactElement {
  const waitsForAgent = displayStatusAt(request, useNow()) === 'requested';
  return (
    <Card onPress={() => router.push(`/showing-requests/${request.id}`)}>
      <Row>
        <PersonHeading name={request.buyerName} detail={request.listing.address} />
        <Icon of={ChevronRight} color="muted" />
      </Row>
      <Row wrap justify="space-between" align="flex-end">
        <RequestTimes {...request} />
        {!waitsForAgent && <RequestStatusBadge request={request} />}
      </Row>
    </Card>
  );
}
