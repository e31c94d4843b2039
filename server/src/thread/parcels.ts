import { deserialize, serialize } from 'node:v8';
import { constants, deflateSync, inflateSync } from 'node:zlib';

/**
 * Part of a long list. The whole list would be unpacked at once when it came from another thread,
 * holding up every request. Parcels are opened one at a time, and take little memory meanwhile.
 */
export type Parcel<Item> = Uint8Array & { readonly holds?: Item };

// Copied, since zlib's result is a view of a much larger buffer, which would travel with it.
export const pack = <Item>(items: Item[]): Parcel<Item> =>
  new Uint8Array(deflateSync(serialize(items), { level: constants.Z_BEST_SPEED }));

export const unpack = <Item>(parcel: Parcel<Item>): Item[] =>
  deserialize(inflateSync(parcel)) as Item[];

/** Packs items as they come, so that they are never all in memory. */
export class Packer<Item> {
  private readonly parcels: Parcel<Item>[] = [];
  private readonly loose: Item[] = [];

  constructor(private readonly itemsPerParcel: number) {}

  add(item: Item): void {
    if (this.loose.push(item) === this.itemsPerParcel) this.packLoose();
  }

  finish(): Parcel<Item>[] {
    if (this.loose.length > 0) this.packLoose();
    return this.parcels;
  }

  private packLoose(): void {
    this.parcels.push(pack(this.loose.splice(0)));
  }
}
