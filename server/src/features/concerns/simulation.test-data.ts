import { concernsApi } from '@open-house/contract/concerns/endpoints';
import { feedbackApi } from '@open-house/contract/feedback/endpoints';
import { OPINIONS } from '../../../test/cast';
import { asParty, changed, sellingSide, where } from '../../../test/simulation/facts';

export const commands = {
  raise({ rows, pick, as }) {
    const { buyerId, eventId } = pick(rows.visitOwners);
    return as(buyerId)(feedbackApi.save, { ...OPINIONS, eventId, tags: [pick(['price', 'fees'])] });
  },

  answer(town) {
    const { listingId, tags } = town.pick(town.rows.feedback.filter(({ tags }) => tags.length > 0));
    const answer = { listingId, tag: town.pick(tags), text: town.newText('Answer') };
    return asParty(town, listingId, 'manage')(concernsApi.answer, answer);
  },
};

export const invariants = {
  "no agent on a home's selling side hears an answer for a client": (town) =>
    where(changed(town, 'notifications'), { type: 'concern_answered' }).filter(
      ({ userId, aboutUserId, data }) =>
        aboutUserId && sellingSide(town.rows, data.listingId).includes(userId),
    ),
};
