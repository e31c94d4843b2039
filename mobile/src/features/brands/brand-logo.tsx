import { light } from '@open-house/contract/core/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Photo } from '@/ui/photo';
import { space } from '@/ui/theme';

/** On white in the dark too, since that is what it was drawn for. */
export function BrandLogo({ logoId }: { logoId?: string | null }): ReactElement | null {
  if (!logoId) return null;
  return (
    <View style={styles.plate}>
      <Photo photoId={logoId} fit="contain" label="Logo" style={styles.logo} />
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { padding: space(1), borderRadius: space(2), backgroundColor: light.surface },
  logo: { width: space(26), height: space(10) },
});
