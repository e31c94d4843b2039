import { EVENT_STATUSES, type EventStatus } from '@open-house/contract/events/event';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactElement } from 'react';
import { Badge } from '@/ui/badge';

const LOOKS = {
  live: { tone: 'positive', icon: Radio },
  ended: { tone: 'neutral' },
  cancelled: { tone: 'warning' },
} as const;

/** A scheduled event gets none: its date says as much. */
export function EventStatusBadge({ status }: { status: EventStatus }): ReactElement | null {
  return status === 'scheduled' ? null : (
    <Badge label={EVENT_STATUSES[status]} {...LOOKS[status]} />
  );
}
