import { formatSpan } from '@open-house/contract/core/time';
import type { Span } from '@open-house/contract/events/span';
import type { ReactElement, ReactNode } from 'react';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import type { Tone } from '@/ui/theme';
import { DateTile } from './date-tile';

interface SpanHeadingProps {
  span: Span;
  timeZone: string;
  detail?: string;
  tone?: Tone;
  badge?: ReactNode;
}

/** Says when something is, at the top of its card. */
export function SpanHeading({
  span,
  timeZone,
  detail,
  tone,
  badge,
}: SpanHeadingProps): ReactElement {
  return (
    <Row>
      <DateTile instant={span.start} timeZone={timeZone} tone={tone} />
      <Column gap={1} grow>
        <Text bold>{formatSpan(span, timeZone)}</Text>
        <Row wrap gap={2}>
          {badge}
          {detail && (
            <Text size="small" color="muted">
              {detail}
            </Text>
          )}
        </Row>
      </Column>
    </Row>
  );
}
