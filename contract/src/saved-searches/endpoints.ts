import { defineEndpoints } from '../core/endpoint';
import { pageInput, reply } from '../core/reply';
import { searchFilters } from '../search/filters';
import { savedSearch } from './saved-search';

export const savedSearchesApi = defineEndpoints({
  save: {
    method: 'POST',
    path: '/saved-searches',
    summary: 'Hear of homes that match these filters. The same filters again give the same search.',
    access: 'consumer',
    input: searchFilters,
    output: savedSearch,
    topics: ['saved-searches'],
  },
  list: {
    method: 'GET',
    path: '/saved-searches',
    summary: "Your household's saved searches, newest first",
    access: 'consumer',
    input: pageInput,
    output: reply.page(savedSearch),
    topics: ['saved-searches'],
  },
  remove: {
    method: 'DELETE',
    path: '/saved-searches/:searchId',
    summary: 'Delete a saved search, for the whole household',
    access: 'searchOwner',
    topics: ['saved-searches'],
  },
});
