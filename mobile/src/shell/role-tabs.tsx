import type { User } from '@open-house/contract/accounts/user';
import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useUser } from '@/api/session';
import { WasThisYou } from '@/features/door/was-this-you';
import { InboxButton } from '@/features/messages/inbox-button';
import { ActivityBell } from '@/features/notifications/activity-bell';
import { EdgesTaken } from '@/ui/safe-area';
import { TabHeaderContext } from '@/ui/screen';
import { useColors, useIsWide } from '@/ui/theme';
import { OverSkeleton } from './over-skeleton';
import { TabBar } from './tab-bar';
import { phoneTabsFor } from './tabs';
import { WhileFocused } from './while-focused';

const WITH_BELL = { accessory: <ActivityBell /> };
const WITH_MESSAGES_TOO = {
  accessory: (
    <>
      <InboxButton />
      <ActivityBell />
    </>
  ),
};

function tabGroup(group: User['role']): () => ReactElement {
  return function RoleTabs() {
    const user = useUser();
    const hasSideBar = useIsWide();
    const { ground } = useColors();
    if ((group === 'agent') !== (user.role === 'agent')) return <Redirect href="/" />;
    const tabs = phoneTabsFor(user, group);
    const hasMessagesTab = hasSideBar || tabs.some(({ route }) => route === 'messages');
    return (
      <TabHeaderContext value={hasMessagesTab ? WITH_BELL : WITH_MESSAGES_TOO}>
        <Tabs
          tabBar={(bar) => !hasSideBar && <TabBar {...bar} tabs={tabs} />}
          screenLayout={({ children }) => (
            <WhileFocused>
              <EdgesTaken edges={hasSideBar ? [] : ['bottom']}>
                <OverSkeleton>{children}</OverSkeleton>
              </EdgesTaken>
            </WhileFocused>
          )}
          screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: ground } }}
        />
        <WasThisYou />
      </TabHeaderContext>
    );
  };
}

export const BuyerTabs = tabGroup('buyer');
export const SellerTabs = tabGroup('seller');
export const AgentTabs = tabGroup('agent');
