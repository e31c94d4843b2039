import { favoritesApi } from '@open-house/contract/favorites/endpoints';
import {
  agentOf,
  consumers,
  householdOf,
  removed,
  sellingSide,
  where,
  without,
} from '../../../test/simulation/facts';

const aboutAHome = (endpoint, inputOf) => (town) => {
  const { id: listingId } = town.pick(where(town.rows.listings, { isPublic: true }));
  return town.as(town.pick(consumers(town.rows)))(endpoint, { listingId, ...inputOf?.(town) });
};

export const commands = {
  add: aboutAHome(favoritesApi.add),
  vote: aboutAHome(favoritesApi.react, ({ pick }) => ({ reaction: pick(['like', 'dislike']) })),
  writeNote: aboutAHome(favoritesApi.saveNote, ({ newText }) => ({
    note: newText('We would pay'),
  })),

  remove({ rows, pick, as }) {
    const { buyerId, listingId } = pick(where(rows.favorites, { buyerId: consumers(rows) }));
    return as(buyerId)(favoritesApi.remove, { listingId });
  },
};

export const weights = { add: 3, writeNote: 3, vote: 1, remove: 1 };

export const invariants = {
  "nobody's favorite or note goes but by their own hand": (town) =>
    [...removed(town, 'favorites'), ...removed(town, 'privateNotes')].filter(
      ({ buyerId }) => !town.step.callers.includes(buyerId),
    ),
};

export const secrets = ({ rows }) =>
  rows.privateNotes.map(({ note, buyerId, listingId }) => ({
    text: note,
    readers: [
      buyerId,
      ...without(
        [...householdOf(rows, buyerId), agentOf(rows, buyerId)],
        sellingSide(rows, listingId),
      ),
    ],
    params: { listingId, buyerId },
  }));
