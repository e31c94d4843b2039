import { api } from '@open-house/contract/api';
import { fillPath } from '@open-house/contract/core/client';
import { listingPeopleApi } from '@open-house/contract/listing-people/endpoints';
import { teamsApi } from '@open-house/contract/teams/endpoints';
import { expect } from 'vitest';
import { moveIn } from '../src/features/households/household.test-data';
import { takeSnapshot } from './snapshot';

/** Set by `.ci/run`. Each sweep says what it then adds. */
export const SWEEPS_IN_FULL = Boolean(process.env.SWEEPS_IN_FULL);

export const MARKED_NAME = 'Zebulon Quixotic';
export const MARKED_PHONE = '+16175550199';

export const LISTING_AGENTS = ['agent', 'coAgent', 'lateCoAgent'];
export const SELLERS = ['seller', 'secondSeller'];
export const LISTING_SIDE = [...LISTING_AGENTS, ...SELLERS];
export const HOSTS = [...LISTING_AGENTS, 'teamLead', 'teamAgent'];
const TEAM_AGENTS = ['agent', 'teamLead', 'teamAgent'];
export const PREPARERS = [...LISTING_AGENTS, 'teamLead', 'assistant'];
const TEAM = [...TEAM_AGENTS, 'assistant'];
/** On the listing's selling side through its agent, with no right to its visitors. */
export const TEAMMATES = ['teamLead', 'teamAgent', 'assistant', 'formerMember'];
export const AGENTS = [...HOSTS, 'formerMember', 'otherAgent', 'buyersAgent'];
export const CONSUMERS = [
  'buyer',
  'housemate',
  'otherBuyer',
  ...SELLERS,
  'formerSeller',
  'otherSeller',
  'admin',
];
export const SIGNED_IN = [...AGENTS, 'pendingAgent', 'assistant', ...CONSUMERS];
export const EVERYONE = [...SIGNED_IN, 'stranger'];

const SHARED_RULES = {
  anyone: EVERYONE,
  signedIn: SIGNED_IN,
  admin: ['admin'],
  consumer: CONSUMERS,
  agent: [...AGENTS, 'pendingAgent', 'assistant'],
  verifiedAgent: AGENTS,
  agentOrAssistant: [...AGENTS, 'assistant'],
  consumerAgentOrAssistant: [...AGENTS, 'assistant', ...CONSUMERS],
  teamMember: TEAM,
  teamWorker: TEAM,
  teamAgent: TEAM_AGENTS,
  teamLead: ['teamLead'],
  listingParty: [...HOSTS, 'assistant', ...SELLERS],
  listingCoordinator: [...PREPARERS, ...SELLERS],
  listingPreparer: PREPARERS,
  eventPreparer: PREPARERS,
  listingLead: ['agent'],
  listingAgent: LISTING_AGENTS,
  listingViewer: EVERYONE,
  listingSide: LISTING_SIDE,
  eventViewer: EVERYONE,
  eventHost: LISTING_AGENTS,
  eventSide: LISTING_SIDE,
  visitor: CONSUMERS,
  visitorWithCode: CONSUMERS,
};

const scenes = import.meta.glob('../src/features/*/scene.test-data.ts');

function sceneLoaderOf(feature) {
  const folder = feature.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`);
  return scenes[`../src/features/${folder}/scene.test-data.ts`];
}

async function teamsOpenHouse(cast) {
  const team = await cast.team();
  const { teamId, teamLead, agent } = team;
  const formerMember = await cast.joinTeam(teamLead, teamId, await cast.agent());
  const listing = await cast.listing(agent);
  await formerMember.call(teamsApi.leave);
  const parties = {
    coAgent: await cast.coAgent(agent, listing),
    seller: await cast.seller(agent, listing),
    secondSeller: await cast.seller(agent, listing, 'Pat Partner'),
    formerSeller: await cast.seller(agent, listing, 'Fay Former'),
  };
  await parties.formerSeller.call(listingPeopleApi.leave, { listingId: listing.id });
  return { ...team, ...parties, formerMember, listing, event: await cast.event(agent, listing) };
}

/** A team's live open house, where a marked, represented buyer has checked in anonymously. */
async function buildWorld(server, cast) {
  const [selling, other, buyersAgent, pendingAgent, otherBuyer, admin] = await Promise.all([
    teamsOpenHouse(cast),
    cast.openHouse({ address: '9 Oak Lane' }),
    cast.agent({ displayName: 'Robin Rep' }),
    cast.agent({ status: 'pending' }),
    cast.buyer(),
    cast.admin(),
  ]);
  const { event } = selling;
  const buyer = await cast.buyer({
    displayName: MARKED_NAME,
    preapproved: true,
    agentCode: buyersAgent.agentCode,
  });
  await server.db
    .updateTable('users')
    .set({ phone: MARKED_PHONE })
    .where('id', '=', buyer.id)
    .execute();
  const housemate = await cast.buyer({ displayName: 'Hollis Mate' });
  await moveIn(housemate, buyer);
  await moveIn(selling.seller, otherBuyer);
  const visit = await cast.checkIn(buyer, event, { phone: MARKED_PHONE, textConsent: true });
  await cast.feedback(buyer, event);
  server.clock.advance(1_000);
  const lateCoAgent = await cast.coAgent(selling.agent, selling.listing, 'Lou Late');
  return {
    ...{ server, cast, ...selling, visit, lateCoAgent },
    ...{ buyer, housemate, buyersAgent, pendingAgent, otherBuyer, admin },
    otherAgent: other.agent,
    otherSeller: other.seller,
    stranger: cast.stranger,
  };
}

const builtOn = new WeakMap();

/** Builds once on each server. Later calls put the whole database back as that build left it. */
export async function buildOnce(server, name, build) {
  if (!builtOn.has(server)) builtOn.set(server, new Map());
  const built = builtOn.get(server);
  if (built.has(name)) await built.get(name).snapshot.restore();
  else built.set(name, { result: await build(), snapshot: await takeSnapshot(server) });
  return built.get(name).result;
}

/** The world as it was built, and nothing else. */
export async function freshWorld(server, cast) {
  return { ...(await buildOnce(server, 'world', () => buildWorld(server, cast))) };
}

/** A fresh world with one feature's scene. It takes the place of whatever was staged before. */
export function stage(server, cast, feature) {
  const name = `scene of ${sceneLoaderOf(feature) ? feature : 'the rest'}`;
  return buildOnce(server, name, async () => addScene(await freshWorld(server, cast), feature));
}

export const paramsOf = (path) => path.match(/(?<=:)\w+/g) ?? [];

/**
 * Adds one feature's share to the world. A feature's `scene.test-data.ts` exports `scene(world)`,
 * which makes its rows and gives any of:
 * - `allowed`: for each access rule of its own, the people of the world who pass it
 * - `params`: a value for each path parameter of its own
 * - `inputs`: by endpoint name, the input that the anonymity test sends
 */
export async function addScene(world, feature) {
  const module = await sceneLoaderOf(feature)?.();
  const scene = (await module?.scene(world)) ?? {};
  const { server, listing, event } = world;
  const params = {
    listingId: listing.id,
    eventId: event.id,
    checkInCode: event.checkInCode,
    teamId: world.teamId,
    ...scene.params,
  };

  function send(callerName, endpoint, input = {}) {
    const missing = paramsOf(endpoint.path).filter((name) => !params[name]);
    expect(missing, `parameters of ${endpoint.path} that the scene lacks`).toEqual([]);
    const { method } = endpoint;
    const { token } = world[callerName];
    return server.app.inject({
      method,
      url: fillPath(endpoint.path, params).path,
      headers: token ? { authorization: `Bearer ${token}` } : {},
      ...(method === 'GET' ? { query: input } : { payload: input }),
    });
  }
  return {
    world,
    params,
    send,
    allowed: { ...SHARED_RULES, ...scene.allowed },
    inputs: scene.inputs ?? {},
  };
}

export const FEATURES = Object.entries(api).map(([feature, endpoints]) => ({
  feature,
  endpoints: Object.entries(endpoints).map(([name, endpoint]) => ({ name, ...endpoint })),
}));

/** `FEATURES`, with all those that add nothing to the world sharing one. */
export const SCENES = [
  ...FEATURES.filter(({ feature }) => sceneLoaderOf(feature)),
  {
    feature: 'the rest',
    endpoints: FEATURES.flatMap(({ feature, endpoints }) =>
      sceneLoaderOf(feature) ? [] : endpoints,
    ),
  },
];
