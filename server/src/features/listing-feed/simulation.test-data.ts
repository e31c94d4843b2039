import { listingFeedApi } from '@open-house/contract/listing-feed/endpoints';
import { isOnMarket } from '@open-house/contract/listings/listing';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import { onTestFinished } from 'vitest';
import { FakeFeed, property } from '../../../../dev/stand-ins/fake-feed';
import { HOME } from '../../../test/cast';
import {
  adminOf,
  byId,
  column,
  comingEvents,
  has,
  sellingSide,
  verifiedAgents,
  where,
} from '../../../test/simulation/facts';
import { someSpan } from '../../../test/simulation/times';
import { codeIn } from '../accounts/codes.test-data';
import { feedSync } from './jobs';
import { VENDORS } from './vendors';

/** `feedHomes` has each home that the feed ever had, as it last was. */
export async function setUp(town) {
  const feed = new FakeFeed('reso');
  onTestFinished(() => feed.close());
  VENDORS.reso.msPerRequest = 0;
  town.server.operator.feed = undefined;
  Object.assign(town, { feed, feedSettings: await feed.start(), feedHomes: new Map() });
}

async function put(town, resource, fields) {
  const { feed, feedHomes, server } = town;
  town.log.push(`    The feed: ${resource} ${JSON.stringify(fields)}`);
  feed.put(resource, fields);
  if (resource === 'Property')
    feedHomes.set(fields.ListingKey, feed.records.Property.get(fields.ListingKey));
  server.operator.feed = town.feedSettings;
  await server.runJob(feedSync);
}

/** Only a sweep notices. */
function drop(town, resource, key) {
  town.log.push(`    The feed drops ${resource} ${key}`);
  town.feed.records[resource].delete(key);
  return town.as(adminOf(town.rows))(listingFeedApi.sync, { allowsRemovals: true });
}

const inFeed = ({ feed }, resource = 'Property') => [...feed.records[resource].values()];
const isForSale = ({ StandardStatus }) => StandardStatus.startsWith('Active');
const mayShow = ({ InternetAddressDisplayYN }) => InternetAddressDisplayYN !== false;
const offered = (town) => inFeed(town).filter((home) => isForSale(home) && mayShow(home));
const listingOf = (rows, { ListingKey: key }) =>
  byId(rows.listings, where(rows.feedHomes, { key })[0]?.listingId);

const someMember = ({ rows, pick }) => pick([...new Set(column(rows.agentProfiles, 'memberId'))]);

function add(town, place) {
  const n = town.feedHomes.size + 1;
  const agent = { ListAgentMlsId: someMember(town), ListAgentEmail: 'lena@wharf.test' };
  const words = { PublicRemarks: town.newText('Bright') };
  return put(town, 'Property', property(n, { ...agent, ...words, ...place }));
}

const change = (among, fieldsOf) => (town) =>
  put(town, 'Property', { ListingKey: town.pick(among(town)).ListingKey, ...fieldsOf(town) });

function spanFields(town) {
  const { start, end } = someSpan(town);
  return { OpenHouseStartTime: start, OpenHouseEndTime: end };
}

function pickClaimant(town, mayClaim) {
  const { rows, pick } = town;
  const profiles = where(rows.agentProfiles, {
    userId: verifiedAgents(rows),
    memberId: column(offered(town), 'ListAgentMlsId'),
  });
  return pick(profiles.filter(mayClaim));
}

function grantTo({ rows, as }, { userId, memberId }) {
  const { email } = byId(rows.users, userId);
  return as(adminOf(rows))(listingFeedApi.grant, { email, memberId });
}

export const commands = {
  add: (town) => add(town, { UnparsedAddress: town.newText('1 Feed Lane') }),

  addHomeThatIsHere(town) {
    const { address, city, zip } = town.pick(town.rows.listings.filter((home) => home.agentId));
    return add(town, { UnparsedAddress: address, City: city, PostalCode: zip });
  },

  async typeInItsHome(town) {
    const { pick, as, newText } = town;
    const { UnparsedAddress: address, City: city, PostalCode: zip, ...home } = pick(offered(town));
    const agent = pickClaimant(town, ({ memberId }) => memberId === home.ListAgentMlsId);
    const typed = { ...HOME, address, city, zip, description: newText('Typed') };
    await as(agent.userId)(listingsApi.create, typed);
    if (pick([true, false])) await grantTo(town, agent);
  },

  changePrice: change(offered, ({ pick }) => ({ ListPrice: pick([470_000, 590_000, 610_000]) })),
  changeAgent: change(offered, (town) => ({ ListAgentMlsId: someMember(town) })),
  changeStatus: change(offered, ({ pick }) => ({
    StandardStatus: pick(['Active', 'Active Under Contract', 'Expired', 'Closed']),
  })),
  hide: change(offered, () => ({ InternetAddressDisplayYN: false })),
  drop: (town) => drop(town, 'Property', town.pick(inFeed(town)).ListingKey),

  bringBack(town) {
    const away = [...town.feedHomes.values()].filter((home) => !offered(town).includes(home));
    return put(town, 'Property', {
      ...town.pick(away),
      ...{ StandardStatus: 'Active', InternetAddressDisplayYN: true },
      ModificationTimestamp: undefined,
    });
  },

  addOpenHouse: (town) =>
    put(town, 'OpenHouse', {
      ListingKey: town.pick(offered(town)).ListingKey,
      ...{ OpenHouseKey: town.newId(), OpenHouseType: 'Public', OpenHouseStatus: 'Active' },
      ...spanFields(town),
    }),

  changeOpenHouse(town) {
    const { OpenHouseKey } = town.pick(inFeed(town, 'OpenHouse'));
    const OpenHouseStatus = town.pick(['Active', 'Active', 'Canceled']);
    return put(town, 'OpenHouse', { OpenHouseKey, OpenHouseStatus, ...spanFields(town) });
  },

  async claim(town) {
    const isFree = ({ memberId }) => !has(town.rows.feedClaims, { memberId });
    const agent = town.as(pickClaimant(town, isFree).userId);
    await agent(listingFeedApi.claim, { code: codeIn(await agent(listingFeedApi.sendClaimCode)) });
  },

  grant: (town) =>
    grantTo(
      town,
      pickClaimant(town, () => true),
    ),
};

export const weights = {
  ...{ addHomeThatIsHere: 1, typeInItsHome: 1, changePrice: 1, changeAgent: 1, changeStatus: 1 },
  ...{ hide: 1, drop: 1, changeOpenHouse: 1, claim: 1, grant: 1 },
};

const followed = (town) =>
  [...town.feedHomes.values()].flatMap((home) => {
    const listing = listingOf(town.rows, home);
    return listing ? { home, listing } : [];
  });

const unclaimed = (town) => followed(town).filter(({ listing }) => !listing.agentId);
const isHeld = ({ rows }) => rows.feedWalks.some(({ heldRemovals }) => heldRemovals > 0);

export const invariants = {
  'the feed never fails': ({ rows }) => rows.feedWalks.filter(({ lastError }) => lastError),

  'each home that the feed offers is here, and not with someone who is no longer an agent': (
    town,
  ) =>
    offered(town).filter((home) => {
      const listing = listingOf(town.rows, home);
      return !listing || has(town.rows.users, { id: listing.agentId, role: ['buyer', 'seller'] });
    }),

  'a home that the feed hides is not public': (town) =>
    inFeed(town).filter((home) => !mayShow(home) && listingOf(town.rows, home)?.isPublic),

  'an unclaimed home is for sale while the feed offers it, at its price': (town) =>
    unclaimed(town).filter(({ home, listing: { status, price } }) =>
      offered(town).includes(home)
        ? !isOnMarket(status) || Number(price) !== home.ListPrice
        : isOnMarket(status) && !isHeld(town),
    ),

  "an unclaimed home for sale is one of the feed's": (town) =>
    where(town.rows.listings, { agentId: null, status: ['active', 'under_offer'] }).filter(
      ({ id }) => !has(town.rows.feedHomes, { listingId: id }),
    ),

  'an unclaimed home has only open houses that the feed lists': (town) =>
    where(comingEvents(town), {
      listingId: unclaimed(town).map(({ listing }) => listing.id),
    }).filter(
      ({ start, end }) =>
        start > town.now &&
        !has(inFeed(town, 'OpenHouse'), {
          OpenHouseStatus: 'Active',
          OpenHouseStartTime: start,
          OpenHouseEndTime: end,
        }),
    ),

  'an agent who has claimed a member ID, and can act, is not left without its homes': (town) =>
    unclaimed(town).filter(
      ({ home, listing }) =>
        isOnMarket(listing.status) &&
        has(town.rows.feedClaims, {
          memberId: home.ListAgentMlsId,
          agentId: verifiedAgents(town.rows),
        }),
    ),

  'a hidden home that never had an agent here keeps no address, nor do the notices about it': (
    town,
  ) =>
    unclaimed(town).filter(({ home, listing: { id, address } }) => {
      if (mayShow(home) || sellingSide(town.rows, id).length > 0) return false;
      const notices = town.rows.notifications.filter(({ data }) => data.listingId === id);
      return JSON.stringify([address, notices]).includes(home.UnparsedAddress);
    }),
};
