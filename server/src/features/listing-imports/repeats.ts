import type { RowNote } from '@open-house/contract/listing-imports/outcome';
import { identityOf, placeKey } from './facts';
import type { FileHome } from './read-row';

type First = Pick<FileHome, 'row' | 'openHouses'>;

/** Finds the rows of a file that are one home. Note every row before settling any. */
export class Repeats {
  private readonly firstByIdentity = new Map<string, First>();

  note({ row, mlsNumber, filledIn, openHouses }: FileHome): void {
    const identity = identityOf(mlsNumber, filledIn);
    const first = this.firstByIdentity.get(identity) ?? { row, openHouses };
    this.firstByIdentity.set(identity, first);
    if (!mlsNumber) return;
    // A numbered row stands for its address, even against an earlier row with no number.
    this.firstByIdentity.set(placeKey(filledIn), first);
    // Some exports repeat a listing for each of its open houses.
    if (first.row !== row) first.openHouses.push(...openHouses);
  }

  settle(home: FileHome): FileHome | RowNote {
    const { row, mlsNumber, filledIn } = home;
    const first = this.firstByIdentity.get(identityOf(mlsNumber, filledIn)) ?? home;
    if (first.row === row) return { ...home, openHouses: first.openHouses };
    const reason = mlsNumber
      ? `Row ${first.row} has the same MLS number.`
      : `Row ${first.row} has the same address, and no MLS number tells them apart.`;
    return { row, reason };
  }
}
