import { formatPhone } from '@open-house/contract/core/phone';
import { describeClients } from '@open-house/contract/reports/describe';
import type { BuyersAgent, ReportContent } from '@open-house/contract/reports/report';
import type { ReactElement } from 'react';
import { FromShowingAgents } from '@/features/showing-feedback/from-showing-agents';
import { OnlyInTotals } from '@/features/visits/only-in-totals';
import { Avatar } from '@/ui/avatar';
import { Card } from '@/ui/card';
import { FirstFew } from '@/ui/first-few';
import { Column, Row, Section } from '@/ui/layout';
import { useHasTwoPanes } from '@/ui/panes';
import { Text } from '@/ui/text';
import { AllFigures } from './all-figures';

function BuyersAgentRow({ agent }: { agent: BuyersAgent }): ReactElement {
  const { name, brokerage, phone } = agent;
  const inColumns = useHasTwoPanes();
  const Facts = inColumns ? Row : Column;
  return (
    <Row>
      <Avatar name={name} tone="neutral" />
      <Facts gap={inColumns ? 4 : 0} grow>
        <Text bold grow={inColumns}>
          {name}
        </Text>
        <Column gap={0} grow={inColumns}>
          {[brokerage, phone && formatPhone(phone)].filter(Boolean).map((line) => (
            <Text key={line} size="small" color="muted">
              {line}
            </Text>
          ))}
        </Column>
        <Text size="small" grow={inColumns}>
          {describeClients(agent)}
        </Text>
      </Facts>
    </Row>
  );
}

export function NoVisitors({ onlyInTotals }: ReportContent): ReactElement {
  return (
    <Text color="muted">{onlyInTotals ? 'Nobody else' : 'Nobody'} visited on these days.</Text>
  );
}

/** From a report's figures down to its list of visitors, in the preview and in the seller's copy. */
export function ReportBody({ report }: { report: ReportContent }): ReactElement {
  const { summary, listing, buyersAgents } = report;
  return (
    <>
      <AllFigures summary={summary} timeZone={listing.timeZone} />
      <FromShowingAgents items={report.showingFeedback} timeZone={listing.timeZone} />
      {buyersAgents.length > 0 && (
        <Card>
          <Text bold>Buyers' agents</Text>
          <FirstFew items={buyersAgents} count={4} noun="agent">
            {(buyersAgent) => <BuyersAgentRow agent={buyersAgent} />}
          </FirstFew>
        </Card>
      )}
      <Section title="Visitors and feedback" />
      <OnlyInTotals count={report.onlyInTotals} />
    </>
  );
}
