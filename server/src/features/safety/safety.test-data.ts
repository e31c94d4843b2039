// Set-up through the API alone, so that server, native and browser tests can share it.
import { randomInt, randomUUID } from 'node:crypto';
import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { notificationsApi } from '@open-house/contract/notifications/endpoints';
import { safetyApi } from '@open-house/contract/safety/endpoints';
import { pushesTo, registerDevice } from '../notifications/pushes.test-data';

/** In the garden of the cast's home. */
export const GARDEN = { lat: 42.36581, lng: -71.10432 };

export const newNumber = () => `+1617${randomInt(2_000_000, 5_000_000)}`;

/** An account with a proved number and, unless told otherwise, a device that takes pushes. */
export async function relative(cast, { hasDevice = true } = {}) {
  const person = await cast.buyer({ displayName: 'Secret Surname' });
  const phone = newNumber();
  const { notice } = await person.call(accountsApi.sendPhoneProof, { phone });
  await person.call(accountsApi.provePhone, { phone, code: /\d{6}/.exec(notice)[0] });
  if (hasDevice) await registerDevice(person);
  return { ...person, phone };
}

/** A live open house whose host has two contacts: Dana gets a push, and Lee only a text. */
export async function guardedOpenHouse(cast, times = {}) {
  const [agent, dana] = await Promise.all([cast.agent(), relative(cast)]);
  const listing = await cast.listing(agent);
  const lee = { phone: newNumber() };
  await agent.call(safetyApi.addContact, { name: 'Dana', phone: dana.phone });
  await agent.call(safetyApi.addContact, { name: 'Lee', phone: lee.phone });
  return { agent, listing, dana, lee, event: await cast.event(agent, listing, times) };
}

/** Gives the request too, which holds the alert's id and its link's token. */
export async function raise(agent, event, choices = {}) {
  const request = { id: randomUUID(), token: randomUUID(), eventId: event?.id, ...choices };
  return { ...request, plan: await agent.call(safetyApi.raiseAlert, request) };
}

export const noticesOf = async (person, type) =>
  (await person.call(notificationsApi.list)).items.filter((notice) => notice.type === type);

export const panicsPushedTo = (server, person) =>
  pushesTo(server, person.id, 'panic').map(({ notification }) => notification);
