import type { Position } from '@open-house/contract/core/fields';
import type { Geocoder } from '../../server/src/services';

type Match = Position & { zip: string };

/** Knows only the street addresses that it is told, so nothing needs the internet. */
export class FakeGeocoder implements Geocoder {
  readonly matches = new Map<string, Match>();

  locate({ address }: { address: string }): Promise<Match | null> {
    return Promise.resolve(this.matches.get(address) ?? null);
  }
}
