import { parseDoorLink } from '@open-house/contract/core/links';

/** A phone that has the app opens a door's QR code in the app's own check-in. */
export function redirectSystemPath({ path }: { path: string }): string {
  const door = parseDoorLink(path);
  return door ? `/check-in?${new URLSearchParams(door).toString()}` : path;
}
