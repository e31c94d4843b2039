import { lazy, Suspense, type ComponentType, type ReactElement } from 'react';
import type { SheetFrameProps } from './panel';

const load = async (): Promise<{ default: ComponentType<SheetFrameProps> }> => ({
  default: (await import('./browser-drawer')).BrowserDrawer,
});
const BrowserDrawer = lazy(load);

// Too large for the first screen. It is fetched at the first sign of use, while there may be a signal.
for (const use of ['pointerdown', 'focusin'])
  addEventListener(use, () => void load().catch(() => {}), { once: true, capture: true });

export function SheetFrame(sheet: SheetFrameProps): ReactElement {
  return (
    <Suspense>
      <BrowserDrawer {...sheet} />
    </Suspense>
  );
}
