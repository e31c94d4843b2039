import { createContext, useContext, type ReactElement, type ReactNode } from 'react';

/** The height of the bars that rise with the keyboard, which a focused field must clear too. */
export const PinnedHeightContext = createContext(0);

/** Tells its children of one more such bar below them. */
export function PinnedBelow({
  height,
  children,
}: {
  height: number;
  children: ReactNode;
}): ReactElement {
  const total = useContext(PinnedHeightContext) + height;
  return <PinnedHeightContext value={total}>{children}</PinnedHeightContext>;
}
