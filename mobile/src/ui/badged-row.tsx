import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';
import { space } from './theme';

interface BadgedRowProps {
  title: string;
  detail: string;
  badge: ReactElement;
  route: string;
}

/** A `RouteRow` with its badge under the words, which then keep a small phone's whole width. */
export function BadgedRow({ title, detail, badge, route }: BadgedRowProps): ReactElement {
  return (
    <Tappable role="link" onPress={() => router.push(route)}>
      <Row style={{ padding: space(4) }}>
        <Column gap={2} grow>
          <Column gap={0}>
            <Text bold>{title}</Text>
            <Text size="small" color="muted">
              {detail}
            </Text>
          </Column>
          {badge}
        </Column>
        <Icon of={ChevronRight} color="muted" />
      </Row>
    </Tappable>
  );
}
