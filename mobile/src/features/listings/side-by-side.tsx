import { Children, type ReactElement, type ReactNode } from 'react';
import { Column, Row } from '@/ui/layout';

/** Short fields that share a line equally. */
export function SideBySide({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row align="flex-start">
      {Children.map(children, (field) => (
        <Column grow>{field}</Column>
      ))}
    </Row>
  );
}
