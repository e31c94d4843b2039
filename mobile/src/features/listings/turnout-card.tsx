import { describeCounts } from '@open-house/contract/reports/describe';
import { reportsApi } from '@open-house/contract/reports/endpoints';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { Column } from '@/ui/layout';
import { RowGroup } from '@/ui/list-row';
import { RouteRow } from '@/ui/route-row';
import { Stat, Stats } from '@/ui/stat';
import { space } from '@/ui/theme';

export function TurnoutCard({ listingId }: { listingId: string }): ReactElement {
  const summary = useRead(reportsApi.activity, { listingId }).data?.summary;
  return (
    <RowGroup>
      <Column style={{ padding: space(4), minHeight: space(20) }}>
        <Stats>
          {summary && describeCounts(summary).map((count) => <Stat key={count.label} {...count} />)}
        </Stats>
      </Column>
      <RouteRow
        icon={Users}
        title="Visitors and feedback"
        route={`/listings/${listingId}/activity`}
      />
    </RowGroup>
  );
}
