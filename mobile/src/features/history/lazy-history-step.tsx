import { lazy, Suspense, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';
import { space } from '@/ui/theme';

// With rows of no height, a list would take itself to be at its end and fetch page after page.
const PLACE = <View style={{ height: space(32) }} />;

const loading = import('./history-step');
const Loaded = lazy(async () => ({ default: (await loading).HistoryStep }));

/** Three routes share it, so Expo would otherwise load it with everyone's first screen. */
export function HistoryStep(props: ComponentProps<typeof Loaded>): ReactElement {
  return (
    <Suspense fallback={PLACE}>
      <Loaded {...props} />
    </Suspense>
  );
}
