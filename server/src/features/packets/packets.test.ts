import { DOCUMENT_MUST_STAY } from '@open-house/contract/compliance/document';
import { complianceApi } from '@open-house/contract/compliance/endpoints';
import { NOT_FOUND } from '@open-house/contract/core/errors';
import { DAY, MINUTE } from '@open-house/contract/core/time';
import { doorApi } from '@open-house/contract/door/endpoints';
import { packetsApi } from '@open-house/contract/packets/endpoints';
import { PACKET_CHANGED } from '@open-house/contract/packets/packet';
import { privateLinksApi } from '@open-house/contract/private-links/endpoints';
import { LINK_REVOKED } from '@open-house/contract/private-links/private-link';
import { beforeEach, describe, expect, test } from 'vitest';
import { noticesOf } from '../../../test/notices';
import { expectRefusal, useTestServer } from '../../../test/test-server';
import { acknowledge, acknowledgeOn, paperwork } from '../compliance/paperwork.test-data';
import { browserOf, BY_NAME } from '../door/browser.test-data';
import { sendPacket } from './packet.test-data';

const { server, cast } = useTestServer();

let house, agent, item, documentId, browser;
beforeEach(async () => {
  house = await cast.openHouse();
  item = await paperwork(house);
  ({ agent } = house);
  ({ documentId } = item);
  browser = browserOf(server);
});

const toldOfAcknowledgement = () => noticesOf(server, agent, 'disclosure_acknowledged');

describe('a packet', () => {
  test('is on record when it is sent and when it is acknowledged, and not when it is opened', async () => {
    const { url, linkToken } = await sendPacket(house, documentId);
    const page = await browser.open(url);
    expect((await cast.stranger.call(packetsApi.download, { linkToken, documentId })).name).toBe(
      'form.pdf',
    );
    expect((await acknowledgeOn(page)).html).toContain('Fill this in.');
    expect(await item.records()).toMatchObject([
      { kind: 'delivered_by_link', person: 'Otto Outside', version: 1 },
    ]);

    server.clock.advance(MINUTE);
    await Promise.all([1, 2].map(() => acknowledgeOn(page, { name: 'Otto O.' })));
    expect(await item.records()).toMatchObject([
      { kind: 'acknowledged_by_link', person: 'Otto O.', happenedAt: server.clock.now() },
      { kind: 'delivered_by_link' },
    ]);
    expect(await toldOfAcknowledgement()).toHaveLength(1);
    expect(await item.status()).toBe('in_packet');
    await expectRefusal(item.act(complianceApi.removeDocument, { documentId }), DOCUMENT_MUST_STAY);
  });

  test('opens only what was put in it, says when that was replaced, and can be revoked', async () => {
    const { id: linkId, url, linkToken } = await sendPacket(house, documentId);
    const leftOpen = await browser.open(url);
    const second = await item.attach('second');
    const download = (id) => cast.stranger.call(packetsApi.download, { linkToken, documentId: id });
    await expectRefusal(download(second.id), NOT_FOUND);
    expect((await acknowledgeOn(leftOpen, { name: 'Otto' })).html).toContain('have been replaced');
    expect(await item.records()).toHaveLength(1);

    await agent.call(privateLinksApi.revoke, { linkId });
    await expectRefusal(download(documentId), LINK_REVOKED);
  });

  test("takes no old version, and none of another home's", async () => {
    const elsewhere = await paperwork({ agent, listing: await cast.listing(agent) });
    await item.attach('second');
    for (const id of [documentId, elsewhere.documentId])
      await expectRefusal(sendPacket(house, id), PACKET_CHANGED);
  });
});

describe('a guest', () => {
  test('gets what went to visitors, and by code is on record just as an account is', async () => {
    const { url, guestToken } = await browser.checkIn(house.event);
    const buyer = await cast.buyer();
    await cast.checkIn(buyer, house.event);
    const download = () =>
      cast.stranger.call(packetsApi.downloadAsGuest, { guestToken, documentId });
    await expectRefusal(download(), NOT_FOUND);

    await item.deliver('visitors');
    expect((await download()).name).toBe('form.pdf');
    await acknowledgeOn(await browser.open(url));
    await acknowledge(buyer, item);
    expect(await item.records()).toMatchObject([{ kind: 'delivered_to_visitors', person: null }]);

    server.clock.advance(DAY);
    const [one, other] = await item.records();
    expect(one).toEqual({ ...other, id: one.id, person: expect.stringMatching(/^Buyer #\w{5}$/) });
    expect(await toldOfAcknowledgement()).toEqual([]);
  });

  test('who gave a name acknowledges by it, and takes the copy along to an account', async () => {
    const { url, guestToken } = await browser.checkIn(house.event, BY_NAME);
    await item.deliver('visitors');
    await acknowledgeOn(await browser.open(url));
    expect((await item.act(complianceApi.item)).acknowledgedBy).toEqual(['Gus Guest']);

    const second = await item.attach('second');
    await item.deliver('visitors');
    const buyer = await cast.buyer();
    await buyer.call(doorApi.claim, { guestToken });
    expect((await browser.open(url)).html).not.toContain('documentIds');
    expect(await buyer.call(complianceApi.myCopy, { documentId: second.id })).toMatchObject({
      signature: 'Bea Buyer',
      status: 'waiting',
    });
    await item.deliver('visitors');
    expect((await buyer.call(complianceApi.myCopies)).items).toHaveLength(2);
  });
});
