import type { BottomTabBarProps } from 'expo-router/js-tabs';
import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconType } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { radius, space, useColors, useIsWide } from '@/ui/theme';

export interface Tab {
  route: string;
  label: string;
  icon: IconType;
}

/** Along the bottom of a phone, and down the side from tablet width up. */
export function TabBar({
  tabs,
  state,
  navigation,
}: BottomTabBarProps & { tabs: Tab[] }): ReactElement {
  const { ground, line, actionSoft } = useColors();
  const isWide = useIsWide();
  const styles = isWide ? side : bottom;
  const highlight = { backgroundColor: actionSoft };
  return (
    <View role="navigation" style={[styles.bar, { backgroundColor: ground, borderColor: line }]}>
      {isWide && (
        <Row gap={2} style={side.brand}>
          <Icon of={DoorOpen} size={26} color="action" />
          <Text size="title" color="action">
            Open House
          </Text>
        </Row>
      )}
      <View role="tablist" style={styles.list}>
        {tabs.map(({ route, label, icon }) => {
          const isOpen = state.routes[state.index]?.name === route;
          const ink = isOpen ? 'action' : 'muted';
          return (
            <Tappable
              key={route}
              role="tab"
              aria-selected={isOpen}
              onPress={() => navigation.navigate(route)}
              style={[styles.tab, isWide && isOpen && highlight]}
            >
              <View style={!isWide && [bottom.glyph, isOpen && highlight]}>
                <Icon of={icon} size={22} color={ink} />
              </View>
              <Text
                size={isWide ? 'body' : 'caption'}
                bold={isOpen}
                color={ink}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {label}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const bottom = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  list: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space(2) },
  glyph: {
    paddingHorizontal: space(4),
    paddingVertical: space(1),
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
});

const side = StyleSheet.create({
  bar: { width: space(54), borderRightWidth: 1, padding: space(3) },
  brand: { padding: space(3), marginBottom: space(3) },
  list: { gap: space(1) },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(3),
    padding: space(3),
    borderRadius: radius.control,
  },
});
