import { closingsApi } from '@open-house/contract/closings/endpoints';
import { addDays } from '@open-house/contract/core/days';
import { dayOf } from '@open-house/contract/core/time';
import {
  agentOf,
  asParty,
  byId,
  changed,
  column,
  consumers,
  has,
  homes,
  knowsOfStep,
  where,
  whoHas,
  without,
} from '../../../test/simulation/facts';

const open = (rows) => where(rows.closings, { status: 'open' });
const buyersIn = (rows, closingId) =>
  column(where(rows.closingParties, { closingId, part: 'buyer', leftAt: null }), 'userId');

const byItsAgent = (endpoint, inputOf) => (town) => {
  const closing = town.pick(open(town.rows));
  return asParty(
    town,
    closing.listingId,
    'manage',
  )(endpoint, { closingId: closing.id, ...inputOf?.(town, closing) });
};

export const commands = {
  acceptOffer(town) {
    const unsold = homes(town.rows, 'active', 'under_offer').filter(
      ({ id }) => !has(open(town.rows), { listingId: id }),
    );
    const { id: listingId, timeZone } = town.pick(unsold);
    const acceptedOn = dayOf(town.now, timeZone);
    const offer = {
      acceptedOn,
      closingOn: addDays(acceptedOn, 21),
      financed: town.pick([true, false]),
    };
    return asParty(town, listingId, 'manage')(closingsApi.acceptOffer, { listingId, ...offer });
  },

  async addBuyer(town) {
    const { rows, pick, as } = town;
    const { id: closingId, listingId } = pick(open(rows));
    const taken = [...buyersIn(rows, closingId), ...whoHas(rows, listingId, 'sell')];
    const buyer = as(pick(without(consumers(rows), taken)));
    const { code } = await asParty(
      town,
      listingId,
      'manage',
    )(closingsApi.inviteBuyer, { closingId });
    await buyer(closingsApi.join, { code });
  },

  removeBuyer: byItsAgent(closingsApi.removeBuyer, ({ rows, pick }, { id }) => ({
    buyerId: pick(buyersIn(rows, id)),
  })),
  move: byItsAgent(closingsApi.move, (_, { acceptedOn, closingOn }) => ({
    acceptedOn,
    closingOn: addDays(closingOn, 2),
  })),
  addStep: byItsAgent(closingsApi.addStep, ({ newText }, { closingOn }) => ({
    title: newText('Survey'),
    due: addDays(closingOn, -3),
  })),
  fallThrough: byItsAgent(closingsApi.fallThrough, ({ pick }) => ({
    relist: pick([true, true, false]),
  })),
  finish: byItsAgent(closingsApi.finish),
};

export const weights = { addBuyer: 4, removeBuyer: 1, finish: 1 };

export const invariants = {
  'no closing is open on a home that is in search': ({ rows }) =>
    open(rows).filter(({ listingId }) => byId(rows.listings, listingId).inSearch),

  "a closing's buyers and sellers are told when it moves or ends": (town) =>
    changed(town, 'closings')
      .filter(
        ({ was, closingOn, status }) =>
          was && (was.closingOn !== closingOn || was.status !== status),
      )
      .flatMap(({ id, listingId }) =>
        [...buyersIn(town.before, id), ...whoHas(town.rows, listingId, 'sell')].filter(
          (userId) => !knowsOfStep(town, userId, listingId),
        ),
      ),
};

export const secrets = ({ rows }) =>
  rows.milestones
    .filter(({ title }) => title.startsWith('Survey x'))
    .map(({ title, closingId }) => {
      const { listingId } = byId(rows.closings, closingId);
      const buying = column(where(rows.closingParties, { closingId, leftAt: null }), 'userId');
      return {
        text: title,
        readers: [
          ...buying.flatMap((id) => [id, agentOf(rows, id)]),
          ...whoHas(rows, listingId, 'coordinate'),
        ],
        params: { closingId, listingId },
      };
    });
