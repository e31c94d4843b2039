import { randomUUID } from 'node:crypto';
import { buyersApi } from '@open-house/contract/buyers/endpoints';
import { TOO_MANY_TRIES } from '@open-house/contract/core/errors';
import { DAY, HOUR, later, MINUTE } from '@open-house/contract/core/time';
import { eventsApi } from '@open-house/contract/events/endpoints';
import {
  ALREADY_CHECKED_IN,
  HOME_NOT_LOCATED,
  NOT_LIVE,
  PROOF_NEEDED,
  TOO_OLD,
  VISIT_ID_TAKEN,
  WRONG_CODE,
} from '@open-house/contract/visits/check-in-rules';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import { beforeEach, describe, expect, test } from 'vitest';
import { HOME } from '../../../test/cast';
import { openLive } from '../../../test/live-client';
import { noticesOf } from '../../../test/notices';
import { expectRefusal, useTestServer } from '../../../test/test-server';

const { server, cast } = useTestServer();
const METERS_PER_DEGREE = 111_195;

let agent, seller, listing, event, buyer;
beforeEach(async () => {
  ({ agent, seller, listing, event } = await cast.openHouse());
  buyer = await cast.buyer({ preapproved: true, downPayment: '$60,000' });
});

const attendeesFor = async (person) =>
  (await person.call(visitsApi.attendees, { eventId: event.id })).items;
const northOfHome = (meters) => ({
  qrToken: undefined,
  location: { lat: HOME.lat + meters / METERS_PER_DEGREE, lng: HOME.lng },
});

describe('what the host sees', () => {
  test('an anonymous visit is stored with no buyer, and shows a code and the answers', async () => {
    const visit = await cast.checkIn(buyer, event);
    expect(visit).toMatchObject({ buyerId: null, anonymous: true, represented: false });
    expect(await attendeesFor(agent)).toMatchObject([
      {
        label: `Buyer #${buyer.anonCode}`,
        profileSnapshot: { preapproved: true, downPayment: '60000' },
      },
    ]);
  });

  test('a named visit has no code, and its phone reaches the agent but not the seller', async () => {
    await cast.checkIn(buyer, event, {
      anonymous: false,
      phone: '(617) 555-0100',
      textConsent: true,
    });
    expect(await attendeesFor(agent)).toMatchObject([
      { label: 'Bea Buyer', anonCode: null, phone: '+16175550100', textConsent: true },
    ]);
    expect(await attendeesFor(seller)).toMatchObject([{ label: 'Bea Buyer', phone: null }]);
  });

  test("a represented buyer shows their agent's details in place of their own, and the agent hears", async () => {
    const rep = await cast.agent({ displayName: 'Robin Rep', phone: '401-555-0111' });
    await buyer.call(buyersApi.saveProfile, { agentCode: rep.agentCode });
    await cast.checkIn(buyer, event, { anonymous: false, phone: '617-555-0100' });
    expect(await attendeesFor(agent)).toMatchObject([
      { represented: true, phone: null, buyerAgent: { name: 'Robin Rep', phone: '+14015550111' } },
    ]);
    expect(await noticesOf(server, rep, 'client_checked_in')).toHaveLength(1);
  });

  test("a buyer's agent who has been rejected hears no more", async () => {
    const rep = await cast.agent();
    await buyer.call(buyersApi.saveProfile, { agentCode: rep.agentCode });
    await cast.setAgentStatus(rep, 'rejected');
    await cast.checkIn(buyer, event);
    expect(await noticesOf(server, rep, 'client_checked_in')).toEqual([]);
  });

  test("an anonymous visit to the buyer's own agent does not point back at that agent's clients", async () => {
    await buyer.call(buyersApi.saveProfile, { agentCode: agent.agentCode });
    expect(await buyer.call(visitsApi.doorstep, { eventId: event.id })).toMatchObject({
      hostIsOwnAgent: true,
      metHostByName: true,
    });
    await cast.checkIn(buyer, event);
    expect(await attendeesFor(agent)).toMatchObject([{ represented: true, buyerAgent: null }]);
    expect(await noticesOf(server, agent, 'client_checked_in')).toEqual([]);
  });

  test('held-back answers leave no trace, and later edits change nothing', async () => {
    await cast.checkIn(buyer, event, { answers: { preapproved: true, downPayment: null } });
    await buyer.call(buyersApi.saveProfile, { preapproved: false });
    expect((await attendeesFor(agent))[0].profileSnapshot).toEqual({ preapproved: true });
  });

  test('a private showing gets a one-off code, and counts as meeting the host by name', async () => {
    const showing = await cast.event(agent, listing, { type: 'private' });
    const { anonCode } = await cast.checkIn(buyer, showing);
    expect(anonCode).toHaveLength(5);
    expect(anonCode).not.toBe(buyer.anonCode);
    expect(await buyer.call(visitsApi.doorstep, { eventId: event.id })).toMatchObject({
      metHostByName: true,
    });
  });

  test('the doorstep tells a buyer how this host has met them, at any of their homes', async () => {
    await cast.checkIn(buyer, event, { anonymous: false });
    const next = await cast.event(agent, await cast.listing(agent, { address: '3 Ash Court' }));
    const elsewhere = (await cast.openHouse()).event;
    expect(await buyer.call(visitsApi.doorstep, { eventId: next.id })).toMatchObject({
      metHostByName: true,
      metHostAnonymously: false,
    });
    expect(await buyer.call(visitsApi.doorstep, { eventId: elsewhere.id })).toMatchObject({
      metHostByName: false,
    });
  });

  test('host and seller are told at once that visits changed', async () => {
    const sockets = [await openLive(server, agent), await openLive(server, seller)];
    await cast.checkIn(buyer, event);
    for (const { messages } of sockets)
      await expect
        .poll(() => messages)
        .toContainEqual({ type: 'changed', topic: 'visits', id: expect.any(String) });
  });
});

describe('proof of being there', () => {
  test('only the host is given the token and the code', async () => {
    for (const person of [buyer, seller, cast.stranger]) {
      const seen = JSON.stringify(await person.call(eventsApi.get, { eventId: event.id }));
      expect(seen).not.toContain(event.qrToken);
      expect(seen).not.toContain(event.checkInCode);
    }
  });

  test('199 m is near enough and 201 m is not', async () => {
    await expect(cast.checkIn(buyer, event, northOfHome(200.9))).rejects.toThrow(
      "You're 201 m away",
    );
    await expect(cast.checkIn(buyer, event, northOfHome(199))).resolves.toMatchObject({
      eventId: event.id,
    });
  });

  test('a wrong token, no proof and a home with no coordinates are each named', async () => {
    await expectRefusal(cast.checkIn(buyer, event, { qrToken: 'guess' }), WRONG_CODE);
    await expectRefusal(cast.checkIn(buyer, event, { qrToken: undefined }), PROOF_NEEDED);
    const unlocated = await cast.event(agent, await cast.listing(agent, { lat: null, lng: null }));
    await expectRefusal(cast.checkIn(buyer, unlocated, northOfHome(0)), HOME_NOT_LOCATED);
  });

  test('the short code works in lower case, and ten wrong ones close it for ten minutes', async () => {
    const typeCode = (checkInCode) =>
      buyer.call(visitsApi.checkInByCode, { checkInCode, id: randomUUID(), anonymous: true });
    for (let guess = 0; guess < 10; guess += 1) await expectRefusal(typeCode('AAAAAA'), WRONG_CODE);
    await expectRefusal(typeCode(event.checkInCode), TOO_MANY_TRIES);
    server.clock.advance(10 * MINUTE);
    await expect(typeCode(event.checkInCode.toLowerCase())).resolves.toMatchObject({
      eventId: event.id,
    });
  });

  test('the door opens at the start and shuts 30 minutes after the end', async () => {
    const coming = await cast.event(agent, listing, { start: later(server.clock.now(), DAY) });
    server.clock.set(later(coming.start, -1));
    await expectRefusal(cast.checkIn(buyer, coming), NOT_LIVE);
    server.clock.set(later(coming.end, 30 * MINUTE - 1));
    await cast.checkIn(buyer, coming);
    server.clock.advance(1);
    await expectRefusal(cast.checkIn(await cast.buyer(), coming), NOT_LIVE);
  });
});

describe('sending twice, and late', () => {
  test('the same id returns the first success, even after the event; another id is refused', async () => {
    const first = await cast.checkIn(buyer, event);
    await expectRefusal(cast.checkIn(buyer, event, { anonymous: false }), ALREADY_CHECKED_IN);
    expect(await cast.checkIn(buyer, event, { id: first.id })).toEqual(first);
    server.clock.advance(DAY);
    expect(await cast.checkIn(buyer, event, { id: first.id })).toEqual(first);
    expect(await attendeesFor(agent)).toHaveLength(1);
  });

  test("somebody else's visit id gives nothing of that visit", async () => {
    const { id } = await cast.checkIn(buyer, event);
    await expectRefusal(cast.checkIn(await cast.buyer(), event, { id }), VISIT_ID_TAKEN);
    await expectRefusal(cast.addGuest(agent, event, { id }), VISIT_ID_TAKEN);
  });

  test('twenty racing check-ins make one visit', async () => {
    const outcomes = await Promise.allSettled(
      Array.from({ length: 20 }, () => cast.checkIn(buyer, event)),
    );
    expect(outcomes.filter(({ reason }) => reason?.code === ALREADY_CHECKED_IN.code)).toHaveLength(
      19,
    );
    expect(await attendeesFor(agent)).toHaveLength(1);
  });

  test('a queued check-in is judged at its own time, for 90 days', async () => {
    const [checkedInAt, slowBuyer] = [server.clock.now(), await cast.buyer()];
    server.clock.advance(90 * DAY);
    await cast.checkIn(buyer, event, { checkedInAt });
    server.clock.advance(1);
    await expectRefusal(cast.checkIn(slowBuyer, event, { checkedInAt }), TOO_OLD);
    expect(await attendeesFor(agent)).toMatchObject([{ checkedInAt, arrivedLate: true }]);
  });

  test('a phone whose clock is five hours fast is corrected', async () => {
    const trueTime = server.clock.now();
    server.clock.advance(DAY);
    const times = {
      checkedInAt: later(trueTime, 5 * HOUR),
      sentAt: later(server.clock.now(), 5 * HOUR),
    };
    expect(await cast.checkIn(buyer, event, times)).toMatchObject({ checkedInAt: trueTime });
  });

  test("a host's entry is kept however late it comes, once, even if their verification lapsed", async () => {
    const entry = { id: randomUUID(), guestName: 'Gus Guest', checkedInAt: server.clock.now() };
    await cast.setAgentStatus(agent, 'pending');
    const now = server.clock.now();
    server.clock.advance(120 * DAY);
    await cast.addGuest(agent, event, entry);
    await cast.addGuest(agent, event, entry);
    expect(await attendeesFor(seller)).toMatchObject([
      { label: 'Gus Guest', guest: true, checkedInAt: now },
    ]);
  });
});
