import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, type RefObject } from 'react';
import { Platform } from 'react-native';
import { useConfirm } from '../confirm';
import { useScreenRouter } from '../use-screen-router';

/** The navigator is not asked about a browser's own Back, reload and close. Gives the function that stops it. */
function guardBrowser(onBack: () => void): () => void {
  const listening = new AbortController();
  const { signal } = listening;
  window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
  window.navigation?.addEventListener(
    'navigate',
    (event) => {
      const isBack =
        event.navigationType === 'traverse' &&
        event.destination.index < (window.navigation.currentEntry?.index ?? 0);
      if (!isBack || !event.userInitiated || !event.cancelable) return;
      event.preventDefault();
      onBack();
    },
    { signal },
  );
  return () => listening.abort();
}

/** Asks before a screen with unsaved changes is left. */
export function useLeaveGuard(hasChanges: boolean, isSaving: RefObject<boolean>): void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isFocused = useIsFocused();
  const goBack = useEffectEvent(useScreenRouter().goBack);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isSaving.current) return navigation.dispatch(action);
    void confirm({
      title: 'Discard your changes?',
      message: "What you entered here hasn't been saved.",
      action: 'Discard',
    }).then((isConfirmed) => isConfirmed && navigation.dispatch(action));
  });

  useEffect(
    () =>
      Platform.OS === 'web' && hasChanges && isFocused ? guardBrowser(() => goBack()) : undefined,
    [hasChanges, isFocused],
  );
}
