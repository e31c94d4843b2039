import { dotted } from '@open-house/contract/core/words';
import { readinessOf, SIGNALS, type Signal } from '@open-house/contract/event-console/readiness';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { Badge } from '@/ui/badge';

export const describeSignals = (signals: Signal[]): string =>
  dotted(...signals.map((signal) => SIGNALS[signal].label));

export function ReadinessBadge({ signals }: { signals: Signal[] }): ReactElement | null {
  const readiness = readinessOf(signals);
  return (
    readiness && (
      <Badge label={readiness} {...(readiness === 'Hot' && { tone: 'positive', icon: Flame })} />
    )
  );
}
