// A listing does not name its county, and many a ZIP lies in two, so the Census's outlines decide.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { Position } from '@open-house/contract/core/fields';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

const FLORIDA_FIPS = '12';
const KM_PER_DEGREE = { east: 98, north: 111 };
/** The outlines cut corners, and leave out the smaller keys. */
const ERROR_KM = { atCountyLine: 2, atSea: 30 };

type Atlas = Topology<{ counties: GeometryCollection<{ name: string }> }>;
/** In kilometers. */
type Point = [east: number, north: number];
type Edge = [Point, Point];

interface County {
  name: string;
  edges: Edge[];
}

const toPoint = ([lng = 0, lat = 0]: number[]): Point => [
  lng * KM_PER_DEGREE.east,
  lat * KM_PER_DEGREE.north,
];

const edgesOf = (ring: Point[]): Edge[] => ring.slice(1).map((to, at) => [ring[at] ?? to, to]);

function readCounties(): County[] {
  // Read and not imported, so that the other states are not kept in memory.
  const path = createRequire(import.meta.url).resolve('us-atlas/counties-10m.json');
  const atlas = JSON.parse(readFileSync(path, 'utf8')) as Atlas;
  const { counties } = atlas.objects;
  const geometries = counties.geometries.filter(({ id }) => String(id).startsWith(FLORIDA_FIPS));
  return feature(atlas, { ...counties, geometries }).features.map(({ properties, geometry }) => {
    const islands = geometry.type === 'MultiPolygon' ? geometry.coordinates.flat() : [];
    const rings = geometry.type === 'Polygon' ? geometry.coordinates : islands;
    return { name: properties.name, edges: rings.flatMap((ring) => edgesOf(ring.map(toPoint))) };
  });
}

function distanceToEdge([x, y]: Point, [[fromX, fromY], [toX, toY]]: Edge): number {
  const [width, height] = [toX - fromX, toY - fromY];
  const along = ((x - fromX) * width + (y - fromY) * height) / (width ** 2 + height ** 2 || 1);
  const share = Math.max(0, Math.min(1, along));
  return Math.hypot(fromX + share * width - x, fromY + share * height - y);
}

const liesDueEast = ([x, y]: Point, [[fromX, fromY], [toX, toY]]: Edge): boolean =>
  fromY > y !== toY > y && x < fromX + ((y - fromY) / (toY - fromY)) * (toX - fromX);

function distanceTo({ edges }: County, point: Point): number {
  const isInside = edges.filter((edge) => liesDueEast(point, edge)).length % 2 === 1;
  return isInside ? 0 : Math.min(...edges.map((edge) => distanceToEdge(point, edge)));
}

let floridaCounties: County[] | undefined;

/** Each county that a place may be in, the likeliest first. */
export function floridaCountiesAt({ lat, lng }: Position): string[] {
  const point = toPoint([lng, lat]);
  const distances = (floridaCounties ??= readCounties())
    .map((county) => ({ name: county.name, km: distanceTo(county, point) }))
    .sort((a, b) => a.km - b.km);
  const reach = Math.min((distances[0]?.km ?? 0) + ERROR_KM.atCountyLine, ERROR_KM.atSea);
  return distances.filter(({ km }) => km <= reach).map(({ name }) => name);
}
