import { Children, type ReactElement, type ReactNode } from 'react';
import { Column, Row } from '@/ui/layout';
import { useIsCramped } from '@/ui/theme';

/** Short fields that share a line equally, unless the text is large. */
export function SideBySide({ children }: { children: ReactNode }): ReactElement {
  if (useIsCramped()) return <Column>{children}</Column>;
  return (
    <Row align="flex-start">
      {Children.map(children, (field) => (
        <Column grow>{field}</Column>
      ))}
    </Row>
  );
}
