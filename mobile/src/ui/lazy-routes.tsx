import type { ComponentType, ReactElement } from 'react';
import { lazyScreen } from './lazy-screen';

type ScreenName<Script> = keyof Script & `${string}Screen`;

/** For screens that share large parts, and so load as one script. Gives a maker of their routes. */
export function lazyRoutes<
  Script extends Record<ScreenName<Script>, ComponentType<{ title: string }>>,
>(screens: Promise<Script>): (name: ScreenName<Script>, title: string) => () => ReactElement {
  return (name, title) => {
    const Screen = lazyScreen<{ title: string }>(screens.then((loaded) => loaded[name]));
    return function Route() {
      return <Screen title={title} />;
    };
  };
}
