import { formatMoment } from '@open-house/contract/core/time';
import { countOf } from '@open-house/contract/core/words';
import {
  FEED_RESOURCES,
  listingFeedApi,
  type ResourceState,
} from '@open-house/contract/listing-feed/endpoints';
import Clock from 'lucide-react-native/icons/clock';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { useConfirm } from '@/ui/confirm';
import { IconLine } from '@/ui/icon-line';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

function HeldRemovals({ count }: { count: number }): ReactElement {
  const sync = useWrite(listingFeedApi.sync);
  const confirm = useConfirm();

  async function allow(): Promise<void> {
    const title = `Remove ${countOf(count, 'record')}?`;
    const message =
      'Homes that are still missing are withdrawn, and their open houses are cancelled.';
    if (await confirm({ title, message, action: 'Remove them' }))
      await sync({ allowsRemovals: true });
  }

  return (
    <Notice
      tone="warning"
      title={`${countOf(count, 'record')} went missing`}
      text="That is too many to remove unasked. Check with the listing service."
      action={<Button compact label="Allow removal" onPress={allow} />}
    />
  );
}

function SyncStatus({ lastError, pausedUntil, isWorking }: ResourceState): ReactElement {
  if (lastError) return <Badge tone="danger" label="Failing" />;
  if (pausedUntil) return <Badge tone="warning" label="Paused" />;
  return isWorking ? <Badge label="Syncing" /> : <Badge tone="positive" label="Up to date" />;
}

export function ResourceCard({ state }: { state: ResourceState }): ReactElement {
  const { resource, syncedAt, sweptAt, lastError, pausedUntil, heldRemovals } = state;
  const nextTry = pausedUntil
    ? `The next try is ${formatMoment(pausedUntil)}.`
    : 'It is being tried again.';
  return (
    <Card role="article" aria-label={FEED_RESOURCES[resource]}>
      <Row wrap justify="space-between">
        <Text bold>{FEED_RESOURCES[resource]}</Text>
        <SyncStatus {...state} />
      </Row>
      {syncedAt ? <IconLine icon={Clock} text={`Synced ${formatMoment(syncedAt)}`} /> : null}
      {sweptAt ? (
        <IconLine icon={ListChecks} text={`All checked ${formatMoment(sweptAt)}`} />
      ) : null}
      {lastError ? <Notice title={lastError} text={nextTry} /> : null}
      {heldRemovals > 0 && <HeldRemovals count={heldRemovals} />}
    </Card>
  );
}
