import type { RowNote } from '@open-house/contract/listing-imports/outcome';
import { isOnMarket } from '@open-house/contract/listings/listing';
import { addressKey, isSameHome } from '../listings/identity';
import type { FileHome } from './read-row';

const placeOf = ({ filledIn }: FileHome): string =>
  `${addressKey(filledIn)}\n${filledIn.zip ?? `${filledIn.city}, ${filledIn.state}`}`.toLowerCase();

const identityOf = (home: FileHome): string => home.mlsNumber?.toLowerCase() ?? placeOf(home);

/** Finds the rows of a file that are one home. Note every row before settling any. */
export class Repeats {
  private readonly firstByIdentity = new Map<string, FileHome>();
  private readonly forSaleAt = new Map<string, FileHome>();

  note(home: FileHome): void {
    const [identity, place] = [identityOf(home), placeOf(home)];
    const first = this.firstByIdentity.get(identity) ?? home;
    this.firstByIdentity.set(identity, first);
    if (!home.mlsNumber) return;
    // A numbered row stands for its address, even against an earlier row with no number.
    this.firstByIdentity.set(place, first);
    // Some exports repeat a listing for each of its open houses.
    if (first !== home) first.openHouses.push(...home.openHouses);
    else if (isOnMarket(home.filledIn.status ?? 'draft')) this.forSaleAt.set(place, home);
  }

  settle(home: FileHome): FileHome | RowNote {
    const { row, mlsNumber, filledIn } = home;
    const first = this.firstByIdentity.get(identityOf(home)) ?? home;
    if (first !== home) {
      const reason = mlsNumber
        ? `Row ${first.row} has the same MLS number.`
        : `Row ${first.row} has the same address, and no MLS number tells them apart.`;
      return { row, reason };
    }
    const next = filledIn.status === 'withdrawn' && this.forSaleAt.get(placeOf(home));
    return next && isSameHome(next.filledIn, filledIn)
      ? { ...home, relistedAs: next.mlsNumber }
      : home;
  }
}
