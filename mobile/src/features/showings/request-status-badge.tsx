import {
  displayStatusAt,
  DISPLAY_STATUSES,
  type RequestState,
  type DisplayStatus,
} from '@open-house/contract/showings/display-status';
import type { ReactElement } from 'react';
import { Badge } from '@/ui/badge';
import type { Tone } from '@/ui/theme';
import { useNow } from '@/ui/use-now';

const TONES: Record<DisplayStatus, Tone> = {
  requested: 'warning',
  suggested: 'warning',
  confirmed: 'positive',
  cancelled: 'neutral',
  expired: 'neutral',
  declined: 'neutral',
  withdrawn: 'neutral',
};

export function RequestStatusBadge({ request }: { request: RequestState }): ReactElement {
  const displayStatus = displayStatusAt(request, useNow());
  return <Badge tone={TONES[displayStatus]} label={DISPLAY_STATUSES[displayStatus]} />;
}
