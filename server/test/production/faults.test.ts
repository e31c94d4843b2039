import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { createClient } from '@open-house/contract/core/client';
import { notificationsApi } from '@open-house/contract/notifications/endpoints';
import { offerAlertsApi } from '@open-house/contract/offer-alerts/endpoints';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import { expect, onTestFinished, test, vi } from 'vitest';
import WebSocket from 'ws';
import { keepLiveSocket } from '../../../mobile/src/api/live-socket';
import { openDatabase } from '../../src/db/database';
import { systemClock } from '../../src/services';
import { castOf } from '../cast';
import { databaseCable } from './database-cable';
import { useProduction } from './processes';

const [BUYERS, EVENTS] = [125, 16];
const PATIENT = { timeout: 120_000 };
const STEADY_NETWORK = { onChange: () => () => {} };

const production = useProduction();
const times = (count, make) => Promise.all(Array.from({ length: count }, make));

/** What a phone's outbox does: the same write again, to whichever process answers. */
async function sendUntilAcknowledged(servers, { token }, endpoint, args) {
  for (let attempt = args.id.charCodeAt(0); ; attempt += 1) {
    try {
      return await createClient({ serverUrl: servers[attempt % servers.length].url, token })(
        endpoint,
        args,
      );
    } catch (error) {
      if (attempt > 500 || (error.status >= 400 && error.status < 500)) throw error;
      await setTimeout(250);
    }
  }
}

/** A console that refetches only when the app's own live socket tells it to. */
function openConsole({ url: serverUrl }, { id, token }, eventId) {
  const screen = { total: 0 };
  let refetching = Promise.resolve();
  const refetch = async () =>
    Object.assign(
      screen,
      await createClient({ serverUrl, token })(visitsApi.attendees, { eventId }),
    );
  onTestFinished(
    keepLiveSocket({ serverUrl, network: STEADY_NETWORK }, { accountId: id, token }, ({ type }) => {
      if (type === 'heartbeat' || screen.isStale) return;
      screen.isStale = true;
      refetching = refetching
        .then(() => setTimeout(100))
        .then(() => ((screen.isStale = false), refetch()))
        .catch(() => {});
    }),
  );
  return screen;
}

test(
  '2,000 check-ins and an alert survive a killed process and a cut database',
  { timeout: 300_000 },
  async () => {
    vi.stubGlobal('WebSocket', function (url) {
      return new WebSocket(url).on('error', () => {});
    });
    const cable = await databaseCable(production.databaseUrl);
    const env = {
      DATABASE_URL: cable.url,
      SENDERS: join(import.meta.dirname, 'recording-senders.mjs'),
      PUSH_LOG: join(production.folder, 'pushes'),
    };
    const servers = await times(2, () => production.serve(env));
    const db = openDatabase(production.databaseUrl);
    onTestFinished(() => (vi.unstubAllGlobals(), db.destroy()));

    const cast = castOf({ url: servers[0].url, db, clock: systemClock });
    const { agent, listing, event: earlier } = await cast.openHouse();
    const events = await times(EVENTS, () => cast.event(agent, listing));
    const buyers = [];
    while (buyers.length < BUYERS) {
      await times(5, async () => {
        const buyer = await cast.buyer();
        await buyer.call(notificationsApi.registerPushToken, { token: buyer.id });
        await cast.checkIn(buyer, earlier);
        buyers.push(buyer);
      });
    }
    const consoles = servers.map((server) => openConsole(server, agent, events.at(-1).id));

    const acknowledged = [];
    const doors = buyers.map(async (buyer) => {
      for (const { id: eventId, qrToken } of events) {
        const visit = await sendUntilAcknowledged(servers, buyer, visitsApi.checkIn, {
          id: randomUUID(),
          eventId,
          qrToken,
          anonymous: true,
        });
        acknowledged.push(visit.id);
        if (acknowledged.length === 1_000) await killed.then(cutAndRestore);
      }
    });

    const killed = (async () => {
      await agent.call(offerAlertsApi.send, {
        listingId: listing.id,
        message: 'An offer is in.',
        sellerApproved: true,
      });
      await expect.poll(() => readFile(`${env.PUSH_LOG}.holder`, 'utf8'), PATIENT).toMatch(/\d/);
      const holderPid = Number(await readFile(`${env.PUSH_LOG}.holder`));
      const { child, PORT, exitCode } = servers.find((server) => server.child.pid === holderPid);
      expect(acknowledged.length).toBeLessThan(BUYERS * EVENTS - BUYERS);
      child.kill('SIGKILL');
      await exitCode;
      return {
        restarted: production.serve({ ...env, DATABASE_URL: production.databaseUrl, PORT }),
      };
    })();

    async function cutAndRestore() {
      cable.cut();
      await expect
        .poll(() => servers.some(({ output }) => output.includes('"status":500')), PATIENT)
        .toBe(true);
      cable.restore();
    }

    await Promise.all([...doors, killed.then(({ restarted }) => restarted)]);

    const stored = await db
      .selectFrom('visits')
      .select('id')
      .where('eventId', '<>', earlier.id)
      .execute();
    expect(acknowledged).toHaveLength(2_000);
    expect(stored.map(({ id }) => id).sort()).toEqual(acknowledged.sort());
    await expect.poll(() => consoles.map(({ total }) => total), PATIENT).toEqual([BUYERS, BUYERS]);

    const unpushed = async () => {
      const log = await readFile(env.PUSH_LOG, 'utf8');
      return buyers.filter(({ id }) => !log.includes(`offer_alert ${id}`)).length;
    };
    await expect.poll(unpushed, PATIENT).toBe(0);
    for (const buyer of buyers) {
      const { items } = await buyer.call(notificationsApi.list);
      expect(items.filter(({ type }) => type === 'offer_alert')).toHaveLength(1);
    }
  },
);
