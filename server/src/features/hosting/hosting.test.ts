import { randomUUID } from 'node:crypto';
import { api } from '@open-house/contract/api';
import { UNKNOWN_AGENT_CODE } from '@open-house/contract/buyers/endpoints';
import { NOT_ALLOWED, NOT_FOUND } from '@open-house/contract/core/errors';
import { DAY, later, MINUTE } from '@open-house/contract/core/time';
import { eventsApi } from '@open-house/contract/events/endpoints';
import {
  EVENT_IS_OVER,
  GUEST_LEFT_FEEDBACK,
  hostingApi,
} from '@open-house/contract/hosting/endpoints';
import { VISIT_ID_TAKEN } from '@open-house/contract/visits/check-in-rules';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import Papa from 'papaparse';
import { beforeEach, describe, expect, test } from 'vitest';
import { noticesOf } from '../../../test/notices';
import { OPINIONS } from '../../../test/cast';
import { expectRefusal, TEST_START, useTestServer } from '../../../test/test-server';
import { browserOf } from '../door/browser.test-data';
import { signInAtKiosk } from '../door/kiosk.test-data';
import { clientVisits } from '../visits/owners';

const { server, cast } = useTestServer();

let agent, listing, event, eventId;
beforeEach(async () => {
  server.clock.set(TEST_START);
  agent = await cast.agent();
  listing = await cast.listing(agent);
  event = await cast.event(agent, listing);
  eventId = event.id;
});

const attendeesFor = async (person) => (await person.call(visitsApi.attendees, { eventId })).items;

test("a stand-in cannot match their client's earlier anonymous visit to a code", async () => {
  const standIn = await cast.agent();
  const client = await cast.buyer({ agentCode: standIn.agentCode });
  await cast.checkIn(client, event);
  await cast.checkIn(await cast.buyer(), event);
  await cast.addGuest(agent, event, { guestName: 'Gus Guest' });
  server.clock.advance(MINUTE);
  await agent.call(hostingApi.handOver, { eventId, agentCode: standIn.agentCode });

  expect(await attendeesFor(standIn)).toMatchObject([{ label: 'Gus Guest' }]);
  const { bytes } = await standIn.call(hostingApi.exportAttendees, { eventId });
  expect(Buffer.from(bytes).toString()).not.toContain(client.anonCode);
  expect(await attendeesFor(agent)).toHaveLength(3);
});

describe('handing over', () => {
  let standIn;
  const handTo = ({ agentCode }) => agent.call(hostingApi.handOver, { eventId, agentCode });
  const titlesFor = async (person) =>
    (await noticesOf(server, person, 'event_handed_over')).map(({ title }) => title);

  beforeEach(async () => {
    standIn = await cast.agent({ displayName: 'Sasha Stand' });
    await handTo(standIn);
  });

  test('the stand-in is told once and gets the console, which the listing agent keeps', async () => {
    await handTo(standIn);
    expect(await titlesFor(standIn)).toEqual(['Alex Agent asked you to host']);
    expect(await titlesFor(agent)).toEqual([]);
    expect((await standIn.call(eventsApi.hosting)).items).toMatchObject([
      { id: eventId, qrToken: event.qrToken },
    ]);
    await cast.addGuest(standIn, event);
    expect(await attendeesFor(standIn)).toHaveLength(1);
    expect(await agent.call(hostingApi.overview, { eventId })).toMatchObject({
      figures: { visits: 1 },
      standIn: { name: 'Sasha Stand' },
    });
    expect((await browserOf(server).open(event.checkInUrl)).html).toContain('Sasha Stand');
  });

  test("they get nothing else: not the listing's tools, its other events, or a say over this one", async () => {
    const other = await cast.event(agent, listing, { start: later(server.clock.now(), DAY) });
    await expectRefusal(standIn.call(visitsApi.attendees, { eventId: other.id }), NOT_ALLOWED);
    const owners = Object.values(api)
      .flatMap((endpoints) => Object.values(endpoints))
      .filter(({ access }) => ['listingAgent', 'listingSide', 'eventAgent'].includes(access))
      .filter(({ path, upload }) => !upload && path.split(':').length === 2);
    expect(owners).toContain(hostingApi.handOver);
    for (const endpoint of owners)
      await expectRefusal(standIn.call(endpoint, { eventId, listingId: listing.id }), NOT_ALLOWED);
  });

  test('once replaced they lose the console, but the entries that they had queued are accepted', async () => {
    const checkedInAt = server.clock.now();
    server.clock.advance(10 * MINUTE);
    await agent.call(hostingApi.takeBack, { eventId });

    expect(await titlesFor(standIn)).toContain("You're no longer hosting");
    await expectRefusal(attendeesFor(standIn), NOT_ALLOWED);
    expect(await standIn.call(eventsApi.get, { eventId })).not.toHaveProperty('qrToken');
    await cast.addGuest(standIn, event, { guestName: 'Gus Guest', checkedInAt });
    expect(await attendeesFor(agent)).toMatchObject([{ label: 'Gus Guest', checkedInAt }]);
  });

  test("a client's anonymous visit stays hidden from a stand-in who has been replaced", async () => {
    const client = await cast.buyer({ agentCode: standIn.agentCode });
    await cast.checkIn(client, event);
    await agent.call(hostingApi.takeBack, { eventId });

    const known = server.db.selectFrom(clientVisits(standIn.id).as('visits')).select('id');
    expect(await known.execute()).toEqual([]);
    const theirOwn = await cast.event(standIn, await cast.listing(standIn));
    expect(await client.call(visitsApi.doorstep, { eventId: theirOwn.id })).toMatchObject({
      metHostAnonymously: true,
    });
  });

  test('an unverified agent cannot be named, nor anyone once the event is over', async () => {
    await expectRefusal(handTo(await cast.agent({ status: 'pending' })), UNKNOWN_AGENT_CODE);
    server.clock.advance(DAY);
    await expectRefusal(handTo(standIn), EVENT_IS_OVER);
  });
});

describe('removing a guest', () => {
  const remove = (visitId, from = event) =>
    agent.call(hostingApi.removeGuest, { eventId: from.id, visitId });

  test('the entry does not come back by a resend, later or at the same moment', async () => {
    const ids = Array.from({ length: 10 }, () => randomUUID());
    const send = (id) => cast.addGuest(agent, event, { id });
    await Promise.all(ids.map(send));
    await Promise.all(ids.flatMap((id) => [remove(id), send(id), send(id)]));
    await Promise.all(ids.map(send));
    expect(await attendeesFor(agent)).toEqual([]);
  });

  test('a visit from the app and one from the door page both stay, and answer the host alike', async () => {
    await cast.checkIn(await cast.buyer(), event);
    await browserOf(server).checkIn(event);
    const both = await attendeesFor(agent);
    expect(both).toMatchObject([{ guest: false }, { guest: false }]);
    for (const { id } of both) {
      await expectRefusal(remove(id), NOT_FOUND);
      await expectRefusal(cast.addGuest(agent, event, { id }), VISIT_ID_TAKEN);
    }
  });

  test('a kiosk guest who has left feedback stays', async () => {
    const id = randomUUID();
    await (await signInAtKiosk(agent, event, browserOf(server), id)).submit(OPINIONS);
    await expectRefusal(remove(id), GUEST_LEFT_FEEDBACK);
  });

  test("another event's guest stays", async () => {
    const id = randomUUID();
    await cast.addGuest(agent, event, { id });
    await expectRefusal(remove(id, await cast.event(agent, listing)), NOT_FOUND);
  });
});

test("the export has a row for each visit, in a CRM's columns and the home's time, with no formula", async () => {
  const buyer = await cast.buyer({ preapproved: true, downPayment: '$60,000' });
  await cast.checkIn(buyer, event);
  await cast.feedback(buyer, event, { comment: '=HYPERLINK("x")\nsecond line' });
  server.clock.advance(MINUTE);
  await cast.addGuest(agent, event, {
    guestName: 'Thị Mai Nguyễn',
    phone: '6175550100',
    textConsent: true,
  });

  const { name, bytes } = await agent.call(hostingApi.exportAttendees, { eventId });
  expect(name).toBe('12 Elm Street attendees 2037-03-01.csv');
  const text = new TextDecoder().decode(bytes);
  expect(Papa.parse(text, { header: true, skipEmptyLines: true }).data).toMatchObject([
    {
      'First Name': `Buyer #${buyer.anonCode}`,
      'Checked In': '2037-03-01 13:00',
      Preapproved: 'Yes',
      'First-Time Buyer': '',
      'Down Payment': '60000',
      Notes: `'=HYPERLINK("x")\nsecond line`,
    },
    {
      'First Name': 'Thị Mai',
      'Last Name': 'Nguyễn',
      Phone: '(617) 555-0100',
      'Text Consent': 'Yes',
    },
  ]);
});

test('the export gives a deleted account no first and last name', async () => {
  const buyer = await cast.buyer();
  await cast.checkIn(buyer, event, { anonymous: false });
  await buyer.call(api.accounts.deleteAccount);
  const { bytes } = await agent.call(hostingApi.exportAttendees, { eventId });
  expect(new TextDecoder().decode(bytes)).toContain('Former user,,');
});
