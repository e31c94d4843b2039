import {
  standingAt,
  STANDINGS,
  type RequestState,
  type Standing,
} from '@open-house/contract/showings/standing';
import type { ReactElement } from 'react';
import { Badge } from '@/ui/badge';
import type { Tone } from '@/ui/theme';
import { useNow } from '@/ui/use-now';

const TONES: Record<Standing, Tone> = {
  requested: 'warning',
  suggested: 'warning',
  confirmed: 'positive',
  lapsed: 'neutral',
  declined: 'neutral',
  withdrawn: 'neutral',
};

export function RequestStatusBadge({ request }: { request: RequestState }): ReactElement {
  const standing = standingAt(request, useNow());
  return <Badge tone={TONES[standing]} label={STANDINGS[standing]} />;
}
