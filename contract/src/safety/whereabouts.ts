import type { InferType } from 'yup';
import { instant, position, REQUIRED, type Position } from '../core/fields';
import { later, MINUTE, type Instant } from '../core/time';
import { formatAddress } from '../listings/listing';
import type { HomePlace } from '../listings/place';

const RECENT = 15 * MINUTE;

/** Where the agent's phone was, and when. */
export const point = position.shape({ takenAt: instant.required(REQUIRED) });
export type Point = InferType<typeof point>;

/** An old point from before the event, such as the office this morning, would send people astray. */
export function isPointRelevant(
  { takenAt }: Point,
  firedAt: Instant,
  eventStart: Instant | null | undefined,
): boolean {
  return takenAt >= later(firedAt, -RECENT) || takenAt >= (eventStart ?? firedAt);
}

export interface Whereabouts {
  point: Point | null;
  home: HomePlace | null;
}

/** The phone's position, else the property's. */
export function bestPosition({ point: phone, home }: Whereabouts): Position | null {
  const { lat = null, lng = null } = phone ?? home ?? {};
  return lat === null || lng === null ? null : { lat, lng };
}

/** To the meter, as a dispatcher or a map takes it. */
export function formatPosition({ lat, lng }: Position, separator = ', '): string {
  return lat.toFixed(5) + separator + lng.toFixed(5);
}

/** Opens in a browser or a maps app, on any make of phone. */
export function mapLink(whereabouts: Whereabouts): string | null {
  const best = bestPosition(whereabouts);
  const query = best
    ? formatPosition(best, ',')
    : whereabouts.home && encodeURIComponent(formatAddress(whereabouts.home));
  return query && `https://www.google.com/maps/search/?api=1&query=${query}`;
}
