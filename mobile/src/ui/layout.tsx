import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { Text } from './text';
import { space, useColors, useIsCramped } from './theme';

interface FlowProps extends ViewProps {
  /** In steps of the spacing scale. */
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  grow?: boolean;
}

export function Column({
  gap = 3,
  align,
  justify,
  grow,
  style,
  ...props
}: FlowProps): ReactElement {
  return (
    <View
      {...props}
      style={[
        { gap: space(gap), alignItems: align, justifyContent: justify },
        grow && { flex: 1 },
        style,
      ]}
    />
  );
}

export function Row({
  align = 'center',
  wrap,
  style,
  ...props
}: FlowProps & { wrap?: boolean }): ReactElement {
  return (
    <Column
      {...props}
      align={align}
      style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]}
    />
  );
}

/** Words at each end of a line. With large text, the second may take a line of its own. */
export function Spread({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row
      align="baseline"
      justify="space-between"
      gap={2}
      wrap={useIsCramped()}
      style={{ rowGap: 0 }}
    >
      {children}
    </Row>
  );
}

export function Divider(): ReactElement {
  return <View style={{ height: 1, backgroundColor: useColors().line }} />;
}

interface SectionProps {
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <Column style={{ marginTop: space(2) }}>
      <Row wrap justify="space-between" style={{ rowGap: 0 }}>
        <Text size="title" heading={2}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}
