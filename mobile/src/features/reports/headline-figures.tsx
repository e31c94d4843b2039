import {
  describeCounts,
  describePreapproved,
  describeRatings,
} from '@open-house/contract/reports/describe';
import type { Figures } from '@open-house/contract/reports/figures';
import type { ReactElement } from 'react';
import { Divider, Row } from '@/ui/layout';
import { Stars } from '@/ui/stars';
import { Stat } from '@/ui/stat';

export function HeadlineFigures({ summary }: { summary: Figures }): ReactElement {
  return (
    <>
      <Row gap={0} align="flex-start">
        {describeCounts(summary).map((count) => (
          <Stat key={count.label} size="display" {...count} />
        ))}
      </Row>
      <Divider />
      <Row gap={0} align="flex-start">
        {describeRatings(summary).map(({ label, value, rating }) => (
          <Stat key={label} label={label} value={value}>
            {rating !== null && <Stars label={label} rating={rating} size={14} />}
          </Stat>
        ))}
        <Stat {...describePreapproved(summary)} />
      </Row>
    </>
  );
}
