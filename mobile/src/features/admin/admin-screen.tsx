import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Bug from 'lucide-react-native/icons/bug';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import Flag from 'lucide-react-native/icons/flag';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapIcon from 'lucide-react-native/icons/map';
import Rss from 'lucide-react-native/icons/rss';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Users from 'lucide-react-native/icons/users';
import { agentsApi } from '@open-house/contract/agents/endpoints';
import type { Page } from '@open-house/contract/core/reply';
import { moderationApi } from '@open-house/contract/moderation/endpoints';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useAgentRegions } from '@/features/agents/use-agent-regions';
import { Badge } from '@/ui/badge';
import { RowGroup } from '@/ui/list-row';
import { RouteRow } from '@/ui/route-row';
import { Screen } from '@/ui/screen';
import { AdminOnly } from './admin-only';

function WaitingCount({ queue }: { queue?: Page<unknown> }): ReactElement | null {
  if (!queue?.items.length) return null;
  return <Badge tone="warning" label={`${queue.items.length}${queue.nextCursor ? '+' : ''}`} />;
}

export function AdminScreen(): ReactElement {
  const regions = useAgentRegions();
  const applications = useRead(agentsApi.applications, {}).data;
  const cases = useRead(moderationApi.cases, {}).data;
  return (
    <AdminOnly>
      <Screen title="Admin">
        <RowGroup>
          <RouteRow
            route="/admin/agents"
            icon={BadgeCheck}
            title="Verification queue"
            detail="Verify or reject agents"
            trailing={<WaitingCount queue={applications} />}
          />
          <RouteRow
            route="/admin/moderation"
            icon={Flag}
            title="Reported content"
            detail="Hide it, or leave it up"
            trailing={<WaitingCount queue={cases} />}
          />
          <RouteRow
            route="/admin/people"
            icon={Users}
            title="People"
            detail="Change a role, or suspend an account"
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
            route="/admin/feed"
            icon={Rss}
            title="Listing feed"
            detail="Homes from the listing service"
          />
          <RouteRow
            route="/admin/jobs"
            icon={ListChecks}
            title="Jobs"
            detail="Waiting and failed work"
          />
          <RouteRow
            route="/admin/audit-log"
            icon={ScrollText}
            title="Audit log"
            detail="What admins have done"
          />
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
