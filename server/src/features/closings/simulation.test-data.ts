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
  verifiedAgents,
  where,
  whoHas,
  without,
} from '../../../test/simulation/facts';
import { PURCHASE } from './closing.test-data';

const open = (rows) => where(rows.closings, { status: 'open' });
const buyersIn = (rows, closingId) =>
  column(where(rows.closingParties, { closingId, part: 'buyer', leftAt: null }), 'userId');

const namedAgentIn = (rows, closingId) =>
  column(where(rows.closingParties, { closingId, part: 'buyer_agent', leftAt: null }), 'userId');

function asRunner(town, { id, listingId, isListedHere }) {
  if (isListedHere) return asParty(town, listingId, 'manage');
  const { rows, pick, as } = town;
  return as(
    pick(verifiedAgents(rows).filter((agentId) => namedAgentIn(rows, id).includes(agentId))),
  );
}

export const byItsAgent = (endpoint, inputOf) => (town) => {
  const closing = town.pick(open(town.rows));
  return asRunner(town, closing)(endpoint, { closingId: closing.id, ...inputOf?.(town, closing) });
};

/** A secret of one side of a closing, or with no side, of both. */
export function secretOf(rows, closingId, side, text) {
  const { listingId } = byId(rows.closings, closingId);
  const selling = whoHas(rows, listingId, 'coordinate');
  const buying = [
    ...buyersIn(rows, closingId).flatMap((id) => [id, agentOf(rows, id)]),
    ...namedAgentIn(rows, closingId),
  ];
  return {
    text,
    readers: { selling, buying }[side] ?? [...selling, ...buying],
    params: { closingId, listingId },
  };
}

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

  startPurchase({ rows, now, pick, as }) {
    const acceptedOn = dayOf(now, 'America/New_York');
    return as(pick(verifiedAgents(rows)))(closingsApi.startPurchase, {
      ...PURCHASE,
      acceptedOn,
      closingOn: addDays(acceptedOn, 21),
    });
  },

  async addBuyer(town) {
    const { rows, pick, as } = town;
    const closing = pick(open(rows));
    const taken = [...buyersIn(rows, closing.id), ...whoHas(rows, closing.listingId, 'sell')];
    const buyer = as(pick(without(consumers(rows), taken)));
    const { code } = await asRunner(town, closing)(closingsApi.inviteBuyer, {
      closingId: closing.id,
    });
    await buyer(closingsApi.join, { code });
  },

  removeBuyer: byItsAgent(closingsApi.removeBuyer, ({ rows, pick }, { id }) => ({
    buyerId: pick(buyersIn(rows, id)),
  })),
  move: byItsAgent(closingsApi.move, (_, { acceptedOn, closingOn }) => ({
    acceptedOn,
    closingOn: addDays(closingOn, 2),
  })),
  addStep: byItsAgent(closingsApi.addStep, ({ newText, pick }, { closingOn }) => ({
    isPrivate: pick([true, false]),
    title: newText('Survey'),
    due: addDays(closingOn, -3),
  })),
  fallThrough: byItsAgent(closingsApi.fallThrough, ({ pick }) => ({
    relist: pick([true, true, false]),
  })),
  finish: byItsAgent(closingsApi.finish),
};

export const weights = { startPurchase: 1, addBuyer: 4, removeBuyer: 1, finish: 1 };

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
    .map(({ title, closingId, privateTo }) => secretOf(rows, closingId, privateTo, title));
