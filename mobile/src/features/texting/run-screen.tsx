import { formatPhone } from '@open-house/contract/core/phone';
import { dotted } from '@open-house/contract/core/words';
import { textingApi } from '@open-house/contract/texting/endpoints';
import { fillMessage, TEMPLATES } from '@open-house/contract/texting/message';
import { fillingsFor, isDue, type TextRun, type Turn } from '@open-house/contract/texting/run';
import { useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useWrite } from '@/api/writes';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { useConfirm } from '@/ui/confirm';
import { Column, Row } from '@/ui/layout';
import { LiveText } from '@/ui/live-text';
import { Pane, Panes } from '@/ui/panes';
import { ProgressBar } from '@/ui/progress-bar';
import { LoadedScreen, Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import { useScreenRouter } from '@/ui/use-screen-router';
import { LateHourWarning } from './late-hour-warning';
import { MessageBubble } from './message-bubble';
import { TurnButtons } from './turn-buttons';
import { TurnList } from './turn-list';

function tally(turns: Turn[]): string {
  const counts = (['opened', 'copied', 'skipped'] as const).map((wanted) => {
    const count = turns.filter(({ state }) => state === wanted).length;
    return count > 0 && `${count} ${wanted}`;
  });
  return dotted(...counts);
}

function Run({ run }: { run: TextRun }): ReactElement {
  const { id: runId, kind, listing, message, facts, turns } = run;
  const { goBack } = useScreenRouter();
  const confirm = useConfirm();
  const discard = useWrite(textingApi.discard);
  const [turn, ...later] = turns.filter(isDue);

  function end(): Promise<void> {
    goBack();
    return discard({ runId });
  }

  if (!turn) {
    return (
      <Screen title={TEMPLATES[kind]} footer={<Button label="Done" onPress={end} />}>
        <Empty
          icon={CircleCheck}
          title="That's everyone"
          hint={`${tally(turns)}\nYour messages app shows which went out.`.trim()}
        />
        <TurnList run={run} />
      </Screen>
    );
  }

  const place = turns.length - later.length;
  const body = fillMessage(message, fillingsFor(facts, turn));
  const question = {
    title: 'Discard the rest?',
    message: 'To finish later instead, just go back. Your place is kept.',
    action: 'Discard the rest',
  };
  return (
    <Screen
      title={TEMPLATES[kind]}
      wide
      actions={
        <Button
          kind="quiet"
          compact
          label="Discard"
          onPress={async () => (await confirm(question)) && end()}
        />
      }
      footer={<TurnButtons key={turn.id} runId={runId} turn={turn} body={body} />}
    >
      <Column gap={2}>
        <LiveText size="small" color="muted">
          {dotted(`Person ${place} of ${turns.length}`, listing.address)}
        </LiveText>
        <ProgressBar label="Progress" share={(place - 1) / turns.length} />
      </Column>
      <Panes>
        <Pane share={3} pinned>
          <LateHourWarning {...listing} />
          <Card>
            <Row>
              <Avatar name={turn.name} />
              <Column gap={0} grow>
                <Text size="title" heading={2}>
                  {turn.name}
                </Text>
                <Text selectable color="muted">
                  {formatPhone(turn.phone)}
                </Text>
              </Column>
            </Row>
            <MessageBubble>{body}</MessageBubble>
          </Card>
        </Pane>
        <Pane share={2}>
          <TurnList run={run} currentId={turn.id} />
        </Pane>
      </Panes>
    </Screen>
  );
}

export function RunScreen({ title }: { title: string }): ReactElement {
  const { runId } = useLocalSearchParams<{ runId: string }>();
  const query = useRead(textingApi.run, { runId });
  return (
    <VerifiedOnly title={title}>
      <LoadedScreen title={title} wide query={query}>
        {(run) => <Run run={run} />}
      </LoadedScreen>
    </VerifiedOnly>
  );
}
