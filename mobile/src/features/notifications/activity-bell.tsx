import {
  MOST_UNREAD_COUNTED,
  notificationsApi,
} from '@open-house/contract/notifications/endpoints';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRead } from '@/api/queries';
import { IconButton } from '@/ui/button';
import { Text } from '@/ui/text';
import { radius, space, useColors } from '@/ui/theme';

export function ActivityBell(): ReactElement {
  const { action, ground } = useColors();
  const count = useRead(notificationsApi.unread, {}).data?.count ?? 0;
  const shown = count < MOST_UNREAD_COUNTED ? String(count) : `${MOST_UNREAD_COUNTED - 1}+`;
  return (
    <View>
      <IconButton
        label={count > 0 ? `Activity, ${shown} unread` : 'Activity'}
        icon={Bell}
        onPress={() => router.push('/activity')}
      />
      {count > 0 && (
        <View aria-hidden style={[styles.badge, { backgroundColor: action, borderColor: ground }]}>
          <Text size="caption" bold center color="onAction" allowFontScaling={false}>
            {shown}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: space(5),
    paddingHorizontal: space(1),
    borderRadius: radius.pill,
    borderWidth: 2,
    pointerEvents: 'none',
  },
});
