import type { User } from '@open-house/contract/accounts/user';
import { router, useGlobalSearchParams, useSegments } from 'expo-router';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useUserIfAny } from '@/api/session';
import { Icon } from '@/ui/icon';
import { Column, Divider, Row } from '@/ui/layout';
import { EdgesTaken, SafeArea } from '@/ui/safe-area';
import { Tappable } from '@/ui/tappable';
import { BAR_TEXT_GROWTH, Text } from '@/ui/text';
import { radius, space, useColors, useIsDesk, useIsWide } from '@/ui/theme';
import { UnreadCount } from '@/ui/unread-button';
import { Brand } from './brand';
import { SIGN_IN_ROUTES } from './gate';
import { isSetUp } from './landing';
import type { Route } from './route';
import { sideTabsFor, TABS, type Tab } from './tabs';
import { useWaiting } from './use-waiting';

interface Destination {
  group: User['role'];
  route: string;
}

interface LastTab {
  /** The open tab, or the one that the screens above it were opened from. */
  lastTab: Destination | undefined;
  isOnTop: boolean;
}

function useLastTab(): LastTab {
  const [group = '', route = 'index']: string[] = useSegments();
  const [lastTab, setLastTab] = useState<Destination>();
  const isOnTop = group in TABS;
  if (isOnTop && (lastTab?.group !== group || lastTab.route !== route))
    setLastTab({ group: group as Destination['group'], route });
  return { lastTab, isOnTop };
}

function SideBar({ user, lastTab, isOnTop }: LastTab & { user: User }): ReactElement {
  const { line, actionSoft } = useColors();
  const group = lastTab?.group ?? user.role;
  const waitingOn = useWaiting();

  function open(route: string): void {
    const href = (route === 'index' ? `/${group}` : `/${group}/${route}`) as Route;
    if (isOnTop) router.navigate(href);
    else router.dismissTo(href);
  }

  function renderTab(tab: Tab): ReactElement {
    const { name, badge } = waitingOn(tab);
    const isOpen = lastTab?.route === tab.route;
    const ink = isOpen ? 'action' : 'muted';
    return (
      <Tappable
        key={tab.route}
        role="tab"
        tintsOnHover
        aria-label={name}
        aria-selected={isOpen}
        onPress={() => open(tab.route)}
        style={[styles.tab, isOpen && { backgroundColor: actionSoft }]}
      >
        <Icon of={tab.icon} size={22} color={ink} />
        <Text grow bold={isOpen} color={ink} maxFontSizeMultiplier={BAR_TEXT_GROWTH}>
          {tab.label}
        </Text>
        <UnreadCount {...badge} />
      </Tappable>
    );
  }

  return (
    <SafeArea edges={['top', 'bottom', 'left']} style={{ borderRightWidth: 1, borderColor: line }}>
      <ScrollView role="navigation" style={styles.bar} contentContainerStyle={styles.content}>
        <Brand style={styles.brand} />
        <Column role="tablist" gap={2}>
          {sideTabsFor(user, group).map((section, index) => (
            <Fragment key={index}>
              {index > 0 && <Divider />}
              <Column gap={1}>{section.map(renderTab)}</Column>
            </Fragment>
          ))}
        </Column>
      </ScrollView>
    </SafeArea>
  );
}

/** The tabs, from tablet width up. At a desk there is room to keep them beside every screen. */
export function WithSideBar({ children }: { children: ReactNode }): ReactElement {
  const user = useUserIfAny();
  const [isWide, isDesk] = [useIsWide(), useIsDesk()];
  const tab = useLastTab();
  const isSigningIn = SIGN_IN_ROUTES.includes(useSegments()[0]);
  const isInGallery = 'photo' in useGlobalSearchParams();
  const isShown =
    user && !isSigningIn && !isInGallery && (tab.isOnTop ? isWide : isDesk && isSetUp(user));
  return (
    <Row grow gap={0} align="stretch">
      {isShown && <SideBar user={user} {...tab} />}
      <EdgesTaken edges={isShown ? ['left'] : []}>{children}</EdgesTaken>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { width: space(54) },
  content: { padding: space(3) },
  brand: { padding: space(3), marginBottom: space(3) },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(3),
    padding: space(3),
    borderRadius: radius.control,
  },
});
