import { object } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { choice, text } from '../core/fields';
import { pageInput, reply } from '../core/reply';
import { valuesOf } from '../core/words';
import { favorite, MAX_NOTE_CHARACTERS, REACTIONS, thoughts } from './favorite';

export const favoritesApi = defineEndpoints({
  list: {
    method: 'GET',
    path: '/me/favorites',
    summary: 'Your favorites, newest first, with your own ratings and notes',
    access: 'consumer',
    input: pageInput,
    output: reply.page(favorite),
    topics: ['favorites', 'listings', 'visits'],
  },
  listingIds: {
    method: 'GET',
    path: '/me/favorite-ids',
    summary: 'Which listings are your favorites',
    access: 'consumer',
    output: object({ listingIds: reply.list(reply.text) }),
    topics: ['favorites'],
  },
  add: {
    method: 'PUT',
    path: '/listings/:listingId/favorite',
    summary: 'Make a home a favorite',
    access: 'shopper',
    topics: ['favorites'],
  },
  remove: {
    method: 'DELETE',
    path: '/listings/:listingId/favorite',
    summary: 'Remove a favorite',
    access: 'consumer',
    topics: ['favorites'],
  },
  thoughts: {
    method: 'GET',
    path: '/listings/:listingId/thoughts',
    summary: 'Your like or dislike of a home, and your private note',
    access: 'shopper',
    output: thoughts,
    topics: ['favorites'],
  },
  react: {
    method: 'PUT',
    path: '/listings/:listingId/reaction',
    summary: 'Like or dislike a home. Null takes it back.',
    access: 'shopper',
    input: object({ reaction: choice(valuesOf(REACTIONS)) }),
    topics: ['favorites'],
  },
  saveNote: {
    method: 'PUT',
    path: '/listings/:listingId/note',
    summary: 'Save a note that only you and your agent see. A blank one erases it.',
    access: 'shopper',
    input: object({ note: text(MAX_NOTE_CHARACTERS) }),
    topics: ['favorites'],
  },
});
