import type { ReactElement } from 'react';
import { Tracker, TRACKER_TITLE } from './lazy-tracker';
import { WithClosing } from './with-closing';

export function ClosingScreen(): ReactElement {
  return (
    <WithClosing title={TRACKER_TITLE}>
      {(closing, refresh) => (
        <Tracker title={TRACKER_TITLE} closing={closing} onRefresh={refresh} />
      )}
    </WithClosing>
  );
}
