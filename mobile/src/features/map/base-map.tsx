import { mapApi } from '@open-house/contract/map/endpoints';
import { lazy, Suspense, useEffect, type ComponentType, type ReactElement } from 'react';
import { ActivityIndicator, Platform, StyleSheet, TurboModuleRegistry, View } from 'react-native';
import { useRead } from '@/api/queries';
import { useColors, useIsDark } from '@/ui/theme';
import type { MapCanvasProps, MapProps } from './map-props';

/** Expo Go lacks MapLibre's native half, without which the package throws as it is imported. */
export const HAS_MAPS =
  Platform.OS === 'web' || TurboModuleRegistry.get('MLRNCameraModule') != null;

export const NO_MAP = "The map can't be shown right now.";

function NoMap({ onFail }: MapProps): null {
  useEffect(() => onFail(), [onFail]);
  return null;
}

const MapCanvas = lazy<ComponentType<MapCanvasProps>>(() =>
  import('./map-canvas').then(
    (loaded) => ({ default: loaded.MapCanvas }),
    () => ({ default: NoMap }),
  ),
);

/** Fills its parent. MapLibre is fetched when the first one is drawn. */
export function BaseMap(props: MapProps): ReactElement {
  const { sunken, action } = useColors();
  const { data: styles, isPending } = useRead(mapApi.styles, {});
  const look = useIsDark() ? 'dark' : 'light';
  const styleUrl = styles?.[look];
  const waiting = (
    <ActivityIndicator aria-label="Loading the map" color={action} style={{ flex: 1 }} />
  );
  if (!isPending && !styleUrl) return <NoMap {...props} />;
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: sunken }]}>
      <Suspense fallback={waiting}>
        {styleUrl ? <MapCanvas key={look} styleUrl={styleUrl} {...props} /> : waiting}
      </Suspense>
    </View>
  );
}
