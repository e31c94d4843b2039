import { countOf } from '@open-house/contract/core/words';
import { LOG_DAYS, monitoringApi } from '@open-house/contract/monitoring/endpoints';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { Screen } from '@/ui/screen';
import { Empty, Loaded } from '@/ui/states';
import { Text } from '@/ui/text';

function Ranking({ screens }: { screens: { route: string; views: number }[] }): ReactElement {
  const [top] = screens;
  if (!top)
    return (
      <Empty icon={ChartBar} title="No views yet" hint="The app sends them about once a minute." />
    );
  return (
    <Card>
      {screens.map(({ route, views }) => (
        <Column key={route} gap={1}>
          <Row align="flex-start">
            <Text size="small" bold grow>
              {route}
            </Text>
            <Text size="small" color="muted">
              {countOf(views, 'view')}
            </Text>
          </Row>
          <ProgressBar label={`${route}, against the most viewed`} share={views / top.views} />
        </Column>
      ))}
    </Card>
  );
}

export function ScreenViewsScreen(): ReactElement {
  const views = useRead(monitoringApi.screenViews, {});
  return (
    <Screen title="Screen views" onRefresh={() => views.refetch()}>
      <Text color="muted">
        The last {LOG_DAYS} days. Views are counted by screen, never by person or by home.
      </Text>
      <Loaded query={views}>{(loaded) => <Ranking {...loaded} />}</Loaded>
    </Screen>
  );
}
