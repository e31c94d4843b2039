import { object, type InferType } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { refusal, type Refusal } from '../core/errors';
import { choice, REQUIRED, text } from '../core/fields';
import { pageInput, reply } from '../core/reply';
import { valuesOf } from '../core/words';
import { listingCard } from '../listings/listing';
import { searchFilters } from './filters';

export const SEARCH_PAGE_SIZE = 20;

export const SORTS = { newest: 'Newest', price_asc: 'Lowest price', price_desc: 'Highest price' };

export const unknownPlace = (name: string): Refusal =>
  refusal(422, 'unknown_place', `We don't know “${name}”. Choose a place from the suggestions.`);

export const search = searchFilters.shape({
  sort: choice(valuesOf(SORTS)),
});
export type Search = InferType<typeof search>;

export const searchApi = defineEndpoints({
  listings: {
    method: 'GET',
    path: '/listings',
    summary: 'Active listings that match, newest first unless sorted otherwise',
    access: 'anyone',
    input: search.concat(pageInput),
    output: reply.page(listingCard),
    topics: ['listings', 'events'],
  },
  cities: {
    method: 'GET',
    path: '/cities',
    summary: 'A few towns, boroughs, neighborhoods or ZIPs that start like this',
    access: 'anyone',
    input: object({ startingWith: text(80).required(REQUIRED) }),
    output: reply.page(object({ city: reply.text, state: reply.text })),
  },
});
