import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Bug from 'lucide-react-native/icons/bug';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import MapIcon from 'lucide-react-native/icons/map';
import Users from 'lucide-react-native/icons/users';
import { agentsApi } from '@open-house/contract/agents/endpoints';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useAgentRegions } from '@/features/agents/use-agent-regions';
import { Badge } from '@/ui/badge';
import { RowGroup } from '@/ui/list-row';
import { RouteRow } from '@/ui/route-row';
import { Screen } from '@/ui/screen';
import { AdminOnly } from './admin-only';

function WaitingCount(): ReactElement | null {
  const queue = useRead(agentsApi.applications, {}).data;
  if (!queue?.items.length) return null;
  return <Badge tone="warning" label={`${queue.items.length}${queue.nextCursor ? '+' : ''}`} />;
}

export function AdminScreen(): ReactElement {
  const regions = useAgentRegions();
  return (
    <AdminOnly>
      <Screen title="Admin">
        <RowGroup>
          <RouteRow
            route="/admin/agents"
            icon={BadgeCheck}
            title="Verification queue"
            detail="Verify or reject agents"
            trailing={<WaitingCount />}
          />
          <RouteRow
            route="/admin/people"
            icon={Users}
            title="People"
            detail="Find someone and change their role"
          />
          <RouteRow
            route="/admin/regions"
            icon={MapIcon}
            title="Agent regions"
            detail={regions.join(', ')}
          />
        </RowGroup>
        <RowGroup>
          <RouteRow
            route="/admin/errors"
            icon={Bug}
            title="Error log"
            detail="Crashes and faults in the app"
          />
          <RouteRow
            route="/admin/screen-views"
            icon={ChartBar}
            title="Screen views"
            detail="What people open most"
          />
        </RowGroup>
      </Screen>
    </AdminOnly>
  );
}
