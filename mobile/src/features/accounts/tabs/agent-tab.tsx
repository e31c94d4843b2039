import type { User } from '@open-house/contract/accounts/user';
import { SEATS } from '@open-house/contract/teams/team';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import FileChart from 'lucide-react-native/icons/file-chart-column';
import FolderOpen from 'lucide-react-native/icons/folder-open';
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
import { isOnlyAssistant } from '@/features/agents/agent-status';
import { AgentStatusBadge } from '@/features/agents/agent-status-badge';
import { DoorSettings } from '@/features/door/door-settings';
import { Section } from '@/ui/layout';
import { RowGroup } from '@/ui/list-row';
import { RouteRow } from '@/ui/route-row';
import { useIsWide } from '@/ui/theme';
import { ToolTiles, type Tool } from '@/ui/tool-tiles';
import { AccountTab } from './account-parts';

const IN_SIDE_BAR: Tool[] = [
  [FolderOpen, 'Client folder', '/contacts'],
  [KeyRound, 'Closings', '/closings'],
];

const TOOLS: Tool[] = [
  [FileChart, 'Seller reports', '/report-builder'],
  [Megaphone, 'Offer alert', '/offer-alert'],
  [MessageSquareText, 'Texting', '/texting'],
  [MailCheck, 'Follow-up', '/follow-up'],
  [IdCard, 'eCard', '/ecard'],
  [LifeBuoy, 'Safety', '/safety'],
];

function TeamRow({ team }: { team: NonNullable<User['team']> }): ReactElement {
  return <RouteRow route="/team" icon={Users} title={team.name} detail={SEATS[team.seat]} />;
}

function VerificationRow(): ReactElement {
  const { agentProfile } = useUser();
  return (
    <RouteRow
      route={agentProfile ? '/verification' : '/settings/license'}
      icon={BadgeCheck}
      title={agentProfile ? 'Verification' : 'Add a license'}
      trailing={agentProfile && <AgentStatusBadge status={agentProfile.status} />}
    />
  );
}

function AssistantTools(): ReactElement {
  const { team } = useUser();
  const hasSideBar = useIsWide();
  return (
    <RowGroup>
      {!hasSideBar && <RouteRow route="/closings" icon={KeyRound} title="Closings" />}
      <RouteRow route="/search" icon={Search} title="Find homes" />
      {team && <TeamRow team={team} />}
      <VerificationRow />
    </RowGroup>
  );
}

function AgentTools(): ReactElement {
  const user = useUser();
  const hasSideBar = useIsWide();
  return (
    <>
      <ToolTiles tools={hasSideBar ? TOOLS : [...IN_SIDE_BAR, ...TOOLS]} />
      <Section title="At the door">
        <DoorSettings />
      </Section>
      <Section title="Your business">
        <RowGroup>
          {user.team && <TeamRow team={user.team} />}
          <RouteRow route="/month" icon={CalendarRange} title="Month in review" />
          <RouteRow route="/private-links" icon={Link} title="Private links" />
          <VerificationRow />
        </RowGroup>
      </Section>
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
