import { priceLegend, priceSegments } from '@open-house/contract/reports/charts';
import { describeResponses } from '@open-house/contract/reports/describe';
import type { Summary } from '@open-house/contract/reports/figures';
import type { ReactElement } from 'react';
import { Chart, Legend, StackedBar } from './chart-parts';

export function PriceSplit({ summary }: { summary: Summary }): ReactElement {
  return (
    <Chart title="Price opinion" detail={describeResponses(summary)}>
      <StackedBar segments={priceSegments(summary.priceSplit)} />
      <Legend entries={priceLegend(summary.priceSplit)} />
    </Chart>
  );
}
