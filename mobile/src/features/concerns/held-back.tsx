import {
  HELD_BACK_TITLE,
  rankTags,
  TAG_LABELS,
  type FeedbackTag,
} from '@open-house/contract/feedback/tags';
import type { Figures } from '@open-house/contract/reports/figures';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { BarRow, Chart } from '@/features/reports/chart-parts';
import { Text } from '@/ui/text';

interface HeldBackProps {
  summary: Figures;
  below?: (tag: FeedbackTag, count: number) => ReactNode;
}

export function HeldBack({ summary, below }: HeldBackProps): ReactElement {
  const { tags, feedbackCount } = summary;
  const ranked = rankTags(tags);
  return (
    <Chart title={HELD_BACK_TITLE}>
      {ranked.length === 0 && (
        <Text size="small" color="muted">
          No visitor has named anything.
        </Text>
      )}
      {ranked.map(({ tag, count }) => (
        <Fragment key={tag}>
          <BarRow label={TAG_LABELS[tag]} size={count} total={feedbackCount} />
          {below?.(tag, count)}
        </Fragment>
      ))}
    </Chart>
  );
}
