import { buyerBreakdowns } from '@open-house/contract/reports/charts';
import { describeBuyers, formatCount } from '@open-house/contract/reports/describe';
import type { Figures } from '@open-house/contract/reports/figures';
import { Fragment, type ReactElement } from 'react';
import { Card } from '@/ui/card';
import { Column, Divider, Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { Stat, Stats } from '@/ui/stat';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { Chart } from './chart-parts';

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
            {bars.map(({ label, size }) => (
              <Row key={label} gap={2}>
                <Text size="small" style={{ width: space(30) }}>
                  {label}
                </Text>
                <Column aria-hidden grow>
                  <ProgressBar label={label} share={total > 0 ? size / total : 0} />
                </Column>
                <Text size="small" bold style={{ minWidth: space(7), textAlign: 'right' }}>
                  {formatCount(total > 0 ? size : null)}
                </Text>
              </Row>
            ))}
          </Chart>
        </Fragment>
      ))}
    </Card>
  );
}
