import { distanceInWords, type Day } from '@open-house/contract/core/days';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { Badge } from '@/ui/badge';

export function DueBadge({ due, today }: { due: Day; today: Day }): ReactElement {
  if (due < today) return <Badge tone="danger" icon={CircleAlert} label="Overdue" />;
  return (
    <Badge
      tone={due === today ? 'warning' : 'neutral'}
      label={`Due ${distanceInWords(due, today)}`}
    />
  );
}
