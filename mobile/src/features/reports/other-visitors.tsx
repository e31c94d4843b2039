import { describeOthers } from '@open-house/contract/reports/describe';
import type { Summary } from '@open-house/contract/reports/figures';
import type { ReactElement } from 'react';
import { Text } from '@/ui/text';

export function OtherVisitors({ summary }: { summary: Summary }): ReactElement | null {
  const others = describeOthers(summary);
  if (!others) return null;
  return (
    <Text size="caption" color="muted">
      {others}
    </Text>
  );
}
