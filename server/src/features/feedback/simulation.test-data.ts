import { feedbackApi } from '@open-house/contract/feedback/endpoints';
import { OPINIONS } from '../../../test/cast';
import {
  agentOf,
  byId,
  changed,
  consumers,
  ownerOf,
  removed,
  whoHas,
} from '../../../test/simulation/facts';

export const commands = {
  save({ rows, pick, as, newText }) {
    const authors = consumers(rows);
    const visit = pick(
      rows.visits.filter((each) => authors.includes(ownerOf(rows, each))).slice(-10),
    );
    const opinions = { ...OPINIONS, overall: pick([1, 3, 4, 5]), comment: newText('Bright') };
    return as(ownerOf(rows, visit))(feedbackApi.save, { eventId: visit.eventId, ...opinions });
  },
};

export const weights = { save: 7 };

export const invariants = {
  'no feedback is lost': (town) => removed(town, 'feedback'),

  'only its author rewrites a comment': (town) =>
    changed(town, 'feedback').filter(
      ({ was, comment, visitId }) =>
        was &&
        was.comment !== comment &&
        !town.step.callers.includes(ownerOf(town.rows, byId(town.rows.visits, visitId))),
    ),
};

export const secrets = ({ rows }) =>
  rows.feedback.map(({ comment, visitId, listingId }) => {
    const visit = byId(rows.visits, visitId);
    const { id: eventId, hostId } = byId(rows.events, visit.eventId);
    const buyerId = ownerOf(rows, visit);
    return {
      text: comment,
      readers: [buyerId, agentOf(rows, buyerId), hostId, ...whoHas(rows, listingId, 'follow')],
      params: { listingId, eventId, buyerId },
    };
  });
