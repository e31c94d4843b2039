import { randomUUID } from 'node:crypto';
import { agentsApi } from '@open-house/contract/agents/endpoints';
import { buyersApi } from '@open-house/contract/buyers/endpoints';
import { createClient } from '@open-house/contract/core/client';
import { HOUR, later, MINUTE } from '@open-house/contract/core/time';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { feedbackApi } from '@open-house/contract/feedback/endpoints';
import { listingPeopleApi } from '@open-house/contract/listing-people/endpoints';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import { teamsApi } from '@open-house/contract/teams/endpoints';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import { register } from '../../dev/people';
import { grantAdmin } from '../src/features/accounts/grant-admin';

export const HOME = {
  address: '12 Elm Street',
  city: 'Cambridge',
  state: 'MA',
  zip: '02139',
  price: '500000',
  beds: 3,
  baths: 2,
  type: 'single',
  description: 'A sunny colonial.',
  status: 'active',
  lat: 42.3656,
  lng: -71.104,
};

const ZIP_IN = {
  CT: '06103',
  FL: '33602',
  ME: '04101',
  NH: '03301',
  NY: '10025',
  RI: '02903',
  VT: '05401',
};

export const LICENSE = {
  licenseNo: '9501234',
  memberId: 'CN20417',
  state: 'MA',
  brokerage: 'Harbor Realty',
  phone: '617-555-0142',
};

export const OPINIONS = {
  overall: 4,
  condition: 4,
  priceOpinion: 'fair',
  interest: 'maybe',
  comment: 'Lovely light.',
};

/** Makes people and things through the API, for server, native and browser tests alike. */
export function castOf(server, addAccount = ({ url }, account) => register(url, account)) {
  const signUp = (role, displayName) =>
    addAccount(server, { role, displayName, email: `${role}-${randomUUID()}@example.test` });
  // One a month, since a session expires when a test moves the clock far enough.
  const adminByMonth = {};

  const cast = {
    /** Calls with no account. */
    stranger: { call: (endpoint, args) => createClient({ serverUrl: server.url })(endpoint, args) },
    signUp,

    async admin() {
      if (server.admin) return server.admin;
      const admin = await signUp('buyer', 'Ada Admin');
      await grantAdmin(server.db, admin.email);
      return admin;
    },

    async agent({ displayName = 'Alex Agent', status = 'verified', ...license } = {}) {
      const agent = await signUp('agent', displayName);
      const { agentCode } = await agent.call(agentsApi.saveProfile, { ...LICENSE, ...license });
      if (status !== 'pending') await cast.setAgentStatus(agent, status);
      return { ...agent, agentCode };
    },

    async setAgentStatus(agent, status) {
      const admin = await (adminByMonth[server.clock.now().slice(0, 7)] ??= cast.admin());
      await admin.call(agentsApi.setStatus, { userId: agent.id, status });
    },

    async buyer({ displayName = 'Bea Buyer', ...profile } = {}) {
      const buyer = await signUp('buyer', displayName);
      const { anonCode } = await buyer.call(buyersApi.saveProfile, profile);
      return { ...buyer, anonCode };
    },

    async seller(agent, listing, displayName = 'Sam Seller') {
      const seller = await signUp('seller', displayName);
      const { code } = await agent.call(listingsApi.inviteSeller, { listingId: listing.id });
      await seller.call(listingsApi.acceptInvite, { code });
      return seller;
    },

    async coAgent(agent, listing, displayName = 'Cam Coagent') {
      const coAgent = await cast.agent({ displayName });
      const { code } = await agent.call(listingPeopleApi.inviteCoAgent, { listingId: listing.id });
      await coAgent.call(listingPeopleApi.joinAsCoAgent, { code });
      return coAgent;
    },

    async joinTeam(lead, teamId, person, seat = 'agent') {
      const { code } = await lead.call(teamsApi.invite, { teamId, seat });
      await person.call(teamsApi.join, { code });
      return person;
    },

    /** Its lead, two agents in the order in which they joined, and an assistant with no license. */
    async team() {
      const [teamLead, agent, teamAgent, assistant] = await Promise.all([
        cast.agent({ displayName: 'Lee Leader' }),
        cast.agent(),
        cast.agent({ displayName: 'Tam Teammate' }),
        signUp('agent', 'Ash Assistant'),
      ]);
      const { id: teamId } = await teamLead.call(teamsApi.start, { name: 'Harbor Team' });
      await cast.joinTeam(teamLead, teamId, agent);
      await cast.joinTeam(teamLead, teamId, teamAgent);
      await cast.joinTeam(teamLead, teamId, assistant, 'assistant');
      return { teamId, teamLead, agent, teamAgent, assistant };
    },

    listing: (agent, facts = {}) =>
      agent.call(listingsApi.create, { ...HOME, zip: ZIP_IN[facts.state] ?? HOME.zip, ...facts }),

    /** Live now, unless given other times. */
    event(agent, listing, { start = later(server.clock.now(), -10 * MINUTE), ...plan } = {}) {
      const event = { type: 'open_house', start, end: later(start, 2 * HOUR), ...plan };
      return agent.call(eventsApi.create, { listingId: listing.id, ...event });
    },

    async openHouse(facts = {}) {
      const agent = await cast.agent();
      const listing = await cast.listing(agent, facts);
      return {
        agent,
        listing,
        seller: await cast.seller(agent, listing),
        event: await cast.event(agent, listing),
      };
    },

    checkIn: (buyer, event, choices = {}) =>
      buyer.call(visitsApi.checkIn, {
        id: randomUUID(),
        eventId: event.id,
        qrToken: event.qrToken,
        anonymous: true,
        ...choices,
      }),

    addGuest: (host, event, choices = {}) =>
      host.call(visitsApi.addGuest, {
        id: randomUUID(),
        eventId: event.id,
        anonymous: !choices.guestName,
        represented: false,
        ...choices,
      }),

    feedback: (buyer, event, opinions = {}) =>
      buyer.call(feedbackApi.save, { eventId: event.id, ...OPINIONS, ...opinions }),
  };
  return cast;
}
