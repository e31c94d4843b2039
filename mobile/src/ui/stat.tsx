import type { ReactElement, ReactNode } from 'react';
import { Column } from './layout';
import { Text } from './text';

interface StatProps {
  label: string;
  value: string;
  detail?: string;
  size?: 'display' | 'title';
  children?: ReactNode;
}

/** One figure over its name. Those in a row share its width equally. */
export function Stat({ label, value, detail, size = 'title', children }: StatProps): ReactElement {
  return (
    <Column role="group" aria-label={label} gap={0} grow>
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
