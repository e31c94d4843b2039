import { deserialize, serialize } from 'node:v8';
import { constants, deflateSync, inflateSync } from 'node:zlib';

/**
 * Part of a long list. The whole list would be unpacked at once when it came from another thread,
 * holding up every request. Parcels are opened one at a time, and take little memory meanwhile.
 */
export type Parcel<Item> = Uint8Array & { readonly holds?: Item };

export const pack = <Item>(items: Item[]): Parcel<Item> =>
  deflateSync(serialize(items), { level: constants.Z_BEST_SPEED });

export const unpack = <Item>(parcel: Parcel<Item>): Item[] =>
  deserialize(inflateSync(parcel)) as Item[];
