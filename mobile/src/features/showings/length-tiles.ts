import type { Tile } from '@/features/listings/tile-field';

/** The usual lengths in minutes, with any others that must be on offer. */
export function lengthTiles(...others: number[]): Tile[] {
  return [...new Set([15, 30, 45, 60, ...others])]
    .sort((a, b) => a - b)
    .map((minutes) => [
      minutes,
      minutes > 60 && minutes % 60 === 0 ? `${minutes / 60} hours` : `${minutes} min`,
    ]);
}
