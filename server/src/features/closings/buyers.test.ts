import { buyersApi } from '@open-house/contract/buyers/endpoints';
import {
  ALREADY_A_BUYER,
  isUnderWay,
  MAX_BUYERS,
  OWN_CLOSING,
  TOO_MANY_BUYERS,
} from '@open-house/contract/closings/closing';
import { closingsApi } from '@open-house/contract/closings/endpoints';
import { NOT_ALLOWED } from '@open-house/contract/core/errors';
import { DAY } from '@open-house/contract/core/time';
import { UNKNOWN_INVITATION } from '@open-house/contract/invitations/invitation';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import { beforeEach, expect, test } from 'vitest';
import { openLive } from '../../../test/live-client';
import { noticesOf } from '../../../test/notices';
import { expectRefusal, refusalsAmong, TEST_START, useTestServer } from '../../../test/test-server';
import { closingUnderWay, joinAsBuyer, roleAndRights } from './closing.test-data';

const { server, cast } = useTestServer();

let agent, seller, listing, closingId, read, change;
beforeEach(async () => {
  server.clock.set(TEST_START);
  ({ agent, seller, listing, closingId, read, change } = await closingUnderWay(server, cast));
});

test('an invitation works once, for 14 days, and not for the seller', async () => {
  const [buyer, late] = await Promise.all([cast.buyer(), cast.buyer()]);
  const cancelled = await change(closingsApi.inviteBuyer);
  await change(closingsApi.cancelInvites);
  const expired = await change(closingsApi.inviteBuyer);
  await expectRefusal(buyer.call(closingsApi.join, cancelled), UNKNOWN_INVITATION);
  server.clock.advance(14 * DAY);
  await expectRefusal(buyer.call(closingsApi.join, expired), UNKNOWN_INVITATION);

  const { code } = await change(closingsApi.inviteBuyer);
  server.clock.advance(14 * DAY - 1);
  await expectRefusal(seller.call(closingsApi.join, { code }), OWN_CLOSING);
  const joining = [buyer, late].map((person) =>
    person.call(closingsApi.join, { code: code.toLowerCase() }),
  );
  expect(await refusalsAmong(joining)).toEqual([UNKNOWN_INVITATION.code]);
});

test('each buyer joins by their own code, up to the limit, and can be removed alone', async () => {
  const [first, ...others] = await Promise.all(
    Array.from({ length: MAX_BUYERS + 1 }, () => cast.buyer()),
  );
  await joinAsBuyer(first, agent, closingId);
  const codes = await Promise.all(others.map(() => change(closingsApi.inviteBuyer)));
  await expectRefusal(first.call(closingsApi.join, codes[0]), ALREADY_A_BUYER);
  const joining = others.map((buyer, turn) => buyer.call(closingsApi.join, codes[turn]));
  expect(await refusalsAmong(joining)).toEqual([TOO_MANY_BUYERS.code]);
  await expectRefusal(change(closingsApi.inviteBuyer), TOO_MANY_BUYERS);

  await change(closingsApi.removeBuyer, { buyerId: first.id });
  await expectRefusal(read(first), NOT_ALLOWED);
  expect((await read()).buyers).toHaveLength(MAX_BUYERS - 1);
});

test('a used invitation leads its buyer back to the closing, and admits nobody once they have gone', async () => {
  const [buyer, other] = await Promise.all([cast.buyer(), cast.buyer()]);
  const invitation = await change(closingsApi.inviteBuyer);
  for (let time = 0; time < 2; time += 1)
    expect(await buyer.call(closingsApi.join, invitation)).toEqual({ id: closingId });
  expect(await noticesOf(server, agent, 'closing_changed')).toHaveLength(1);

  await change(closingsApi.removeBuyer);
  for (const person of [buyer, other])
    await expectRefusal(person.call(closingsApi.join, invitation), UNKNOWN_INVITATION);
});

test('the buyer follows the closing until removed, and their agent for as long as they are linked', async () => {
  const buyersAgent = await cast.agent();
  const buyer = await cast.buyer({ agentCode: buyersAgent.agentCode });
  await joinAsBuyer(buyer, agent, closingId);
  for (const [yourRole, person] of Object.entries({
    agent,
    seller,
    buyer,
    buyer_agent: buyersAgent,
  }))
    expect((await person.call(closingsApi.mine)).items).toEqual([
      { ...(await read()), ...roleAndRights(yourRole), buyerName: 'Bea Buyer' },
    ]);

  await buyer.call(buyersApi.saveProfile, { agentCode: null });
  await expectRefusal(read(buyersAgent), NOT_ALLOWED);
  await change(closingsApi.removeBuyer);
  await expectRefusal(read(buyer), NOT_ALLOWED);
});

test("the buyer's timeline hears at once that the home was withdrawn", async () => {
  const buyer = await cast.buyer();
  await joinAsBuyer(buyer, agent, closingId);
  const live = await openLive(server, buyer);
  await agent.call(listingsApi.update, { listingId: listing.id, status: 'withdrawn' });
  await expect
    .poll(() => live.messages)
    .toContainEqual({ type: 'changed', topic: 'closings', id: expect.any(String) });
  live.close();
  expect(isUnderWay(await read(buyer))).toBe(false);
});

test("a buyer's agent hears of the closing only while verified", async () => {
  const rep = await cast.agent();
  await joinAsBuyer(await cast.buyer({ agentCode: rep.agentCode }), agent, closingId);
  await cast.setAgentStatus(rep, 'rejected');
  await change(closingsApi.finish);
  expect(await noticesOf(server, rep, 'closing_changed')).toMatchObject([
    { title: 'Bea Buyer joined the closing' },
  ]);
});
