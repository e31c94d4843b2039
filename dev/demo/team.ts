import { randomUUID } from 'node:crypto';
import { DAY, HOUR, later, MINUTE, type Instant } from '@open-house/contract/core/time';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { spanFrom } from '@open-house/contract/events/span';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import { teamsApi } from '@open-house/contract/teams/endpoints';
import type { InvitedSeat } from '@open-house/contract/teams/team';
import { teamworkApi } from '@open-house/contract/teamwork/endpoints';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import type { Person } from '../people';
import { cycle } from './cycle';
import type { Demo, DemoAgent, DemoHome } from './demo';
import { weekendStart } from './open-houses';

const GUESTS = [
  ['Miriam Adler', 'Kwame Boateng', 'Tess Calloway'],
  ['Ivan Petrov', 'Lucía Ferrer'],
];

async function startTeam({ lead, agents, assistant }: Demo['people']['team']): Promise<void> {
  const { id: teamId } = await lead.call(teamsApi.start, { name: 'The Bell Group' });
  const admit = async (person: Person, seat: InvitedSeat): Promise<unknown> =>
    person.call(teamsApi.join, await lead.call(teamsApi.invite, { teamId, seat }));
  for (const agent of agents) await admit(agent, 'agent');
  await admit(assistant, 'assistant');
}

async function schedule(
  { people }: Demo,
  { listing }: DemoHome,
  host: DemoAgent,
  start: Instant,
): Promise<string> {
  const plan = { listingId: listing.id, hostId: host.id, ...spanFrom(start, 2 * HOUR) };
  return (await people.team.assistant.call(eventsApi.create, { type: 'open_house', ...plan })).id;
}

/** Each of its agents has hosted at one of the lead's listings, and will again. */
export async function addTeam(demo: Demo): Promise<void> {
  const { clock, now, people, homes } = demo;
  const { lead, agents } = people.team;
  const teamHomes = homes.all.filter(({ agent }) => agent === lead);
  clock.set(later(now, -20 * DAY));
  await startTeam(people.team);
  for (const { listing } of teamHomes)
    await lead.call(teamworkApi.markListing, { listingId: listing.id, isTeams: true });

  for (const [index, host] of agents.entries()) {
    const home = cycle(teamHomes, index);
    clock.set(weekendStart(later(now, -2 * DAY), home, -1, index));
    const eventId = await schedule(demo, home, host, clock.now());
    for (const [number, guestName] of cycle(GUESTS, index).entries()) {
      clock.advance(20 * MINUTE);
      const guest = {
        guestName,
        phone: `718-555-01${index + 4}${number}`,
        textConsent: number < 2,
      };
      await host.call(visitsApi.addGuest, {
        id: randomUUID(),
        eventId,
        anonymous: false,
        represented: false,
        ...guest,
      });
    }
    clock.set(now);
    await schedule(demo, home, host, weekendStart(now, home, 2, index));
  }

  const wanted = cycle(teamHomes, 0);
  await cycle(people.otherBuyers, 2).call(showingsApi.request, {
    listingId: wanted.listing.id,
    slots: [later(weekendStart(now, wanted, 0, 0), DAY)],
  });
}
