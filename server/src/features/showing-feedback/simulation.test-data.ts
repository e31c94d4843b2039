import { showingFeedbackApi } from '@open-house/contract/showing-feedback/endpoints';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import { OPINIONS } from '../../../test/cast';
import { asParty, changed, has, removed, where, whoHas } from '../../../test/simulation/facts';
import { attenderOf, bookings, isAttended, openShowing } from '../showings/simulated.test-data';

const tookPlace = ({ rows, now }) =>
  where(bookings(rows), { kind: 'showing' })
    .filter(({ outcome, end }) => (outcome ? outcome !== 'no_show' : end <= now))
    .filter(({ listingId, agentId }) => !whoHas(rows, listingId, 'view').includes(agentId));

export const commands = {
  async sayHowItEnded(town) {
    const { rows, pick, as, now } = town;
    const unreported = bookings(rows).filter(
      ({ start, outcome }) => start <= now && !['left', 'no_show'].includes(outcome),
    );
    const request = pick(unreported.filter((booking) => isAttended(rows, booking)));
    const outcome = pick(['left', 'left', 'no_show']);
    if (request.agentId)
      return as(request.agentId)(showingsApi.reportOutcome, { requestId: request.id, outcome });
    return (await openShowing(town, request)).submit({ action: 'report', outcome });
  },

  async give(town) {
    const { rows, pick, as, newText } = town;
    const unrated = tookPlace(town).filter(
      ({ eventId }) => !has(rows.showingFeedback, { eventId }),
    );
    const request = pick(unrated.filter((booking) => isAttended(rows, booking)));
    const opinions = { ...OPINIONS, comment: newText('Shown') };
    if (request.agentId)
      return as(request.agentId)(showingFeedbackApi.give, { requestId: request.id, ...opinions });
    return (await openShowing(town, request)).submit(opinions);
  },

  annotate(town) {
    const { id: showingFeedbackId, listingId } = town.pick(town.rows.showingFeedback);
    const annotation = { context: town.newText('Context'), isHidden: town.pick([true, false]) };
    return asParty(
      town,
      listingId,
      'manage',
    )(showingFeedbackApi.annotate, { showingFeedbackId, ...annotation });
  },
};

export const weights = { give: 4 };

export const invariants = {
  "no showing agent's feedback is lost or rewritten": (town) => [
    ...removed(town, 'showingFeedback'),
    ...changed(town, 'showingFeedback').filter(
      ({ was, comment }) => was && was.comment !== comment,
    ),
  ],

  "feedback comes only from an outsider's showing that took place": (town) =>
    changed(town, 'showingFeedback').filter(
      ({ was, eventId }) => !was && !has(tookPlace(town), { eventId }),
    ),
};

export const secrets = ({ rows }) =>
  rows.showingFeedback.flatMap(({ listingId, eventId, comment, isCommentHidden, agentContext }) => {
    const requests = where(rows.showingRequests, { eventId });
    const [sellingSide, params] = [
      whoHas(rows, listingId, 'follow'),
      { listingId, eventId, requestId: requests[0]?.id },
    ];
    return [
      {
        text: comment,
        readers: [...requests.map(attenderOf), ...(isCommentHidden ? [] : sellingSide)],
        params,
      },
      { text: agentContext, readers: sellingSide, params },
    ];
  });
