import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DEFAULT_AGENT_REGIONS } from '../agents/regions';
import { PROPERTY_TYPES } from '../listings/listing';
import { FACT_QUESTIONS } from './facts';
import { RULES } from './rules';
import { hasRulesFor, selectRules } from './select-rules';

const PLAIN = {
  type: 'single',
  yearBuilt: 2020,
  hasHoa: false,
  hasSeptic: false,
  hasWell: false,
  isWaterfront: false,
  financed: false,
};
const keysFor = (home) => selectRules(home).rules.map(({ key }) => key);

test('keys are unique, and every state of the service has rules', () => {
  expect(new Set(RULES.map(({ key }) => key)).size).toBe(RULES.length);
  expect([...DEFAULT_AGENT_REGIONS, 'NJ'].filter((state) => !hasRulesFor(state))).toEqual(['NJ']);
});

test('a rule names its source unless it is unconfirmed, and then it has no citation either', () => {
  const wrong = RULES.filter(({ basis, source, citation }) =>
    basis === 'unconfirmed' ? (source ?? citation) : !source,
  );
  expect(wrong).toEqual([]);
});

test.each([
  ['MA', { yearBuilt: 1978 }, []],
  ['MA', { yearBuilt: 1977 }, ['US/lead-paint', 'MA/lead']],
  ['RI', { yearBuilt: 2011 }, []],
  ['RI', { yearBuilt: 2010 }, ['RI/lead']],
  ['MA', { type: 'condo' }, ['MA/condo']],
  ['MA', { hasHoa: true }, []],
  ['CT', { hasHoa: true }, ['CT/resale']],
  ['NH', { hasSeptic: true }, []],
  ['NH', { hasSeptic: true, isWaterfront: true }, ['NH/septic']],
  ['VT', { hasWell: true }, ['VT/well']],
  ['FL', { isWaterfront: true, hasHoa: true }, ['FL/hoa', 'FL/coast', 'FL/coast-survey']],
  ['FL', { type: 'condo', hasHoa: true }, ['FL/condo']],
  ['VT', { yearBuilt: 1977 }, ['US/lead-paint', 'VT/lead', 'VT/lead-renovation']],
  ['ME', { hasSeptic: true, isWaterfront: true }, ['ME/septic', 'ME/septic-statement']],
  ['CT', { hasWell: true }, ['CT/well']],
  ['RI', { hasWell: true }, ['RI/well']],
  ['ME', { financed: true }, ['US/loan-estimate', 'US/closing-disclosure']],
])('in %s, %j adds %j', (state, facts, added) => {
  const plain = keysFor({ ...PLAIN, state });
  expect(keysFor({ ...PLAIN, state, ...facts }).filter((key) => !plain.includes(key))).toEqual(
    added,
  );
});

test.each([
  [{ state: 'MA', type: 'single' }, ['yearBuilt', 'hasSeptic']],
  [{ state: 'NY', type: 'land' }, []],
  [{ state: 'VT', type: 'condo', yearBuilt: 1990 }, ['hasWell']],
  [{ state: 'NH', type: 'land', hasSeptic: false }, []],
])('of %j it asks only for %j', (home, facts) => {
  expect(selectRules({ ...home, financed: false }).missingFacts).toEqual(facts);
});

test('answering what is asked gives the same list as knowing everything', () => {
  const anyHome = fc.record({
    state: fc.constantFrom(...DEFAULT_AGENT_REGIONS),
    type: fc.constantFrom(...Object.keys(PROPERTY_TYPES)),
    yearBuilt: fc.integer({ min: 1950, max: 2030 }),
    ...Object.fromEntries(
      ['hasHoa', 'hasSeptic', 'hasWell', 'isWaterfront', 'financed'].map((fact) => [
        fact,
        fc.boolean(),
      ]),
    ),
  });
  fc.assert(
    fc.property(anyHome, fc.subarray(Object.keys(FACT_QUESTIONS)), (home, unknown) => {
      const known = { ...home };
      for (const fact of unknown) known[fact] = null;
      for (const fact of selectRules(known).missingFacts) known[fact] = home[fact];
      expect(selectRules(known)).toEqual(selectRules(home));
    }),
  );
});
