import type { User } from '@open-house/contract/accounts/user';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CircleUser from 'lucide-react-native/icons/circle-user-round';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import Inbox from 'lucide-react-native/icons/inbox';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Search from 'lucide-react-native/icons/search';
import Sun from 'lucide-react-native/icons/sun';
import Users from 'lucide-react-native/icons/users';
import { isOnlyAssistant } from '@/features/agents/standing';
import type { IconType } from '@/ui/icon';

export interface Tab {
  route: string;
  label: string;
  icon: IconType;
}

export const TABS: Record<User['role'], Tab[]> = {
  buyer: [
    { route: 'index', label: 'Search', icon: Search },
    { route: 'saved', label: 'Saved', icon: Heart },
    { route: 'scan', label: 'Check in', icon: ScanLine },
    { route: 'history', label: 'History', icon: Clock },
    { route: 'account', label: 'Account', icon: CircleUser },
  ],
  seller: [
    { route: 'index', label: 'Dashboard', icon: ChartColumn },
    { route: 'schedule', label: 'Schedule', icon: CalendarDays },
    { route: 'reports', label: 'Reports', icon: FileText },
    { route: 'account', label: 'Account', icon: CircleUser },
  ],
  agent: [
    { route: 'index', label: 'Today', icon: Sun },
    { route: 'listings', label: 'Listings', icon: House },
    { route: 'requests', label: 'Requests', icon: Inbox },
    { route: 'clients', label: 'Clients', icon: Users },
    { route: 'account', label: 'More', icon: LayoutGrid },
  ],
};

export const tabsFor = (user: User, group: User['role']): Tab[] =>
  TABS[group].filter(({ route }) => route !== 'clients' || !isOnlyAssistant(user));
