// Tells one story twice, with one secret of its anonymous visitor changed. All that the selling side
// receives, and when, must be the same. TWIN_SEEDS=20 tells twenty stories, and TWIN_THOROUGH=1
// tries every secret with no shortcuts.
import { isDeepStrictEqual } from 'node:util';
import { describe, expect, test } from 'vitest';
import { KEEPING_PLANS } from '../kept-plans';
import { useTestServer } from '../test-server';
import { SWEEPS_IN_FULL } from '../world';
import { learnShortcuts, NO_SHORTCUTS } from './shortcuts';
import { MISNAMED_STEPS, tellStory } from './story';

const { server, cast } = useTestServer(KEEPING_PLANS);

// The seed picks each buyer's agent from those given.
const USUAL = {
  agents: { suspect: ['buyersAgent'], lookalike: ['buyersAgent'] },
  visitor: 'suspect',
  acknowledges: 'morning',
  showsAt: 'morning',
};
const WITH_NO_AGENT = { visitor: 'suspect', acknowledges: 'morning' };
const GUEST = { ...WITH_NO_AGENT, visitor: 'guest' };
const AT_THE_KIOSK = { ...WITH_NO_AGENT, visitor: 'kioskGuest', showsAt: 'evening' };
const GUEST_WHO_NAMED_NO_AGENT = {
  agents: { suspect: ['agent'], lookalike: ['coverHost', 'teamLead', 'teamAgent', 'formerMember'] },
  visitor: 'guest',
  typedAtDoor: { represented: true },
};

const changing = (facts, changes) => [facts, { ...facts, ...changes }];

/** Each secret is two sets of facts, which the features' shares of the story act on. */
const SECRETS = {
  'which of two like buyers it was, or at what time of day they acknowledged': changing(USUAL, {
    visitor: 'lookalike',
    acknowledges: 'evening',
  }),
  'whether they have an account': [WITH_NO_AGENT, GUEST],
  'whether a guest left an email': changing(GUEST, {
    leavesEmail: true,
    typedAtDoor: { email: 'typed.first@example.test', emailConsent: true },
  }),
  'whether they read, muted and blocked': changing(WITH_NO_AGENT, { shunsHost: true }),
  "whether a kiosk's guest muted, blocked and has an account": changing(AT_THE_KIOSK, {
    shunsHost: true,
    claimsVisit: true,
  }),
  'whether they told another agent their name': changing(WITH_NO_AGENT, { sharesName: true }),
  "whether it was the agent's client": changing(GUEST_WHO_NAMED_NO_AGENT, { visitor: 'suspect' }),
  "whether it was a cover host's or a teammate's client": changing(GUEST_WHO_NAMED_NO_AGENT, {
    visitor: 'lookalike',
  }),
};

const isThorough = Boolean(process.env.TWIN_THOROUGH);
const SEEDS = Array.from({ length: Number(process.env.TWIN_SEEDS ?? 1) }, (_, at) => at + 1);

const isInFull = isThorough || SWEEPS_IN_FULL;

/** A quick run tries the first two secrets alone, and leaves the features' scenes to the anonymity sweep. */
const TRIED = Object.entries(SECRETS).slice(0, isInFull ? Infinity : 2);

const differences = (one, other) =>
  Object.keys({ ...one, ...other }).filter((what) => !isDeepStrictEqual(one[what], other[what]));

describe.each(SEEDS)('story %i', { timeout: isThorough ? 0 : 300_000 }, (seed) => {
  const told = new Map();
  const shortcuts = isThorough ? NO_SHORTCUTS : learnShortcuts();
  async function tell(facts) {
    const telling = { facts, seed, isThorough, hasScenes: isInFull, shortcuts };
    if (!told.has(facts)) told.set(facts, await tellStory(server, cast, telling));
    return told.get(facts);
  }

  test.each(TRIED)('the selling side cannot tell %s', async (_, facts) => {
    const [one, other] = [await tell(facts[0]), await tell(facts[1])];
    const firstFew = differences(one, other)
      .filter((what) => !(facts[1].sharesName && what.includes(' · agent · ')))
      .slice(0, 5);
    const excerpt = (received) =>
      Object.fromEntries(firstFew.map((what) => [what, received[what]]));
    expect(excerpt(one)).toEqual(excerpt(other));
  });

  test('what is no secret does show, in replies, files and hints', async () => {
    const [one, other] = [await tell(USUAL), await tell(WITH_NO_AGENT)];
    const differing = differences(one, other).filter((what) => one[what] && other[what]);
    for (const place of [
      /^afterVisit · agent · GET · .*attendees$/,
      /^sale · agent · GET · .*reportId\/pdf$/,
      /^setUp, (buyers|households) · seller · arrivals$/,
    ])
      expect(differing).toContainEqual(expect.stringMatching(place));
  });
});

test('every step of the story is named for one of its moments', () => {
  expect(MISNAMED_STEPS).toEqual([]);
});
