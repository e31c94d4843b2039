import { dotted } from '@open-house/contract/core/words';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { toast as sonner, Toaster } from 'sonner-native';
import { announceOnIos } from './live-region';

type Show = typeof sonner.info;

const spoken =
  (show: Show): Show =>
  (message, options) => {
    announceOnIos(dotted(message, options?.description));
    return show(message, options);
  };

export const toast = Object.assign(spoken(sonner), {
  info: spoken(sonner.info),
  success: spoken(sonner.success),
  warning: spoken(sonner.warning),
  error: spoken(sonner.error),
  dismiss: sonner.dismiss,
});

export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  return (
    <GestureHandlerRootView>
      {children}
      <Toaster position="top-center" theme="system" />
    </GestureHandlerRootView>
  );
}
