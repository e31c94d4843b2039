import { brandPalette } from '@open-house/contract/brands/palette';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { PaletteContext, useColors } from '@/ui/theme';

/** Draws what is inside it in a brand's color. */
export function Branded({
  color,
  children,
}: {
  color?: string | null;
  children: ReactNode;
}): ReactElement {
  const base = useColors();
  const palette = useMemo(() => brandPalette(base, color), [base, color]);
  return <PaletteContext value={palette}>{children}</PaletteContext>;
}
