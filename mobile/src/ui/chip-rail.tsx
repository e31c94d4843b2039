import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Row } from './layout';
import { GUTTER } from './screen';
import { space, useIsWide } from './theme';

/** One line of chips, which scrolls sideways to the screen's edges. A mouse cannot, so at a desk they wrap. */
export function ChipRail({ children }: { children: ReactNode }): ReactElement {
  if (useIsWide())
    return (
      <Row wrap gap={2}>
        {children}
      </Row>
    );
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
