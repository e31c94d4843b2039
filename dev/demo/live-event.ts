import { randomUUID } from 'node:crypto';
import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { createClient } from '@open-house/contract/core/client';
import { HOUR, later, MINUTE } from '@open-house/contract/core/time';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import type { LocalServer } from '../local-server';
import { PASSWORD } from '../people';
import { DEMO_EMAILS } from './people';

const HALF_HOUR = 30 * MINUTE;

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

  const { token } = await createClient({ serverUrl })(accountsApi.signIn, {
    email: DEMO_EMAILS.agent,
    password: PASSWORD,
  });
  const call = createClient({ serverUrl, token });
  const start = later(now, -(Date.parse(now) % HALF_HOUR) - HALF_HOUR);
  const { id: eventId } = await call(eventsApi.create, {
    listingId,
    type: 'open_house',
    start,
    end: later(start, 4 * HOUR),
  });
  const guests = [
    {
      anonymous: false,
      guestName: 'Jordan Ellis',
      represented: false,
      phone: '617-555-0188',
      textConsent: true,
      answers: { firstTime: true },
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
      eventId,
      ...guest,
      checkedInAt: later(now, (index - 1) * MINUTE),
    });
  }
}
