import {
  Camera,
  GeoJSONSource,
  Layer,
  Map,
  Marker,
  ViewAnnotation,
} from '@maplibre/maplibre-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '@/ui/theme';
import { AREA, areaLayers, areaShape } from './area-layers';
import type { MapCanvasProps, MapMarker } from './map-props';

function drawMarker({ id, at, view, onPress, onDrop }: MapMarker): ReactElement {
  return onDrop ? (
    <ViewAnnotation
      key={id}
      lngLat={at}
      draggable
      onDragEnd={(event) => onDrop(event.nativeEvent.lngLat)}
    >
      {view}
    </ViewAnnotation>
  ) : (
    <Marker key={id} lngLat={at} onPress={onPress}>
      {view}
    </Marker>
  );
}

export function MapCanvas({
  styleUrl,
  frame,
  markers,
  area,
  onMove,
  onFail,
}: MapCanvasProps): ReactElement {
  const { action } = useColors();
  return (
    <Map
      mapStyle={styleUrl}
      logo={false}
      touchRotate={false}
      touchPitch={false}
      onRegionDidChange={({ nativeEvent }) =>
        onMove?.(nativeEvent.bounds, nativeEvent.userInteraction)
      }
      onDidFailLoadingMap={onFail}
      style={StyleSheet.absoluteFill}
    >
      <Camera initialViewState={{ bounds: frame }} bounds={frame} />
      <GeoJSONSource id={AREA} data={areaShape(area)}>
        {areaLayers(action).map((layer) => (
          <Layer key={layer.id} {...layer} />
        ))}
      </GeoJSONSource>
      {markers.map(drawMarker)}
    </Map>
  );
}
