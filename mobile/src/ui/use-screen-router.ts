import { router, useNavigation, type Href } from 'expo-router';

interface ScreenRouter {
  /** Goes to the start if there is nothing to go back to. */
  goBack: () => void;
  push: (href: Href) => void;
  replace: (href: Href) => void;
  dismissTo: (href: Href) => void;
}

/**
 * For a move that follows a wait, such as a save. On a weak signal people leave before the reply,
 * and the move would then close or cover whatever they had opened since, so it is dropped.
 */
export function useScreenRouter(): ScreenRouter {
  const navigation = useNavigation();
  function whileOpen<Args extends unknown[]>(move: (...args: Args) => void) {
    return (...args: Args): void => {
      if (navigation.isFocused()) move(...args);
    };
  }
  return {
    goBack: whileOpen(() => (router.canGoBack() ? router.back() : router.replace('/'))),
    push: whileOpen((href: Href) => router.push(href)),
    replace: whileOpen((href: Href) => router.replace(href)),
    dismissTo: whileOpen((href: Href) => router.dismissTo(href)),
  };
}
