import type { User } from '@open-house/contract/accounts/user';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CircleUser from 'lucide-react-native/icons/circle-user-round';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import Inbox from 'lucide-react-native/icons/inbox';
import KeyRound from 'lucide-react-native/icons/key-round';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Search from 'lucide-react-native/icons/search';
import Sun from 'lucide-react-native/icons/sun';
import Users from 'lucide-react-native/icons/users';
import { isOnlyAssistant } from '@/features/agents/agent-status';
import type { IconType } from '@/ui/icon';

export interface Tab {
  route: string;
  label: string;
  icon: IconType;
  /** A phone has room for five, and reaches this one from another tab. */
  isSideOnly?: boolean;
}

const CALENDAR = { route: 'calendar', label: 'Calendar', icon: CalendarDays };
const MESSAGES = { route: 'messages', label: 'Messages', icon: MessageCircle };
const ACCOUNT = { route: 'account', label: 'Account', icon: CircleUser };
const TODAY = { route: 'index', label: 'Today', icon: Sun };
const REQUESTS = { route: 'requests', label: 'Requests', icon: Inbox };
const LISTINGS = { route: 'listings', label: 'Listings', icon: House };
const CLOSINGS = { route: 'closings', label: 'Closings', icon: KeyRound };
const MORE = { route: 'account', label: 'More', icon: LayoutGrid };

const sideOnly = (tab: Tab): Tab => ({ ...tab, isSideOnly: true });

/** In the sections that the side bar draws a line between. */
export const TABS: Record<User['role'], Tab[][]> = {
  buyer: [
    [
      { route: 'index', label: 'Search', icon: Search },
      { route: 'saved', label: 'Saved', icon: Heart },
      { route: 'scan', label: 'Check in', icon: ScanLine },
      { route: 'history', label: 'History', icon: Clock },
    ],
    [sideOnly(CALENDAR), sideOnly(MESSAGES)],
    [ACCOUNT],
  ],
  seller: [
    [
      { route: 'index', label: 'Dashboard', icon: ChartColumn },
      { route: 'schedule', label: 'Schedule', icon: CalendarDays },
      { route: 'reports', label: 'Reports', icon: FileText },
      MESSAGES,
    ],
    [ACCOUNT],
  ],
  agent: [
    [TODAY, sideOnly(CALENDAR), REQUESTS, sideOnly(MESSAGES)],
    [LISTINGS, sideOnly(CLOSINGS)],
    [
      { route: 'clients', label: 'Clients', icon: Users },
      sideOnly({ route: 'contacts', label: 'Client folder', icon: FolderOpen }),
    ],
    [MORE],
  ],
};

const ASSISTANT_TABS: Tab[][] = [
  [TODAY, CALENDAR, REQUESTS],
  [LISTINGS, sideOnly(CLOSINGS)],
  [MORE],
];

export const sideTabsFor = (user: User, group: User['role']): Tab[][] =>
  isOnlyAssistant(user) ? ASSISTANT_TABS : TABS[group];

export const phoneTabsFor = (user: User, group: User['role']): Tab[] =>
  sideTabsFor(user, group)
    .flat()
    .filter(({ isSideOnly }) => !isSideOnly);
