import { calendarApi } from '@open-house/contract/calendar/endpoints';
import { closingsApi } from '@open-house/contract/closings/endpoints';
import { NOT_ALLOWED, VERIFICATION_REQUIRED } from '@open-house/contract/core/errors';
import { DAY, HOUR, later } from '@open-house/contract/core/time';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { NOT_A_POSSIBLE_HOST } from '@open-house/contract/events/event-rules';
import { spanFrom } from '@open-house/contract/events/span';
import { DRAFTS_ONLY, listingsApi } from '@open-house/contract/listings/endpoints';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import { NOT_A_WORKING_AGENT } from '@open-house/contract/teams/endpoints';
import { expect, test } from 'vitest';
import { takeNotices } from '../../../test/notices';
import { expectRefusal, useTestServer } from '../../../test/test-server';
import { acceptOffer } from '../closings/closing.test-data';

const { server, cast } = useTestServer();

const tomorrow = () => later(server.clock.now(), DAY);

test("an assistant prepares a draft for an agent, the team's lead unless they say, and publishes nothing", async () => {
  const { teamLead, agent, teamAgent, assistant } = await cast.team();
  const draftBy = (person, facts) => cast.listing(person, { status: 'draft', ...facts });
  await expectRefusal(cast.listing(assistant), DRAFTS_ONLY);
  await expectRefusal(draftBy(assistant, { agentId: assistant.id }), NOT_A_WORKING_AGENT);
  await expectRefusal(
    draftBy(assistant, { agentId: (await cast.agent()).id }),
    NOT_A_WORKING_AGENT,
  );
  await expectRefusal(draftBy(teamAgent, { agentId: agent.id }), NOT_ALLOWED);
  expect((await draftBy(assistant)).agentId).toBe(teamLead.id);

  const { id: listingId } = await draftBy(assistant, { agentId: agent.id });
  expect(await takeNotices(server, agent, 'team_changed')).toMatchObject([
    { title: 'Ash Assistant started a draft for you' },
  ]);
  const edit = (person, changes) => person.call(listingsApi.update, { listingId, ...changes });
  await edit(assistant, { beds: 5 });
  await expectRefusal(edit(assistant, { status: 'active' }), DRAFTS_ONLY);
  await expectRefusal(edit(assistant, { status: 'withdrawn' }), DRAFTS_ONLY);

  expect(await edit(agent, { status: 'active' })).toMatchObject({ beds: 5, status: 'active' });
  await expectRefusal(edit(assistant, { beds: 6 }), VERIFICATION_REQUIRED);
});

test('an assistant schedules, moves and cancels, but neither hosts nor gets the door', async () => {
  const { agent, teamAgent, assistant } = await cast.team();
  const listing = await cast.listing(agent);
  await expectRefusal(
    cast.event(assistant, listing, { hostId: assistant.id }),
    NOT_A_POSSIBLE_HOST,
  );

  const event = await cast.event(assistant, listing, { start: tomorrow(), hostId: teamAgent.id });
  expect(event).toMatchObject({ hostName: 'Tam Teammate', viewerPart: 'team', mayChange: true });
  expect([event.qrToken, event.checkInCode, event.checkInUrl]).toEqual(Array(3).fill(undefined));

  const moved = spanFrom(later(tomorrow(), HOUR), HOUR);
  expect(await assistant.call(eventsApi.update, { eventId: event.id, ...moved })).toMatchObject(
    moved,
  );
  expect((await assistant.call(eventsApi.cancel, { eventId: event.id })).status).toBe('cancelled');
});

test("an assistant is warned of the host's clash at a team listing, and sees none at another", async () => {
  const { teamId, teamLead, assistant } = await cast.team();
  const newcomer = await cast.agent();
  const own = await cast.listing(newcomer, { address: '1 Own Way' });
  await cast.joinTeam(teamLead, teamId, newcomer);
  const shared = await cast.listing(newcomer, { address: '2 Team Way' });
  const span = spanFrom(tomorrow(), HOUR);
  for (const listing of [own, shared]) await cast.event(newcomer, listing, span);

  const question = { listingId: shared.id, hostId: newcomer.id, ...span };
  const { clashes } = await assistant.call(calendarApi.clashes, question);
  expect(clashes).toMatchObject([{ kind: 'hosting', address: '2 Team Way' }]);
});

test("an assistant answers a showing request without the buyer's phone or email", async () => {
  const { agent, assistant } = await cast.team();
  const { id: listingId } = await cast.listing(agent);
  const slot = tomorrow();
  const buyer = await cast.buyer();
  const { id: requestId } = await buyer.call(showingsApi.request, { listingId, slots: [slot] });

  const inboxOf = async (person) => (await person.call(showingsApi.inbox, {})).items;
  expect(await inboxOf(agent)).toMatchObject([{ buyerContact: { email: buyer.email } }]);
  expect(await inboxOf(assistant)).toMatchObject([{ buyerContact: null, mayAnswer: true }]);

  const { eventId } = await assistant.call(showingsApi.confirm, { requestId, slot });
  expect((await buyer.call(eventsApi.get, { eventId })).hostName).toBe('Alex Agent');

  const phoned = await agent.call(showingsApi.enter, {
    listingId,
    slot: later(slot, 2 * HOUR),
    kind: 'showing',
    name: 'Pat Caller',
    phone: '617-555-0142',
    isBuyer: true,
  });
  const readBy = async (person) =>
    JSON.stringify(await person.call(showingsApi.get, { requestId: phoned.id }));
  expect(await readBy(agent)).toContain('555-0142');
  expect(await readBy(assistant)).not.toContain('555-0142');
});

test("an assistant keeps a closing's steps, and does not end the sale", async () => {
  const { agent, assistant } = await cast.team();
  const closingId = await acceptOffer(server, { agent, listing: await cast.listing(agent) });
  const [closing] = (await assistant.call(closingsApi.mine, {})).items;
  expect(closing).toMatchObject({ id: closingId, yourRole: 'team' });

  const due = closing.acceptedOn;
  await assistant.call(closingsApi.addStep, { closingId, title: 'Order the survey', due });
  const dueSteps = async (person) => (await person.call(closingsApi.dueSteps, {})).items;
  const { id } = (await dueSteps(assistant)).find(({ title }) => title === 'Order the survey');
  await assistant.call(closingsApi.tickStep, { closingId, milestoneId: id, done: true });

  expect(await dueSteps(agent)).not.toContainEqual(expect.objectContaining({ id }));
  await expectRefusal(assistant.call(closingsApi.finish, { closingId }), VERIFICATION_REQUIRED);
});
