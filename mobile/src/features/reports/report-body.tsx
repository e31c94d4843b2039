import { formatPhone } from '@open-house/contract/core/phone';
import { describeClients } from '@open-house/contract/reports/describe';
import type { BuyersAgent, ReportContent } from '@open-house/contract/reports/report';
import type { ReactElement } from 'react';
import { Avatar } from '@/ui/avatar';
import { Card } from '@/ui/card';
import { FirstFew } from '@/ui/first-few';
import { Column, Row, Section } from '@/ui/layout';
import { Text } from '@/ui/text';
import { AllFigures } from './all-figures';

function AgentNote({ agent, note }: ReportContent): ReactElement {
  return (
    <Card>
      {agent && (
        <Row>
          <Avatar name={agent.name} photoId={agent.photoId} />
          <Column gap={0} grow>
            <Text bold>{agent.name}</Text>
            <Text size="small" color="muted">
              {agent.brokerage}
            </Text>
          </Column>
        </Row>
      )}
      {note ? <Text>{note}</Text> : null}
    </Card>
  );
}

function BuyersAgentRow({ agent }: { agent: BuyersAgent }): ReactElement {
  const { name, brokerage, phone } = agent;
  return (
    <Row>
      <Avatar name={name} tone="neutral" />
      <Column gap={0} grow>
        <Text bold>{name}</Text>
        {[brokerage, phone && formatPhone(phone)].filter(Boolean).map((line) => (
          <Text key={line} size="small" color="muted">
            {line}
          </Text>
        ))}
        <Text size="small">{describeClients(agent)}</Text>
      </Column>
    </Row>
  );
}

export function NoVisitors(): ReactElement {
  return <Text color="muted">Nobody visited on these days.</Text>;
}

/** A report down to its list of visitors. The preview and the seller's copy both draw this. */
export function ReportBody({ report }: { report: ReportContent }): ReactElement {
  const { agent, note, summary, listing, buyersAgents } = report;
  return (
    <>
      {agent || note ? <AgentNote {...report} /> : null}
      <AllFigures summary={summary} timeZone={listing.timeZone} />
      {buyersAgents.length > 0 && (
        <Card>
          <Text bold>Buyers' agents</Text>
          <FirstFew items={buyersAgents} count={4} noun="agent">
            {(buyersAgent) => <BuyersAgentRow agent={buyersAgent} />}
          </FirstFew>
        </Card>
      )}
      <Section title="Visitors and feedback" />
    </>
  );
}
