import type { ComponentType, ReactElement } from 'react';
import { lazyScreen } from './lazy-screen';

/** For screens that share large parts, and so load as one script. Gives a maker of their routes. */
export function lazyRoutes<Name extends string>(
  screens: Promise<Record<Name, ComponentType<{ title: string }>>>,
): (name: Name, title: string) => () => ReactElement {
  return (name, title) => {
    const Screen = lazyScreen<{ title: string }>(screens.then((loaded) => loaded[name]));
    return function Route() {
      return <Screen title={title} />;
    };
  };
}
