import { countOf, formatNumber } from '@open-house/contract/core/words';
import { listingFeedApi, type FeedState } from '@open-house/contract/listing-feed/endpoints';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Rss from 'lucide-react-native/icons/rss';
import { useState, type ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useWrite } from '@/api/writes';
import { Button, IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { Row, Section } from '@/ui/layout';
import { ListRow, RowGroup } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Stat, Stats } from '@/ui/stat';
import { Empty, Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { GrantSheet } from './grant-sheet';
import { ResourceCard } from './resource-card';

function Feed({ state }: { state: FeedState }): ReactElement {
  const { host, homes, claimedHomes, homesAwaitingPhotos, resources, skipped } = state;
  const counts = { Homes: homes, Claimed: claimedHomes, 'Photos due': homesAwaitingPhotos };
  const sync = useWrite(listingFeedApi.sync);
  const [isGranting, setGranting] = useState(false);

  async function syncNow(): Promise<void> {
    await sync({});
    toast.success('A sync is on its way.');
  }

  return (
    <>
      <Card>
        <Text bold selectable>
          {host}
        </Text>
        <Stats>
          {Object.entries(counts).map(([label, count]) => (
            <Stat key={label} label={label} value={formatNumber(count)} />
          ))}
        </Stats>
        <Row wrap gap={2}>
          <Button
            grow
            compact
            kind="secondary"
            label="Grant listings"
            onPress={() => setGranting(true)}
          />
          <Button grow compact label="Sync now" onPress={syncNow} />
        </Row>
      </Card>
      {resources.map((resource) => (
        <ResourceCard key={resource.resource} state={resource} />
      ))}
      {skipped.length > 0 && (
        <Section title="Left out">
          <RowGroup>
            {skipped.map(({ reason, count }) => (
              <ListRow key={reason} title={countOf(count, 'listing')} detail={reason} />
            ))}
          </RowGroup>
        </Section>
      )}
      {isGranting && <GrantSheet onClose={() => setGranting(false)} />}
    </>
  );
}

export function FeedScreen(): ReactElement {
  const query = useRead(listingFeedApi.state, {});
  const refresh = (): Promise<unknown> => query.refetch();
  return (
    <Screen
      title="Listing feed"
      actions={<IconButton label="Refresh" icon={RefreshCw} onPress={refresh} />}
      onRefresh={refresh}
    >
      <Loaded query={query}>
        {(state) =>
          state.host ? (
            <Feed state={state} />
          ) : (
            <Empty
              icon={Rss}
              tone="neutral"
              title="No feed is connected"
              hint="With a license from a listing service, set FEED_URL, FEED_TOKEN and FEED_KIND on the server."
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
