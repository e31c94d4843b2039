import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Route } from '@/shell/route';
import { Card } from './card';
import { Icon, type IconType } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { space, useIsCramped } from './theme';

export type Tool = [icon: IconType, name: string, route: Route];

/** Two to a line, each opening a screen. */
export function ToolTiles({ tools }: { tools: Tool[] }): ReactElement {
  const flexBasis = useIsCramped() ? '100%' : '40%';
  return (
    <Row wrap gap={2} align="stretch">
      {tools.map(([icon, name, route]) => (
        <Card key={name} onPress={() => router.push(route)} style={[styles.tile, { flexBasis }]}>
          <Icon of={icon} color="action" />
          <Text size="small" bold>
            {name}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(2),
    minHeight: space(14),
    paddingVertical: space(2),
    paddingRight: space(1),
  },
});
