import { object, type InferType } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { choice, REQUIRED, text, yesNo } from '../core/fields';
import { pageInput, reply } from '../core/reply';
import { valuesOf } from '../core/words';
import { listingCard } from '../listings/listing';
import { searchFilters } from './filters';

export const SEARCH_PAGE_SIZE = 20;

export const SORTS = { newest: 'Newest', price_asc: 'Lowest price', price_desc: 'Highest price' };

export const search = searchFilters.shape({
  openThisWeekend: yesNo,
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
    summary: 'The first few cities with active listings whose names start like this',
    access: 'anyone',
    input: object({ startingWith: text(80).required(REQUIRED) }),
    output: reply.page(object({ city: reply.text, state: reply.text })),
  },
});
