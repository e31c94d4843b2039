import type { ReactElement } from 'react';
import { Tracker } from './tracker';
import { RouteClosing } from './route-closing';

export function ClosingScreen({ title }: { title: string }): ReactElement {
  return (
    <RouteClosing title={title}>
      {(closing, refresh) => <Tracker title={title} closing={closing} onRefresh={refresh} />}
    </RouteClosing>
  );
}
