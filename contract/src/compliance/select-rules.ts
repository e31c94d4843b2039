import { valuesOf } from '../core/words';
import type { PropertyType } from '../listings/listing';
import { FACT_QUESTIONS, type Fact, type HomeFacts } from './facts';
import type { Condition, Rule } from './rule';
import { RULES } from './rules';

export type Home = HomeFacts & { state: string; type: PropertyType; financed: boolean };

/** Yes, no, or the fact that would decide it. */
type Verdict = boolean | Fact;

function builtBefore(year: number): (home: Home) => Verdict {
  return ({ type, yearBuilt }) =>
    type !== 'land' && (yearBuilt == null ? 'yearBuilt' : yearBuilt < year);
}

const CONDITIONS: Record<Condition, (home: Home) => Verdict> = {
  building: ({ type }) => type !== 'land',
  house: ({ type }) => type === 'single' || type === 'multi',
  'single family': ({ type }) => type === 'single',
  condo: ({ type }) => type === 'condo',
  'not a condo': ({ type }) => type !== 'condo',
  HOA: ({ hasHoa }) => hasHoa ?? 'hasHoa',
  'condo or HOA': ({ type, hasHoa }) => type === 'condo' || (hasHoa ?? 'hasHoa'),
  'built before 1978': builtBefore(1978),
  'built before 2011': builtBefore(2011),
  septic: ({ hasSeptic }) => hasSeptic ?? 'hasSeptic',
  well: ({ hasWell }) => hasWell ?? 'hasWell',
  waterfront: ({ isWaterfront }) => isWaterfront ?? 'isWaterfront',
  financed: ({ financed }) => financed,
};

/** The rules that apply to a home, and the unknown facts that could add to them. */
export function selectRules(home: Home): { rules: Rule[]; missingFacts: Fact[] } {
  const possible = RULES.filter(
    ({ key, isRetired }) =>
      !isRetired && (key.startsWith('US/') || key.startsWith(`${home.state}/`)),
  )
    .map((rule) => ({ rule, verdicts: (rule.when ?? []).map((name) => CONDITIONS[name](home)) }))
    .filter(({ verdicts }) => !verdicts.includes(false));
  return {
    rules: possible
      .filter(({ verdicts }) => verdicts.every((verdict) => verdict === true))
      .map(({ rule }) => rule),
    missingFacts: valuesOf(FACT_QUESTIONS).filter((fact) =>
      possible.some(({ verdicts }) => verdicts.includes(fact)),
    ),
  };
}

export const findRule = (key: string | null): Rule | undefined =>
  RULES.find((rule) => rule.key === key);

export const hasRulesFor = (state: string): boolean =>
  RULES.some(({ key }) => key.startsWith(`${state}/`));
