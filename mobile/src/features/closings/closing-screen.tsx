import type { ReactElement } from 'react';
import { Tracker } from './tracker';
import { WithClosing } from './with-closing';

export function ClosingScreen({ title }: { title: string }): ReactElement {
  return (
    <WithClosing title={title}>
      {(closing, refresh) => <Tracker title={title} closing={closing} onRefresh={refresh} />}
    </WithClosing>
  );
}
