import { NOT_ALLOWED } from '@open-house/contract/core/errors';
import { entryCodesApi } from '@open-house/contract/entry-codes/endpoints';
import { TOO_SOON_FOR_CODE, NOTHING_TO_RELEASE } from '@open-house/contract/entry-codes/entry-code';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import { NOT_BOOKED, SHOWING_OVER } from '@open-house/contract/showings/request-rules';
import { expect, test } from 'vitest';
import { tablesHolding } from '../../../test/tables-holding';
import { expectRefusal, useTestServer } from '../../../test/test-server';
import { showableHome } from '../showings/showable.test-data';

const { server, cast } = useTestServer();

const entryCode = 'LOCKBOX 7391';

test('only the confirmed agent sees it, from an hour before until the end, and each look is logged', async () => {
  const { agent, seller, robin, priya, listingId, at } = await showableHome(server, cast, {
    entryCode,
  });
  const { id: requestId } = await priya.call(showingsApi.request, { listingId, slots: [at(3)] });
  const look = (person = robin) => person.call(entryCodesApi.look, { requestId });
  server.clock.set(at(2));
  await expectRefusal(look(), NOT_BOOKED);
  await agent.call(showingsApi.confirm, { requestId, slot: at(3) });
  server.clock.advance(-1);
  await expectRefusal(look(), TOO_SOON_FOR_CODE);
  server.clock.advance(1);
  expect(await look()).toEqual({ entryCode });
  for (const other of [priya, seller, agent]) await expectRefusal(look(other), NOT_ALLOWED);
  await expectRefusal(
    agent.call(entryCodesApi.release, { requestId, knowsLicenseIsUnchecked: true }),
    NOTHING_TO_RELEASE,
  );
  server.clock.set(at(3.5));
  await expectRefusal(look(), SHOWING_OVER);

  expect((await agent.call(entryCodesApi.looks, { listingId })).items).toMatchObject([
    { agent: { name: 'Robin Rep' }, lookedAt: at(2) },
  ]);
  expect(await tablesHolding(server, [entryCode])).toEqual([]);
});

test('it follows the showing through a move and a cancellation', async () => {
  const { agent, robin, hoursAhead, ask } = await showableHome(server, cast, {
    entryCode,
    approval: 'none',
  });
  const { id: requestId, eventId } = await ask(0.5);
  const look = () => robin.call(entryCodesApi.look, { requestId });
  await agent.call(eventsApi.update, { eventId, ...hoursAhead(5) });
  await expectRefusal(look(), TOO_SOON_FOR_CODE);
  await agent.call(eventsApi.update, { eventId, ...hoursAhead(1) });
  expect(await look()).toEqual({ entryCode });
  await agent.call(eventsApi.cancel, { eventId });
  await expectRefusal(look(), NOT_BOOKED);
});
