import { readPoints } from '@open-house/contract/map/geometry';

export const AREA = 'drawn-area';

export function areaShape(area: string | null | undefined): GeoJSON.MultiPolygon {
  const corners = area && readPoints(area);
  return {
    type: 'MultiPolygon',
    coordinates: corners ? [[[...corners, ...corners.slice(0, 1)]]] : [],
  };
}

type AreaLayer = { id: string; source: string } & (
  | { type: 'fill'; paint: { 'fill-color': string; 'fill-opacity': number } }
  | { type: 'line'; paint: { 'line-color': string; 'line-width': number } }
);

export const areaLayers = (color: string): AreaLayer[] => [
  {
    id: 'area-fill',
    source: AREA,
    type: 'fill',
    paint: { 'fill-color': color, 'fill-opacity': 0.1 },
  },
  {
    id: 'area-edge',
    source: AREA,
    type: 'line',
    paint: { 'line-color': color, 'line-width': 2.5 },
  },
];
