import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { Route } from '@/shell/route';
import { IconButton } from './button';
import type { IconType } from './icon';
import { Text } from './text';
import { radius, space, useColors } from './theme';

const MOST_SHOWN = 99;

export const countUpTo = (count: number, most = MOST_SHOWN): string =>
  count > most ? `${most}+` : String(count);

export const withUnread = (label: string, count: number): string =>
  count > 0 ? `${label}, ${countUpTo(count)} unread` : label;

/** Only a picture: name what it stands on with `withUnread`. */
export function UnreadCount({
  count,
  most,
  style,
}: {
  count: number;
  most?: number;
  style?: ViewStyle;
}): ReactElement | null {
  const { action, ground } = useColors();
  if (count === 0) return null;
  return (
    <View
      aria-hidden
      style={[styles.count, { backgroundColor: action, borderColor: ground }, style]}
    >
      <Text size="caption" bold center color="onAction" allowFontScaling={false}>
        {countUpTo(count, most)}
      </Text>
    </View>
  );
}

interface UnreadButtonProps {
  label: string;
  icon: IconType;
  route: Route;
  count: number | undefined;
}

export function UnreadButton({ label, icon, route, count = 0 }: UnreadButtonProps): ReactElement {
  return (
    <View>
      <IconButton label={withUnread(label, count)} icon={icon} onPress={() => router.push(route)} />
      <UnreadCount count={count} style={styles.inCorner} />
    </View>
  );
}

const styles = StyleSheet.create({
  count: {
    minWidth: space(5),
    paddingHorizontal: space(1),
    borderRadius: radius.pill,
    borderWidth: 2,
    pointerEvents: 'none',
  },
  inCorner: { position: 'absolute', top: 0, right: 0 },
});
