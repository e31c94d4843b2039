import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { GUTTER } from './screen';
import { space } from './theme';

/** One line of chips, which scrolls sideways to the screen's edges. */
export function ChipRail({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -GUTTER, flexGrow: 0 }}
      contentContainerStyle={{ gap: space(2), paddingHorizontal: GUTTER }}
    >
      {children}
    </ScrollView>
  );
}
