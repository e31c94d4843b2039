import { object, type InferType } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { reply } from '../core/reply';
import { searchFilters } from '../search/filters';

/** One home, or several that are too close to draw apart. */
const pin = object({
  /** Just around its homes. A search with these bounds lists them. */
  bounds: reply.text,
  count: reply.number,
  lowestPrice: reply.text,
});
export type Pin = InferType<typeof pin>;

export const mapApi = defineEndpoints({
  pins: {
    method: 'GET',
    path: '/map/pins',
    summary: 'Every match that has a position, gathered into pins that suit the bounds',
    access: 'anyone',
    input: searchFilters,
    output: reply.page(pin),
    topics: ['listings', 'events'],
  },
  styles: {
    method: 'GET',
    path: '/map/styles',
    summary: "The addresses of the map's MapLibre styles",
    access: 'anyone',
    output: object({ light: reply.textOrNull, dark: reply.textOrNull }),
  },
});
