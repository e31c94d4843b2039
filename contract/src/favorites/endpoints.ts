import { object } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { choice, instant, text, yesNo } from '../core/fields';
import { pageInput, reply } from '../core/reply';
import { valuesOf } from '../core/words';
import { favorite, MAX_NOTE_CHARACTERS, REACTIONS, sharedThoughts } from './favorite';

/** By the phone's clock, for one that waited for a signal. It never replaces a newer one. */
const whenMade = object({ madeAt: instant, sentAt: instant });

export const favoritesApi = defineEndpoints({
  list: {
    method: 'GET',
    path: '/me/favorites',
    summary: "Your household's favorites, newest first, with votes, notes and your own ratings",
    access: 'consumer',
    input: pageInput,
    output: reply.page(favorite),
    topics: ['favorites', 'listings', 'events', 'visits'],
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
    summary: 'Your vote and note on a home, and those of your household',
    access: 'shopper',
    output: sharedThoughts,
    topics: ['favorites'],
  },
  react: {
    method: 'PUT',
    path: '/listings/:listingId/reaction',
    summary: 'Like or dislike a home. Null takes it back.',
    access: 'shopper',
    isEssential: true,
    input: whenMade.shape({ reaction: choice(valuesOf(REACTIONS)) }),
    topics: ['favorites'],
  },
  saveNote: {
    method: 'PUT',
    path: '/listings/:listingId/note',
    summary:
      'Save a note for your household and your agent. A blank one erases it. One from before someone joined reaches them only with `share`.',
    access: 'shopper',
    isEssential: true,
    input: whenMade.shape({ note: text(MAX_NOTE_CHARACTERS), share: yesNo }),
    topics: ['favorites'],
  },
});
