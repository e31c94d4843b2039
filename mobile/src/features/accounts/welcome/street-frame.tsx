import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Brand } from '@/shell/brand';
import { radius, space, useColors, useIsWide } from '@/ui/theme';
import { StreetPicture } from './street-picture';

/** The picture, with the app's name in the corner of its parent. */
export function Street({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  return (
    <>
      <View aria-hidden style={style}>
        <StreetPicture />
      </View>
      <Brand style={styles.brand} />
    </>
  );
}

/** From tablet width up, sets a screen beside the street. */
export function StreetFrame({ children }: { children: ReactNode }): ReactElement {
  const { ground } = useColors();
  const isWide = useIsWide();
  return (
    <View style={[{ flex: 1, backgroundColor: ground }, isWide && styles.page]}>
      {isWide && <Street style={styles.arch} />}
      <View style={isWide ? styles.column : { flex: 1 }}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { position: 'absolute', top: space(5), left: space(6) },
  page: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space(10),
    paddingHorizontal: space(6),
  },
  arch: {
    flex: 1,
    maxWidth: space(160),
    aspectRatio: 12 / 11,
    borderTopLeftRadius: radius.pill,
    borderTopRightRadius: radius.pill,
    overflow: 'hidden',
  },
  column: { width: space(105), maxHeight: '100%' },
});
