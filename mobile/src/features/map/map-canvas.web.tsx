import { MAP_STYLESHEET_PATH, MAP_WORKER_PATH } from '@open-house/contract/core/links';
import type { Bounds } from '@open-house/contract/map/geometry';
import { getVersion, Map, Marker, setWorkerUrl, type GeoJSONSource } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { useColors } from '@/ui/theme';
import { AREA, areaLayers, areaShape } from './area-layers';
import type { MapCanvasProps, MapMarker } from './map-props';

/** MapLibre sets its credit on white, in the dark too. */
const CREDIT = '.maplibregl-map .maplibregl-ctrl.maplibregl-ctrl-attrib';

setWorkerUrl(`${MAP_WORKER_PATH}?${getVersion()}`);

function PlacedMarker({
  map,
  at: [lng, lat],
  view,
  onDrop,
}: MapMarker & { map: Map }): ReactElement {
  const [marker] = useState(
    () => new Marker({ element: document.createElement('div'), draggable: Boolean(onDrop) }),
  );
  const dropped = useEffectEvent(() => onDrop?.(marker.getLngLat().toArray()));
  useEffect(() => {
    marker.setLngLat([lng, lat]).addTo(map);
    const dragging = marker.on('dragend', () => dropped());
    return () => {
      dragging.unsubscribe();
      marker.remove();
    };
  }, [marker, map, lng, lat]);
  return createPortal(view, marker.getElement());
}

export function MapCanvas(props: MapCanvasProps): ReactElement {
  const { styleUrl, frame, markers, area, isInPage, onMove, onFail } = props;
  const { action, surface, text } = useColors();
  const creditStyles = `${CREDIT},${CREDIT} a{background:${surface};color:${text}}`;
  const holder = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Map>();
  const moved = useEffectEvent((shown: Map, isByHand: boolean) =>
    onMove?.(shown.getBounds().toArray().flat() as Bounds, isByHand),
  );

  const open = useEffectEvent((container: HTMLElement): Map | undefined => {
    let opened: Map;
    try {
      opened = new Map({
        container,
        style: styleUrl,
        bounds: frame,
        dragRotate: false,
        maxPitch: 0,
        renderWorldCopies: false,
        cooperativeGestures: isInPage,
        attributionControl: { compact: false },
      });
    } catch {
      // The browser has no WebGL 2.
      return void onFail();
    }
    opened.touchZoomRotate.disableRotation();
    opened.keyboard.disableRotation();

    let isByHand = false;
    opened.on('move', ({ originalEvent }) => (isByHand ||= Boolean(originalEvent)));
    opened.on('wheel', () => (isByHand = true));
    opened.on('moveend', () => {
      moved(opened, isByHand);
      isByHand = false;
    });
    // Once the style is in, an error is only a tile that is missing.
    opened.on('error', () => opened.getSource(AREA) ?? onFail());
    opened.on('style.load', () => {
      opened.addSource(AREA, { type: 'geojson', data: areaShape(null) });
      for (const layer of areaLayers(action)) opened.addLayer(layer);
      setMap(opened);
    });
    return opened;
  });

  useEffect(() => {
    const opened = holder.current && open(holder.current);
    return () => opened?.remove();
  }, []);
  useEffect(() => void map?.fitBounds(frame, { linear: true, duration: 300 }), [map, frame]);
  useEffect(() => void map?.getSource<GeoJSONSource>(AREA)?.setData(areaShape(area)), [map, area]);

  return (
    <div ref={holder} style={{ position: 'absolute', inset: 0 }}>
      <style>{creditStyles}</style>
      {/* Were it imported, Expo would put it ahead of everyone's first screen. */}
      <link rel="stylesheet" precedence="map" href={`${MAP_STYLESHEET_PATH}?${getVersion()}`} />
      {map && markers.map((marker) => <PlacedMarker key={marker.id} map={map} {...marker} />)}
    </div>
  );
}
