import { adminApi, JOB_STATES, type JobQueue } from '@open-house/contract/admin/endpoints';
import { formatMoment } from '@open-house/contract/core/time';
import { countOf } from '@open-house/contract/core/words';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useWrite } from '@/api/writes';
import { Badge } from '@/ui/badge';
import { Button, IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { useConfirm } from '@/ui/confirm';
import { IconLine } from '@/ui/icon-line';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Empty, Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import type { Tone } from '@/ui/theme';
import { toast } from '@/ui/toast';

const TONES: Partial<Record<keyof JobQueue, Tone>> = { dead: 'danger', retrying: 'warning' };

function Remedies({ name, dead }: JobQueue): ReactElement {
  const retryJobs = useWrite(adminApi.retryJobs);
  const discardJobs = useWrite(adminApi.discardJobs);
  const confirm = useConfirm();

  async function retry(): Promise<void> {
    const { count } = await retryJobs({ name });
    toast.success(`${countOf(count, 'job')} will run again.`);
  }

  async function discard(): Promise<void> {
    const title = `Discard ${countOf(dead, 'dead job')}?`;
    const message = 'That work will never be done.';
    if (await confirm({ title, message, action: 'Discard for good' })) await discardJobs({ name });
  }

  return (
    <Row wrap gap={2}>
      {dead > 0 && <Button grow compact kind="secondary" label="Discard" onPress={discard} />}
      <Button grow compact label="Retry" onPress={retry} />
    </Row>
  );
}

function QueueCard({ queue }: { queue: JobQueue }): ReactElement {
  const { name, dead, retrying, waitingSince, lastError } = queue;
  return (
    <Card role="article" aria-label={name}>
      <Row wrap gap={2}>
        <Text bold selectable>
          {name}
        </Text>
        {JOB_STATES.filter((state) => queue[state] > 0).map((state) => (
          <Badge key={state} tone={TONES[state]} label={countOf(queue[state], state, state)} />
        ))}
      </Row>
      {waitingSince && (
        <IconLine icon={Clock} text={`Waiting since ${formatMoment(waitingSince)}`} />
      )}
      {lastError ? <Notice title="The last error" text={lastError} /> : null}
      {dead + retrying > 0 && <Remedies {...queue} />}
    </Card>
  );
}

export function JobsScreen(): ReactElement {
  const jobs = useRead(adminApi.jobs, {});
  const refresh = (): Promise<unknown> => jobs.refetch();
  return (
    <Screen
      title="Jobs"
      actions={<IconButton label="Refresh" icon={RefreshCw} onPress={refresh} />}
      onRefresh={refresh}
    >
      <Text color="muted">
        The server's background work. A job that fails is tried again, and is dead once it runs out
        of tries.
      </Text>
      <Loaded query={jobs}>
        {({ queues }) =>
          queues.length > 0 ? (
            queues.map((queue) => <QueueCard key={queue.name} queue={queue} />)
          ) : (
            <Empty icon={CircleCheck} title="All caught up" hint="No job is waiting or dead." />
          )
        }
      </Loaded>
    </Screen>
  );
}
