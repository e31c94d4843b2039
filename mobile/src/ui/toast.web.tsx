import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { Toaster } from 'sonner';
import { radius, space, typeSizes, useColors } from './theme';

export { toast } from 'sonner';

const BELOW_HEADER = { top: space(16) };

export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  const { text, ground } = useColors();
  // A toast stands out by taking the other theme.
  const theme = useColorScheme() === 'dark' ? 'light' : 'dark';
  const style = {
    background: text,
    color: ground,
    border: 0,
    borderRadius: radius.control,
    fontSize: typeSizes.small.fontSize,
  };
  return (
    <>
      {children}
      <Toaster
        theme={theme}
        position="top-center"
        offset={BELOW_HEADER}
        mobileOffset={BELOW_HEADER}
        toastOptions={{ style }}
      />
    </>
  );
}
