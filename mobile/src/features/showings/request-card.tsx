import { isMoving } from '@open-house/contract/showings/request-rules';
import { visitorOf, type ShowingRequest } from '@open-house/contract/showings/showing-request';
import { displayStatusAt } from '@open-house/contract/showings/display-status';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { PersonHeading } from '@/ui/person-heading';
import { useNow } from '@/ui/use-now';
import { RequestStatusBadge } from './request-status-badge';
import { RequestTimes } from './request-times';

export function RequestCard({ request }: { request: ShowingRequest }): ReactElement {
  const waitsForAgent = displayStatusAt(request, useNow()) === 'requested' && request.mayAnswer;
  const aside = request.sellersUntil ? 'With the sellers' : isMoving(request) && 'Move requested';
  return (
    <Card onPress={() => router.push(`/showing-requests/${request.id}`)}>
      <Row>
        <PersonHeading name={visitorOf(request)} detail={request.listing.address} />
        <Icon of={ChevronRight} color="muted" />
      </Row>
      <Row wrap justify="space-between" align="flex-end">
        <RequestTimes {...request} />
        {aside ? (
          <Badge tone="warning" label={aside} />
        ) : (
          !waitsForAgent && <RequestStatusBadge request={request} />
        )}
      </Row>
    </Card>
  );
}
