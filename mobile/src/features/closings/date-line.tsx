import { dayInWords, type Day } from '@open-house/contract/core/days';
import type { ReactElement } from 'react';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';

export function DateLine({ label, day }: { label: string; day?: Day | null }): ReactElement {
  return (
    <Row accessible align="flex-start">
      <Text size="small" color="muted" grow>
        {label}
      </Text>
      <Text size="small" bold={Boolean(day)} color={day ? 'text' : 'muted'}>
        {day ? dayInWords(day) : 'Not recorded'}
      </Text>
    </Row>
  );
}
