import { randomUUID } from 'node:crypto';
import {
  ApiError,
  NOT_ALLOWED,
  SERVER_FAULT,
  SIGNED_OUT,
  TOO_MANY_TRIES,
  UNREACHABLE,
} from '@open-house/contract/core/errors';
import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { memoryStorage } from '../../test/memory-storage';
import { eraseOutboxes, Outbox } from './outbox';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const newPhone = () => ({ storage: memoryStorage(), newId: randomUUID });
const guest = (id) => ({ kind: 'guest', args: { id } });
const failWith = (refusal) => () => Promise.reject(new ApiError(refusal));
const never = () => new Promise(() => {});

test('under random faults and restarts nothing is lost, nothing is stored twice, and order is kept', async () => {
  const faults = fc.constantFrom(
    'none',
    'no signal',
    'reply lost',
    'hang',
    'busy',
    'server fault',
    'expired',
  );
  const steps = fc.constantFrom('submit', 'submit', 'restart', 'flush', 'wait');

  await fc.assert(
    fc.asyncProperty(
      fc.array(steps, { maxLength: 30, size: 'max' }),
      fc.array(faults, { maxLength: 30, size: 'max' }),
      async (plan, weather) => {
        const phone = newPhone();
        const coming = [...weather];
        const [submitted, arrivals, acknowledged] = [[], [], []];

        function launch() {
          const app = { isAlive: true, senders: 0 };
          app.outbox = new Outbox(phone, 'bea', async ({ args: { id } }) => {
            const fault = coming.shift() ?? 'none';
            mostSenders = Math.max(mostSenders, ++app.senders);
            if (['none', 'reply lost', 'hang'].includes(fault)) arrivals.push(id);
            await new Promise((resolve) => setTimeout(resolve, fault === 'hang' ? 10_000 : 50));
            app.senders -= 1;
            if (!app.isAlive) await never();
            if (fault !== 'none')
              throw new ApiError(
                { busy: TOO_MANY_TRIES, 'server fault': SERVER_FAULT, expired: SIGNED_OUT }[
                  fault
                ] ?? UNREACHABLE,
              );
            acknowledged.push(id);
          });
          void app.outbox.flush();
          return app;
        }

        let mostSenders = 1;
        let app = launch();
        for (const step of plan) {
          if (step === 'submit')
            void app.outbox.submit(guest(submitted.push(submitted.length + 1)), 'Guest');
          if (step === 'flush') void app.outbox.flush();
          if (step === 'restart') {
            app.isAlive = false;
            app.outbox.stop();
            app = launch();
          }
          await vi.advanceTimersByTimeAsync(step === 'wait' ? 4_000 : 20);
        }
        await vi.runAllTimersAsync();

        expect(acknowledged).toEqual(submitted);
        // A resend repeats an id at once, which the server ignores; it never comes after a later one.
        expect(arrivals.filter((id, index) => id !== arrivals[index - 1])).toEqual(submitted);
        expect(mostSenders).toBe(1);
        expect(phone.storage.items.size).toBe(0);
      },
    ),
  );
});

test('a hanging request lets the screen move on, with the entry already stored', async () => {
  const phone = newPhone();
  const delivery = new Outbox(phone, 'bea', never).submit(guest(1), 'Guest');
  await vi.advanceTimersByTimeAsync(0);
  expect(phone.storage.items.size).toBe(1);
  await vi.advanceTimersByTimeAsync(3_000);
  expect(await delivery).toBe('queued');
});

test('nothing is confirmed when it cannot be stored', async () => {
  const phone = newPhone();
  phone.storage.setItem = () => Promise.reject(new Error('Full'));
  await expect(
    new Outbox(phone, 'bea', failWith(UNREACHABLE)).submit(guest(1), 'Guest'),
  ).rejects.toThrow('Full');
});

test('a refusal goes to the open form; a later one stays until dismissed and blocks nothing', async () => {
  const phone = newPhone();
  await expect(
    new Outbox(phone, 'bea', failWith(NOT_ALLOWED)).submit(guest(0), 'Guest'),
  ).rejects.toThrow('Not allowed');
  await vi.advanceTimersByTimeAsync(0);

  const offline = new Outbox(phone, 'bea', failWith(UNREACHABLE));
  await offline.submit(guest(1), 'First');
  await offline.submit(guest(2), 'Second');
  offline.stop();
  const online = new Outbox(
    phone,
    'bea',
    async ({ args }) => args.id === 1 && failWith(NOT_ALLOWED)(),
  );
  await online.flush();
  expect(online.entries.get()).toMatchObject([{ label: 'First', refusal: NOT_ALLOWED }]);
  await online.dismiss(online.entries.get()[0]);
  expect(phone.storage.items.size).toBe(0);
});

test('a prompt refusal stays too, if its form has closed meanwhile', async () => {
  let isFormOpen = true;
  const outbox = new Outbox(newPhone(), 'bea', () => {
    isFormOpen = false;
    return failWith(NOT_ALLOWED)();
  });
  await expect(outbox.submit(guest(1), 'Guest', () => isFormOpen)).rejects.toThrow('Not allowed');
  await outbox.flush();
  expect(outbox.entries.get()).toMatchObject([{ label: 'Guest', refusal: NOT_ALLOWED }]);
});

test("one account never sees or sends another's entries", async () => {
  const phone = newPhone();
  await new Outbox(phone, 'ann', failWith(SIGNED_OUT)).submit(guest(1), 'Guest');
  const send = vi.fn(async () => {});
  const others = new Outbox(phone, 'bea', send);
  await others.flush();
  expect([others.entries.get(), send.mock.calls]).toEqual([[], []]);
  await new Outbox(phone, 'ann', send).flush();
  expect(send).toHaveBeenCalledOnce();
});

test("deleting an account erases each of its lines, and nobody else's", async () => {
  const phone = { storage: memoryStorage(), newId: randomUUID };
  for (const line of ['ann', 'safety-ann', 'ben']) {
    const stopped = new Outbox(phone, line, () => Promise.reject(new ApiError(UNREACHABLE)));
    await stopped.submit({}, line);
    stopped.stop();
  }
  await eraseOutboxes(phone, 'ann');
  expect(await phone.storage.getAllKeys()).toEqual([expect.stringMatching(/^outbox:ben:/)]);
});
