import { deserialize, serialize } from 'node:v8';
import { constants, deflateSync, inflateSync } from 'node:zlib';
import { batchesOf } from '../jobs/batches';

export type Parcel<Item> = Uint8Array & { readonly holds?: Item };

/**
 * A long list from another thread would be unpacked all at once, holding up every request.
 * Parcels are opened one at a time, and take little memory while they wait.
 */
export function pack<Item>(items: Item[], perParcel: number): Parcel<Item>[] {
  return batchesOf(items, perParcel).map((batch) =>
    deflateSync(serialize(batch), { level: constants.Z_BEST_SPEED }),
  );
}

export const unpack = <Item>(parcel: Parcel<Item>): Item[] =>
  deserialize(inflateSync(parcel)) as Item[];
