import {
  REQUEST_STATUSES,
  type ShowingRequest,
} from '@open-house/contract/showings/showing-request';
import type { ReactElement } from 'react';
import { Badge } from '@/ui/badge';

const TONES = {
  requested: 'warning',
  confirmed: 'positive',
  declined: 'neutral',
  withdrawn: 'neutral',
} as const;

export function RequestStatusBadge({
  request: { status, suggestion },
}: {
  request: Pick<ShowingRequest, 'status' | 'suggestion'>;
}): ReactElement {
  return (
    <Badge
      tone={TONES[status]}
      label={suggestion ? 'New time suggested' : REQUEST_STATUSES[status]}
    />
  );
}
