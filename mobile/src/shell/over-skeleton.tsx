import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { contentWidth, GUTTER } from '@/ui/screen';
import { Bones } from '@/ui/states';
import { space } from '@/ui/theme';

/**
 * A browser fetches each screen's script when it opens, and expo-router draws nothing meanwhile and
 * takes no fallback. So a skeleton lies underneath, for the screen to cover.
 */
export function OverSkeleton({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      {Platform.OS === 'web' && (
        <View style={[styles.underneath, contentWidth()]}>
          <Bones />
        </View>
      )}
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  underneath: {
    position: 'absolute',
    top: space(12),
    padding: GUTTER,
    maxHeight: '75%',
    overflow: 'hidden',
  },
});
