import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { SafeArea } from '@/ui/safe-area';
import { Tappable } from '@/ui/tappable';
import { BAR_TEXT_GROWTH, Text } from '@/ui/text';
import { radius, space, useColors } from '@/ui/theme';
import { UnreadCount } from '@/ui/unread-button';
import type { Tab } from './tabs';
import { useWaiting } from './use-waiting';

/** Along the bottom of a phone. */
export function TabBar({
  tabs,
  state,
  navigation,
}: BottomTabBarProps & { tabs: Tab[] }): ReactElement {
  const { ground, line, actionSoft } = useColors();
  const waitingOn = useWaiting();
  return (
    <SafeArea
      edges={['left', 'right', 'bottom']}
      role="navigation"
      style={{ backgroundColor: ground, borderColor: line, borderTopWidth: 1 }}
    >
      <Row role="tablist" gap={0} style={{ paddingHorizontal: space(1) }}>
        {tabs.map((tab) => {
          const { route, label, icon } = tab;
          const { name, badge } = waitingOn(tab);
          const isOpen = state.routes[state.index]?.name === route;
          const ink = isOpen ? 'action' : 'muted';
          return (
            <Tappable
              key={route}
              role="tab"
              aria-label={name}
              aria-selected={isOpen}
              onPress={() => navigation.navigate(route)}
              style={styles.tab}
            >
              <View style={[styles.glyph, isOpen && { backgroundColor: actionSoft }]}>
                <Icon of={icon} size={22} color={ink} />
              </View>
              <UnreadCount {...badge} style={styles.count} />
              <Text
                size="caption"
                bold={isOpen}
                color={ink}
                numberOfLines={1}
                maxFontSizeMultiplier={BAR_TEXT_GROWTH}
              >
                {label}
              </Text>
            </Tappable>
          );
        })}
      </Row>
    </SafeArea>
  );
}

const styles = StyleSheet.create({
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, paddingVertical: space(2) },
  count: { position: 'absolute', top: space(1), left: '55%' },
  glyph: {
    paddingHorizontal: space(4),
    paddingVertical: space(1),
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
});
