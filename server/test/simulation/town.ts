import fc from 'fast-check';
import { ApiError, isTemporary } from '@open-house/contract/core/errors';

export const NOTHING_TO_PICK = new Error('There is nothing to pick from');

export const isRefused = (error) => error instanceof ApiError && !isTemporary(error);

export function pickerFor(seed) {
  const draws = fc.sample(fc.noBias(fc.infiniteStream(fc.nat())), { seed, numRuns: 1 })[0];
  return (choices) => {
    if (choices.length === 0) throw NOTHING_TO_PICK;
    return choices[draws.next().value % choices.length];
  };
}

/** What one run's commands and invariants share. `shares.ts` describes it. */
export function openTown({ server, cast, people, rows }) {
  const everyone = new Map([[null, { ...cast.stranger, displayName: 'A stranger' }]]);
  let serial = 0;
  const nextSerial = () => String(++serial).padStart(7, '0');
  const town = {
    ...{ server, cast, rows, before: rows, now: server.clock.now() },
    log: [],
    replies: [],
    admit: (person) => everyone.set(person.id, person),
    everyone: () => [null, ...town.rows.users.flatMap(({ id }) => (everyone.has(id) ? id : []))],
    nameOf: (userId) => everyone.get(userId).displayName,
    newId: () => `a${nextSerial()}-0000-4000-8000-000000000000`,
    newText: (words) => `${words} x${nextSerial()}`,
    as: (userId) => async (endpoint, args) => {
      const request = `${town.nameOf(userId)}: ${endpoint.method} ${endpoint.path} ${JSON.stringify(args ?? {})}`;
      if (endpoint.method !== 'GET') {
        town.log.push(`    ${request}`);
        town.step.callers.push(userId);
      }
      town.lastRequest = request;
      const reply = await everyone.get(userId).call(endpoint, args);
      town.replies.push({ userId, request, text: JSON.stringify(reply ?? null) });
      return reply;
    },
  };
  people.forEach(town.admit);
  return town;
}
