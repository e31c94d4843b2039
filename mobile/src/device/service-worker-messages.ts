import type { PushTap } from './push';

/** Tells a new release's service worker not to wait for the old one's tabs to close. */
export const TAKE_OVER = 'take-over';

/** A tap on a notification travels as a query, to an open window or in the address of a new one. */
export const queryOfTap = ({ id, route }: PushTap): string =>
  `?${new URLSearchParams({ tapped: id, route }).toString()}`;

export function tapInQuery(query: string): PushTap | null {
  const { tapped: id, route } = Object.fromEntries(new URLSearchParams(query));
  return id && route ? { id, route } : null;
}
