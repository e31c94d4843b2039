import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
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
import type { ReactElement } from 'react';
import { useUser } from '@/api/session';
import { ActivityBell } from '@/features/notifications/activity-bell';
import { TabHeaderContext } from '@/ui/screen';
import { useColors, useIsWide } from '@/ui/theme';
import { TabBar, type Tab } from './tab-bar';
import { WhileFocused } from './while-focused';

const TAB_HEADER = { accessory: <ActivityBell /> };

function tabGroup(isForAgents: boolean, tabs: Tab[]): () => ReactElement {
  return function RoleTabs() {
    const { role } = useUser();
    const isWide = useIsWide();
    const { ground } = useColors();
    if (isForAgents !== (role === 'agent')) return <Redirect href="/" />;
    return (
      <TabHeaderContext value={TAB_HEADER}>
        <Tabs
          tabBar={(bar) => <TabBar {...bar} tabs={tabs} />}
          screenLayout={({ children }) => <WhileFocused>{children}</WhileFocused>}
          screenOptions={{
            headerShown: false,
            tabBarPosition: isWide ? 'left' : 'bottom',
            sceneStyle: { backgroundColor: ground },
          }}
        />
      </TabHeaderContext>
    );
  };
}

export const BuyerTabs = tabGroup(false, [
  { route: 'index', label: 'Search', icon: Search },
  { route: 'saved', label: 'Saved', icon: Heart },
  { route: 'scan', label: 'Check in', icon: ScanLine },
  { route: 'history', label: 'History', icon: Clock },
  { route: 'account', label: 'Account', icon: CircleUser },
]);

export const SellerTabs = tabGroup(false, [
  { route: 'index', label: 'Dashboard', icon: ChartColumn },
  { route: 'schedule', label: 'Schedule', icon: CalendarDays },
  { route: 'reports', label: 'Reports', icon: FileText },
  { route: 'account', label: 'Account', icon: CircleUser },
]);

export const AgentTabs = tabGroup(true, [
  { route: 'index', label: 'Today', icon: Sun },
  { route: 'listings', label: 'Listings', icon: House },
  { route: 'requests', label: 'Requests', icon: Inbox },
  { route: 'clients', label: 'Clients', icon: Users },
  { route: 'account', label: 'More', icon: LayoutGrid },
]);
