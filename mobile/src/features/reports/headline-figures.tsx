import {
  describeCounts,
  describePreapproved,
  describeRatings,
} from '@open-house/contract/reports/describe';
import type { Figures } from '@open-house/contract/reports/figures';
import type { ReactElement } from 'react';
import { Divider } from '@/ui/layout';
import { Stars } from '@/ui/stars';
import { Stat, Stats } from '@/ui/stat';
import { OtherVisitors } from './other-visitors';

export function HeadlineFigures({ summary }: { summary: Figures }): ReactElement {
  return (
    <>
      <Stats>
        {describeCounts(summary).map((count) => (
          <Stat key={count.label} size="display" {...count} />
        ))}
      </Stats>
      <OtherVisitors summary={summary} />
      <Divider />
      <Stats>
        {describeRatings(summary).map(({ label, value, rating }) => (
          <Stat key={label} label={label} value={value}>
            {rating !== null && <Stars label={label} rating={rating} size={14} />}
          </Stat>
        ))}
        <Stat {...describePreapproved(summary)} />
      </Stats>
    </>
  );
}
