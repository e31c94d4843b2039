import { buyerBreakdowns } from '@open-house/contract/reports/charts';
import { describeBuyers } from '@open-house/contract/reports/describe';
import type { Figures } from '@open-house/contract/reports/figures';
import { Fragment, type ReactElement } from 'react';
import { Card } from '@/ui/card';
import { Divider } from '@/ui/layout';
import { Stat, Stats } from '@/ui/stat';
import { BarRow, Chart } from './chart-parts';

export function BuyerProfiles({ summary }: { summary: Figures }): ReactElement {
  const facts = describeBuyers(summary);
  return (
    <Card>
      <Chart title="Buyer profiles">
        {[facts.slice(0, 2), facts.slice(2)].map((pair, line) => (
          <Stats key={line}>
            {pair.map((fact) => (
              <Stat key={fact.label} {...fact} />
            ))}
          </Stats>
        ))}
      </Chart>
      {buyerBreakdowns(summary).map(({ title, total, bars }) => (
        <Fragment key={title}>
          <Divider />
          <Chart title={title}>
            {bars.map((bar) => (
              <BarRow key={bar.label} {...bar} total={total} />
            ))}
          </Chart>
        </Fragment>
      ))}
    </Card>
  );
}
