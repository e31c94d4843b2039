import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Toaster } from 'sonner-native';

export { toast } from 'sonner-native';

export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  return (
    <GestureHandlerRootView>
      {children}
      <Toaster position="top-center" theme="system" />
    </GestureHandlerRootView>
  );
}
