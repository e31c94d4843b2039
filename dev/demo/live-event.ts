import { randomUUID } from 'node:crypto';
import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { createClient, type Call } from '@open-house/contract/core/client';
import { HOUR, later, MINUTE } from '@open-house/contract/core/time';
import { doorQuestionsApi } from '@open-house/contract/door-questions/endpoints';
import { eventsApi } from '@open-house/contract/events/endpoints';
import type { Event } from '@open-house/contract/events/event';
import { feedbackApi } from '@open-house/contract/feedback/endpoints';
import { rsvpsApi } from '@open-house/contract/rsvps/endpoints';
import { standingCodesApi } from '@open-house/contract/standing-codes/endpoints';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import type { LocalServer } from '../local-server';
import { PASSWORD } from '../people';
import { OPINIONS } from './open-houses';
import { BUYER_NAMES, DEMO_EMAILS, emailOf } from './people';

const HALF_HOUR = 30 * MINUTE;

async function signIn(serverUrl: string, email: string): Promise<Call> {
  const credentials = { email, password: PASSWORD };
  const { token } = await createClient({ serverUrl })(accountsApi.signIn, credentials);
  return createClient({ serverUrl, token });
}

/** Five say that they are coming, and two of them have been round already. */
async function addVisitors(serverUrl: string, { id: eventId, qrToken }: Event): Promise<void> {
  for (const [index, name] of BUYER_NAMES.slice(0, 5).entries()) {
    const call = await signIn(serverUrl, emailOf(name));
    await call(rsvpsApi.save, { eventId });
    const opinions = index < 2 && OPINIONS[index];
    if (!opinions) continue;
    await call(visitsApi.checkIn, { id: randomUUID(), eventId, qrToken, anonymous: index > 0 });
    await call(feedbackApi.save, { eventId, ...opinions });
  }
}

/** Opens the doors of the demo agent's first home, unless they will be open for an hour yet. */
export async function ensureLiveEvent({ db, clock, url: serverUrl }: LocalServer): Promise<void> {
  const now = clock.now();
  const events = await db
    .selectFrom('events')
    .innerJoin('listings', 'listings.id', 'events.listingId')
    .innerJoin('users', 'users.id', 'listings.agentId')
    .select(['listingId', 'start', 'end', 'cancelledAt'])
    .where('email', '=', DEMO_EMAILS.agent)
    .where('status', '=', 'active')
    .orderBy('listings.createdAt')
    .execute();
  const listingId = events[0]?.listingId;
  const isOpen = events.some(
    ({ start, end, cancelledAt }) => !cancelledAt && start <= now && end > later(now, HOUR),
  );
  if (!listingId || isOpen) return;

  const call = await signIn(serverUrl, DEMO_EMAILS.agent);
  const start = later(now, -(Date.parse(now) % HALF_HOUR) - HALF_HOUR);
  const event = await call(eventsApi.create, {
    listingId,
    type: 'open_house',
    start,
    end: later(start, 4 * HOUR),
  });
  await call(standingCodesApi.switchFor, { eventId: event.id, isOn: true });
  const { questions } = await call(doorQuestionsApi.mine);
  const guests = [
    {
      anonymous: false,
      guestName: 'Ruth Abelson',
      represented: false,
      kind: 'neighbor' as const,
      hasHomeToSell: true,
      email: 'ruth.abelson@demo.test',
    },
    {
      anonymous: false,
      guestName: 'Jordan Ellis',
      represented: false,
      phone: '617-555-0188',
      textConsent: true,
      email: 'jordan.ellis@demo.test',
      emailConsent: true,
      partySize: 2,
      answers: { firstTime: true },
      doorAnswers: questions.map(({ id, choices }) => ({
        questionId: id,
        answer: choices[0] ?? 'A garden',
      })),
    },
    {
      anonymous: true,
      represented: true,
      agentName: 'Nora Quinn',
      agentPhone: '781-555-0164',
      answers: { preapproved: true, monthsSearching: 3 },
    },
  ];
  for (const [index, guest] of guests.entries()) {
    await call(visitsApi.addGuest, {
      id: randomUUID(),
      eventId: event.id,
      ...guest,
      checkedInAt: later(now, (index + 1 - guests.length) * MINUTE),
    });
  }
  await addVisitors(serverUrl, event);
}
