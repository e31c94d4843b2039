import type { ReactElement, ReactNode } from 'react';
import { Toaster } from 'sonner';
import { MIN_TARGET, radius, space, typeSizes, useColors, useIsDark, WEB_BODY_FONT } from './theme';

export { toast } from 'sonner';

const BELOW_HEADER = { top: space(16) };
const FONT = `${typeSizes.small.fontSize}px ${WEB_BODY_FONT}`;
const ACTION = {
  height: MIN_TARGET,
  paddingInline: space(3),
  borderRadius: radius.control,
  font: `600 ${FONT}`,
};

export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  const { text, ground } = useColors();
  // A toast stands out by taking the other theme.
  const theme = useIsDark() ? 'light' : 'dark';
  const style = {
    background: text,
    color: ground,
    border: 0,
    borderRadius: radius.control,
    font: FONT,
  };
  return (
    <>
      {children}
      <Toaster
        theme={theme}
        position="top-center"
        offset={BELOW_HEADER}
        mobileOffset={BELOW_HEADER}
        toastOptions={{ style, actionButtonStyle: ACTION }}
      />
    </>
  );
}
