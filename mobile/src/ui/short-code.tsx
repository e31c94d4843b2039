import type { ReactElement } from 'react';
import { Text } from './text';

/** A code that one person reads out and another types. */
export function ShortCode({ code, large }: { code: string; large?: boolean }): ReactElement {
  return (
    <Text
      selectable
      size={large ? 'display' : 'title'}
      center={large}
      style={{ letterSpacing: large ? 3 : 1.5 }}
    >
      {code}
    </Text>
  );
}
