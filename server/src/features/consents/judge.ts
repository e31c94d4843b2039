import type { Permission } from '@open-house/contract/consents/permission';
import type { Instant } from '@open-house/contract/core/time';
import type { Consent } from './tables';

type GivenConsent = Consent & { enteredByHost: boolean };

/** All that one agent has heard from one address. */
export interface Answers {
  address: string;
  /** With no consent, the box was left unticked. */
  signIns: { name: string; hasOtherAgent: boolean; consent: GivenConsent | null }[];
  otherConsents: GivenConsent[];
  optedOutAt: Instant | null;
}

export interface Addressee {
  name: string;
  hasAgent?: boolean;
}

function judgeAddress(answers: Answers, { name, hasAgent }: Addressee): Permission {
  const { address, signIns, otherConsents, optedOutAt } = answers;
  // Of two who share an address, one cannot tick the box that the other left unticked.
  const own = signIns.filter((signIn) => signIn.name.toLowerCase() === name.toLowerCase());
  const atDoors = (own.length > 0 ? own : signIns).map(({ consent }) => consent);
  const hasDeclined = atDoors.includes(null);
  const counts = ({ byAgent, isProved, givenAt }: Consent): boolean =>
    optedOutAt ? isProved && givenAt > optedOutAt : !(byAgent && hasDeclined);
  const [consent = null] = [...atDoors.filter((given) => given !== null), ...otherConsents]
    .filter(counts)
    .sort((a, b) => b.givenAt.localeCompare(a.givenAt));

  if (optedOutAt && !consent) return { address, block: 'opted_out', consent, optedOutAt };
  const known = { address, consent, optedOutAt: null };
  if (hasAgent || signIns.some(({ hasOtherAgent }) => hasOtherAgent))
    return { ...known, block: 'represented' };
  const lack = hasDeclined ? 'declined' : 'no_consent';
  return { ...known, block: consent ? null : lack };
}

/** A stop on one of a person's addresses holds for them all. Otherwise one with consent decides. */
const PRECEDENCE: Permission['block'][] = [
  'opted_out',
  'represented',
  null,
  'declined',
  'no_consent',
];

const NO_ADDRESS: Permission = {
  address: null,
  block: 'no_consent',
  consent: null,
  optedOutAt: null,
};

export function judge(addresses: Answers[], person: Addressee): Permission {
  const [deciding = NO_ADDRESS] = addresses
    .map((answers) => judgeAddress(answers, person))
    .sort((a, b) => PRECEDENCE.indexOf(a.block) - PRECEDENCE.indexOf(b.block));
  return deciding;
}
