import { formatMoment } from '@open-house/contract/core/time';
import { countOf, dotted } from '@open-house/contract/core/words';
import { REPORT_REASONS } from '@open-house/contract/moderation/abuse-report';
import { moderationApi, type ModerationCase } from '@open-house/contract/moderation/endpoints';
import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { SuspendButton } from '@/features/admin/suspend-button';
import { useKnownRoute } from '@/shell/use-known-route';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { IconLine } from '@/ui/icon-line';
import { Column, Divider, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';

function Author({ author }: Pick<ModerationCase, 'author'>): ReactElement {
  if (!author)
    return <IconLine icon={VenetianMask} text="Its author is anonymous, or has no account" />;
  return (
    <Row wrap gap={1} justify="space-between">
      <Text size="small">
        {dotted(`By ${author.displayName}`, author.isSuspended && 'Suspended')}
      </Text>
      <SuspendButton person={author} />
    </Row>
  );
}

function Decisions({ id: caseId, kind, status, route }: ModerationCase): ReactElement {
  const decide = useWrite(moderationApi.decide);
  const knownRoute = useKnownRoute();
  const screen = route && knownRoute(route);
  const settle = (decision: 'hidden' | 'dismissed', outcome: string) => async (): Promise<void> => {
    await decide({ caseId, status: decision });
    toast.success(`The ${kind} ${outcome}.`);
  };
  const plain = { grow: true, compact: true, kind: 'secondary' } as const;
  return (
    <>
      {screen ? <Button {...plain} label="View" onPress={() => router.push(screen)} /> : null}
      {status === 'open' && (
        <Button {...plain} label="Dismiss" onPress={settle('dismissed', 'stays up')} />
      )}
      {status === 'hidden' ? (
        <Button grow compact label="Restore" onPress={settle('dismissed', 'is back')} />
      ) : (
        <Button grow compact label="Hide" onPress={settle('hidden', 'is hidden')} />
      )}
    </>
  );
}

export function CaseCard({ reported }: { reported: ModerationCase }): ReactElement {
  const { kind, text, author, openedAt, reportCount, latestReports } = reported;
  return (
    <Card role="article" aria-label={`Reported ${kind}`}>
      <Row>
        <Column gap={0} grow>
          <Text bold>{`A ${kind}`}</Text>
          <Text size="small" color="muted">
            {formatMoment(openedAt)}
          </Text>
        </Column>
        <Badge tone="warning" label={countOf(reportCount, 'report')} />
      </Row>
      <Text selectable>{`“${text}”`}</Text>
      <Column gap={1}>
        {latestReports.map(({ id, reason, note }) => (
          <IconLine key={id} icon={Flag} text={dotted(REPORT_REASONS[reason], note)} />
        ))}
      </Column>
      <Divider />
      <Author author={author} />
      <Row wrap gap={2}>
        <Decisions {...reported} />
      </Row>
    </Card>
  );
}
