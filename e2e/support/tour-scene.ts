import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { safetyApi } from '@open-house/contract/safety/endpoints';
import { fillIfEmpty } from '../../dev/demo/fill';
import { DEMO_EMAILS } from '../../dev/demo/people';
import { startLocalServer } from '../../dev/local-server';
import { PASSWORD } from '../../dev/people';
import { browserOf } from '../../server/src/features/door/browser.test-data';
import { sayAboutVisit } from '../../server/src/features/messages/talk.test-data';
import { raise, relative } from '../../server/src/features/safety/safety.test-data';
import { castOf } from '../../server/test/cast';

/** One of each thing that the demo's people can open. */
async function findParams({ db, clock }, { agent, buyer }) {
  const first = (table, facts) =>
    db
      .selectFrom(table)
      .selectAll()
      .where((eb) => eb.and(facts))
      .executeTakeFirstOrThrow();
  const event = await db
    .selectFrom('events')
    .selectAll()
    .where('hostId', '=', agent.id)
    .where('start', '<=', clock.now())
    .orderBy('end', 'desc')
    .executeTakeFirstOrThrow();
  const request = await first('showingRequests', {
    buyerId: buyer.id,
    askedBy: 'buyer',
    status: 'confirmed',
  });
  const { closingId } = await first('closingParties', { userId: buyer.id });
  const { documentId } = await first('disclosureCopies', { buyerId: buyer.id });
  return {
    listingId: request.listingId,
    eventId: event.id,
    qrToken: event.qrToken,
    visitedId: (await first('visitOwners', { buyerId: buyer.id })).eventId,
    requestId: request.id,
    buyerId: buyer.id,
    reportId: (await first('reports', { listingId: request.listingId })).id,
    tourId: (await first('tours', { buyerId: buyer.id, kind: 'showings' })).id,
    offerId: (await first('offers', { road: 'app' })).id,
    closingId,
    contactId: (await first('contacts', { name: 'Amélie Fournier' })).id,
    runId: (await first('textRuns', { agentId: agent.id })).id,
    documentId,
    disclosureId: (await first('disclosureDocuments', { id: documentId })).itemId,
  };
}

/** Signs the demo's people in, and adds what the demo lacks. Gives plain data. */
async function setScene(server) {
  const cast = castOf(server);
  const people = {};
  for (const [name, email] of Object.entries(DEMO_EMAILS)) {
    const session = await cast.stranger.call(accountsApi.signIn, { email, password: PASSWORD });
    people[name] = { id: session.user.id, token: session.token };
  }
  people.newcomer = await cast.signUp('buyer', 'Noor Newcomer');
  people.relative = await relative(cast);

  const { agent, event } = await cast.openHouse({ state: 'ME', city: 'Bath', zip: '04530' });
  const { guestToken } = await browserOf(server).checkIn(event);
  await agent.call(safetyApi.addContact, { name: 'Dana', phone: people.relative.phone });
  people.visitor = await cast.buyer();
  const visit = await cast.checkIn(people.visitor, event);
  const { threadId } = await sayAboutVisit(people.visitor, visit, 'How old is the roof?');
  const { id: alertId } = await raise(agent, event);

  return {
    tokens: Object.fromEntries(Object.entries(people).map(([name, { token }]) => [name, token])),
    params: { ...(await findParams(server, people)), guestToken, alertId, threadId },
  };
}

/** Fills a database for the tours to copy, and gives its scene. */
export async function seedTour(databaseUrl) {
  // At full size, the homes' pictures take longer than all the rest.
  await fillIfEmpty(databaseUrl, { pictureWidth: 150 });
  const server = await startLocalServer({ databaseUrl });
  return setScene(server).finally(server.close);
}
