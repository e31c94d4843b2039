import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { Card } from './card';
import { Icon, type IconType } from './icon';
import { Column, Divider, Row } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';
import { space, useIsCramped } from './theme';
import type { Action } from './use-action';

interface ListRowProps {
  title: string;
  detail?: string | null;
  /** Like `detail`, but cut to one line, since the row leads to the whole of it. */
  value?: string | null;
  icon?: IconType;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Goes under the words, which then keep a small phone's whole width. */
  badge?: ReactElement;
  onPress?: Action;
}

export function ListRow({
  title,
  detail,
  value,
  icon,
  leading,
  trailing,
  badge,
  onPress,
}: ListRowProps): ReactElement {
  const hasRoomBeside = !(useIsCramped() && onPress);
  const content = (
    <Row style={{ minHeight: space(14), paddingHorizontal: space(4), paddingVertical: space(3) }}>
      {icon ? <Icon of={icon} color="action" /> : leading}
      <Column gap={0} grow>
        <Text bold>{title}</Text>
        {detail ? (
          <Text size="small" color="muted">
            {detail}
          </Text>
        ) : null}
        {value ? (
          <Text size="small" color="muted" numberOfLines={1}>
            {value}
          </Text>
        ) : null}
        {badge && <Column style={{ marginTop: space(2) }}>{badge}</Column>}
        {!hasRoomBeside && trailing}
      </Column>
      {hasRoomBeside && trailing}
      {onPress && <Icon of={ChevronRight} color="muted" />}
    </Row>
  );
  return onPress ? (
    <Tappable role="link" tintsOnHover onPress={onPress}>
      {content}
    </Tappable>
  ) : (
    content
  );
}

/** Rows on one card, with a line between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card flush>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as ReactElement).key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
