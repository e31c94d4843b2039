import type { User } from '@open-house/contract/accounts/user';
import { router, useGlobalSearchParams, useSegments } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUserIfAny } from '@/api/session';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { EdgesTaken, SafeArea } from '@/ui/safe-area';
import { Tappable } from '@/ui/tappable';
import { BAR_TEXT_GROWTH, Text } from '@/ui/text';
import { radius, space, useColors, useIsDesk, useIsWide } from '@/ui/theme';
import { Brand } from './brand';
import { SIGN_IN_ROUTES } from './gate';
import { isSetUp } from './landing';
import type { Route } from './route';
import { TABS, tabsFor } from './tabs';

interface Place {
  group: User['role'];
  route: string;
}

interface LastTab {
  /** The open tab, or the one that the screens above it were opened from. */
  lastTab: Place | undefined;
  isOnTop: boolean;
}

function useLastTab(): LastTab {
  const [group = '', route = 'index']: string[] = useSegments();
  const [lastTab, setLastTab] = useState<Place>();
  const isOnTop = group in TABS;
  if (isOnTop && (lastTab?.group !== group || lastTab.route !== route))
    setLastTab({ group: group as Place['group'], route });
  return { lastTab, isOnTop };
}

function SideBar({ user, lastTab, isOnTop }: LastTab & { user: User }): ReactElement {
  const { line, actionSoft } = useColors();
  const group = lastTab?.group ?? user.role;
  function open(route: string): void {
    const href = (route === 'index' ? `/${group}` : `/${group}/${route}`) as Route;
    if (isOnTop) router.navigate(href);
    else router.dismissTo(href);
  }

  return (
    <SafeArea edges={['top', 'bottom', 'left']} style={{ borderRightWidth: 1, borderColor: line }}>
      <View role="navigation" style={styles.bar}>
        <Brand style={styles.brand} />
        <Column role="tablist" gap={1}>
          {tabsFor(user, group).map(({ route, label, icon }) => {
            const isOpen = lastTab?.route === route;
            const ink = isOpen ? 'action' : 'muted';
            return (
              <Tappable
                key={route}
                role="tab"
                tintsOnHover
                aria-selected={isOpen}
                onPress={() => open(route)}
                style={[styles.tab, isOpen && { backgroundColor: actionSoft }]}
              >
                <Icon of={icon} size={22} color={ink} />
                <Text bold={isOpen} color={ink} maxFontSizeMultiplier={BAR_TEXT_GROWTH}>
                  {label}
                </Text>
              </Tappable>
            );
          })}
        </Column>
      </View>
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
  bar: { width: space(54), padding: space(3) },
  brand: { padding: space(3), marginBottom: space(3) },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(3),
    padding: space(3),
    borderRadius: radius.control,
  },
});
