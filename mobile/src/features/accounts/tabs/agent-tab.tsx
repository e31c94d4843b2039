import { SEATS } from '@open-house/contract/teams/team';
import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import FileChart from 'lucide-react-native/icons/file-chart-column';
import FileUp from 'lucide-react-native/icons/file-up';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Handshake from 'lucide-react-native/icons/handshake';
import IdCard from 'lucide-react-native/icons/id-card';
import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Link from 'lucide-react-native/icons/link';
import MailCheck from 'lucide-react-native/icons/mail-check';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useUser } from '@/api/session';
import { AgentStatusBadge } from '@/features/agents/agent-status-badge';
import { isOnlyAssistant } from '@/features/agents/standing';
import { DoorSettings } from '@/features/door/door-settings';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { RowGroup } from '@/ui/list-row';
import { RouteRow } from '@/ui/route-row';
import { Text } from '@/ui/text';
import { space, useIsDesk } from '@/ui/theme';
import { AccountTab } from './account-parts';

const TOOLS = [
  { route: '/contacts', icon: FolderOpen, title: 'Client folder' },
  { route: '/follow-up', icon: MailCheck, title: 'Follow-up' },
  { route: '/texting', icon: MessageSquareText, title: 'Texting' },
  { route: '/report-builder', icon: FileChart, title: 'Seller reports' },
  { route: '/offer-alert', icon: Megaphone, title: 'Offer alert' },
  { route: '/closings', icon: KeyRound, title: 'Closings' },
  { route: '/search', icon: Search, title: 'Find homes' },
  { route: '/showings', icon: CalendarClock, title: 'Your showings' },
  { route: '/offers', icon: Handshake, title: 'Your offers' },
  { route: '/ecard', icon: IdCard, title: 'eCard' },
  { route: '/import-listings', icon: FileUp, title: 'Import listings' },
] as const;

function TeamRow(): ReactElement {
  const { team } = useUser();
  return (
    <RouteRow
      route="/team"
      icon={Users}
      title={team?.name ?? 'Start a team'}
      detail={team && SEATS[team.seat]}
    />
  );
}

function AssistantTools(): ReactElement {
  const { agentProfile } = useUser();
  return (
    <RowGroup>
      <TeamRow />
      <RouteRow route="/closings" icon={KeyRound} title="Closings" />
      <RouteRow route="/search" icon={Search} title="Find homes" />
      <RouteRow
        route={agentProfile ? '/verification' : '/settings/license'}
        icon={BadgeCheck}
        title={agentProfile ? 'Verification' : 'Add a license'}
      />
    </RowGroup>
  );
}

function AgentTools(): ReactElement {
  const { agentProfile } = useUser();
  const tile = {
    flexGrow: 1,
    flexBasis: useIsDesk() ? '20%' : '40%',
    gap: space(2),
    paddingRight: space(2),
  } as const;
  return (
    <>
      <Row wrap align="stretch">
        {TOOLS.map(({ route, icon, title }) => (
          <Card key={route} onPress={() => router.push(route)} style={tile}>
            <Icon of={icon} size={24} color="action" />
            <Text bold>{title}</Text>
          </Card>
        ))}
      </Row>
      <DoorSettings />
      <RowGroup>
        <RouteRow
          route="/safety"
          icon={LifeBuoy}
          title="Safety"
          detail="Emergency contacts, timer"
        />
        <RouteRow route="/private-links" icon={Link} title="Private links" />
        <RouteRow
          route="/verification"
          icon={BadgeCheck}
          title="Verification"
          trailing={agentProfile && <AgentStatusBadge status={agentProfile.status} />}
        />
      </RowGroup>
      <RowGroup>
        <RouteRow route="/month" icon={CalendarRange} title="Month in review" />
        <TeamRow />
      </RowGroup>
    </>
  );
}

export function AgentAccountScreen(): ReactElement {
  return (
    <AccountTab title="More">
      {isOnlyAssistant(useUser()) ? <AssistantTools /> : <AgentTools />}
    </AccountTab>
  );
}
