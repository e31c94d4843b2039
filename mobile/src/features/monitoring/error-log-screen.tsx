import { formatMoment } from '@open-house/contract/core/time';
import { countOf } from '@open-house/contract/core/words';
import {
  LOG_DAYS,
  monitoringApi,
  PLATFORMS,
  type LoggedError,
} from '@open-house/contract/monitoring/endpoints';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { usePagedRead } from '@/api/queries';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Row } from '@/ui/layout';
import { ListScreen } from '@/ui/list-screen';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';

function ErrorCard({
  message,
  count,
  platform,
  route,
  lastSeenAt,
  frames,
}: LoggedError): ReactElement {
  const [showsStack, setShowsStack] = useState(false);
  return (
    <Card role="article">
      <Text bold selectable>
        {message}
      </Text>
      <Row wrap gap={2}>
        <Badge tone="danger" label={countOf(count, 'time')} />
        <Badge label={PLATFORMS[platform]} />
        <Badge label={route} />
      </Row>
      <Row>
        <Text size="small" color="muted" grow>
          Last seen {formatMoment(lastSeenAt)}
        </Text>
        {frames.length > 0 && (
          <Button
            kind="quiet"
            compact
            label={showsStack ? 'Hide stack' : 'Show stack'}
            onPress={() => setShowsStack(!showsStack)}
          />
        )}
      </Row>
      {showsStack && (
        <Text size="caption" color="muted" selectable>
          {frames.join('\n')}
        </Text>
      )}
    </Card>
  );
}

export function ErrorLogScreen(): ReactElement {
  return (
    <ListScreen
      title="Error log"
      query={usePagedRead(monitoringApi.errors, {})}
      renderItem={(error) => <ErrorCard {...error} />}
      empty={
        <Empty
          icon={CircleCheck}
          title="No errors"
          hint={`Nothing has gone wrong in the app in the last ${LOG_DAYS} days.`}
        />
      }
    />
  );
}
