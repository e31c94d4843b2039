import type { ReactElement, ReactNode } from 'react';
import { Column, Row } from './layout';
import { Text } from './text';
import { space } from './theme';
import { useEqualShare } from './use-equal-share';

interface StatProps {
  label: string;
  value: string;
  detail?: string;
  size?: 'display' | 'title';
  children?: ReactNode;
}

/** Figures side by side, which take a second line before a word would break. */
export function Stats({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row wrap gap={1} align="flex-start" style={{ rowGap: space(3) }}>
      {children}
    </Row>
  );
}

/** One figure over its name. */
export function Stat({ label, value, detail, size = 'title', children }: StatProps): ReactElement {
  return (
    <Column role="group" aria-label={label} gap={0} style={useEqualShare('min-content')}>
      <Text size={size}>{value}</Text>
      <Text size="small" color="muted">
        {label}
      </Text>
      {detail && (
        <Text size="caption" color="muted">
          {detail}
        </Text>
      )}
      {children}
    </Column>
  );
}
