import { formatSpan } from '@open-house/contract/core/time';
import { dotted } from '@open-house/contract/core/words';
import { EVENT_TYPES } from '@open-house/contract/events/event';
import { priceSegments } from '@open-house/contract/reports/charts';
import { describePriceByReadiness, describeTurnout } from '@open-house/contract/reports/describe';
import type { Figures } from '@open-house/contract/reports/figures';
import type { ReactElement } from 'react';
import { HeldBack } from '@/features/concerns/held-back';
import { Card } from '@/ui/card';
import { FirstFew } from '@/ui/first-few';
import { Column, Divider } from '@/ui/layout';
import { Pane, Panes } from '@/ui/panes';
import { Text } from '@/ui/text';
import { AttendanceChart } from './attendance-chart';
import { BuyerProfiles } from './buyer-profiles';
import { StackedBar } from './chart-parts';
import { HeadlineFigures } from './headline-figures';
import { PriceSplit } from './price-split';

export function AllFigures({
  summary,
  timeZone,
}: {
  summary: Figures;
  timeZone: string;
}): ReactElement {
  const byReadiness = describePriceByReadiness(summary);
  return (
    <Panes>
      <Pane>
        <Card>
          <HeadlineFigures summary={summary} />
        </Card>
        <Card>
          <AttendanceChart summary={summary} timeZone={timeZone} />
          <FirstFew items={[...summary.attendance].reverse()} count={3} noun="event">
            {(event) => (
              <Column gap={0}>
                <Text size="small" bold>
                  {formatSpan(event, timeZone)}
                </Text>
                <Text size="small" color="muted">
                  {dotted(EVENT_TYPES[event.type], describeTurnout(event))}
                </Text>
              </Column>
            )}
          </FirstFew>
        </Card>
      </Pane>
      <Pane>
        <Card>
          <PriceSplit summary={summary} />
          {byReadiness.length > 0 && <Divider />}
          {byReadiness.map(({ sentence, counts }) => (
            <Column key={sentence} gap={1}>
              <Text size="small">{sentence}</Text>
              <StackedBar thin segments={priceSegments(counts)} />
            </Column>
          ))}
        </Card>
        {summary.feedbackCount > 0 && (
          <Card>
            <HeldBack summary={summary} />
          </Card>
        )}
        {summary.visits > 0 && <BuyerProfiles summary={summary} />}
      </Pane>
    </Panes>
  );
}
