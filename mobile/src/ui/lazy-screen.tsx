import { lazy, Suspense, type ComponentType } from 'react';
import { Screen } from './screen';
import { Skeleton } from './states';

/** For a large screen that two routes share, which Expo would load with everyone's first screen. */
export function lazyScreen<Props extends { title: string }>(
  loading: Promise<ComponentType<Props>>,
): ComponentType<Props> {
  const Loaded = lazy(async () => ({ default: await loading }));
  return function LazyScreen(props) {
    const waiting = (
      <Screen title={props.title}>
        <Skeleton />
      </Screen>
    );
    return (
      <Suspense fallback={waiting}>
        <Loaded {...props} />
      </Suspense>
    );
  };
}
