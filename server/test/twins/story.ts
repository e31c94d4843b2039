// One story about one anonymous visitor, to which each feature adds its share.
import fc from 'fast-check';
import { DAY, HOUR, later, MINUTE } from '@open-house/contract/core/time';
import { ALL_JOBS } from '../../src/jobs/all-jobs';
import { takeSnapshot } from '../snapshot';
import { addScene, buildOnce, freshWorld, paramsOf, SCENES } from '../world';
import { startRecording } from './recording';
import { drawnIn } from './without-chance';

/** In order, each with how long after the start of the story it comes. */
const MOMENTS = {
  /** The selling side takes its places. The open house is live until `followUp`. */
  setUp: MINUTE,
  beforeVisit: 5 * MINUTE,
  visit: 10 * MINUTE,
  afterVisit: 15 * MINUTE,
  followUp: 4 * HOUR,
  /** At 9 AM and 8 PM of the next day. */
  morning: 20 * HOUR,
  evening: 31 * HOUR,
  /** The suspect deals with the selling side by name, whoever the visitor was. */
  byName: 2 * DAY,
  sale: 3 * DAY,
  ending: 4 * DAY,
};

/** Hints and notices are noted after every step. A quick run reads only after these moments. */
const quickReadings = ({ showsAt = 'afterVisit' }) => ({
  ...{ afterVisit: {}, [showsAt]: {}, ending: {} },
  sale: { inFull: true },
});

/**
 * A feature's `story.test-data.ts` exports a function for each moment at which it acts. It gets the
 * world, and also:
 * - `suspect` and `lookalike`: two buyers with the same answers
 * - `facts`: this telling's side of the secret
 * - `shopper`: the visitor's account. For a guest it is some other buyer, so that counts agree.
 * - `pick(...choices)`: a seeded choice, which both tellings make alike
 * - `params`: add the path parameters by which the selling side reads what the step made
 */
const SHARES = Object.entries(
  import.meta.glob('../../src/features/*/story.test-data.ts', { eager: true }),
).map(([path, steps]) => ({ feature: path.split('/').at(-2), steps }));

export const MISNAMED_STEPS = SHARES.flatMap(({ feature, steps }) =>
  Object.keys(steps).flatMap((name) => (name in MOMENTS ? [] : `${feature}: ${name}`)),
);

async function buildPeople(server, cast) {
  const world = await freshWorld(server, cast);
  async function buyer(displayName, phone) {
    const person = await cast.buyer({ displayName });
    await server.db.updateTable('users').set({ phone }).where('id', '=', person.id).execute();
    return person;
  }
  return {
    ...world,
    suspect: await buyer('Sue Spect', '+16175550181'),
    lookalike: await buyer('Luke Alike', '+16175550182'),
    bystander: await buyer('Bryce Tander', '+16175550183'),
    coverHost: await cast.agent({ displayName: 'Cody Cover' }),
    common: drawnIn((await takeSnapshot(server)).text),
  };
}

function pickerFor(seed) {
  const draws = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 1_000 });
  return (...choices) => choices[draws.pop() % choices.length];
}

/** Goes back to the open house for each scene, which reaches the endpoints that no share does. */
async function visitScenes(play, recording, isThorough) {
  for (const { feature, endpoints } of SCENES) {
    await play.whileLive.restore();
    const { params, inputs } = await addScene({ ...play }, feature);
    const isNew = ({ path, name }) =>
      isThorough || inputs[name] || paramsOf(path).some((param) => !play.params[param]);
    const tried = endpoints.filter(({ method, name }) => method === 'GET' || inputs[name]);
    await recording.call(`the scene of ${feature}`, tried.filter(isNew), { params, inputs });
    await recording.noteArrivals(`the scene of ${feature}`);
  }
}

/** Gives all that the selling side received, by when, who and what. */
export async function tellStory(server, cast, { facts, seed, isThorough, hasScenes, shortcuts }) {
  const people = await buildOnce(server, 'twins', () => buildPeople(server, cast));
  const { listing, event, agent } = people;
  const { id: eventId, qrToken, checkInCode } = event;
  const play = {
    ...people,
    facts,
    shopper: people[facts.visitor] ?? people.bystander,
    pick: pickerFor(seed),
    params: { listingId: listing.id, eventId, qrToken, checkInCode, agentCode: agent.agentCode },
  };
  const start = server.clock.now();
  const recording = await startRecording(play, shortcuts);
  try {
    for (const [moment, offset] of Object.entries(MOMENTS)) {
      server.clock.set(later(start, offset));
      for (const job of ALL_JOBS.filter(({ schedule }) => schedule)) await server.runJob(job);
      await recording.noteArrivals(`before ${moment}`);

      const waiting = new Set(SHARES.filter(({ steps }) => moment in steps));
      while (waiting.size > 0) {
        const share = play.pick(...waiting);
        waiting.delete(share);
        server.clock.advance(4_000);
        await share.steps[moment](play);
        await recording.noteArrivals(`${moment}, ${share.feature}`);
      }
      server.clock.advance(4_000);
      const reading = isThorough ? { inFull: true } : quickReadings(facts)[moment];
      if (reading) await recording.readEverything(moment, reading);
      if (moment === 'afterVisit') play.whileLive = await takeSnapshot(server);
    }
    if (hasScenes) await visitScenes(play, recording, isThorough);
  } finally {
    await recording.stop();
  }
  return recording.received;
}
