import { isSeenBy, mayEdit, mayTick } from '@open-house/contract/closings/step';
import { actsForSide, sideOf, type ClosingRights } from '@open-house/contract/closings/roles';
import { NOT_ALLOWED, NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { signedIn, verifiedAgent, type SignedIn } from '../../access/roles';
import { param, type AccessRequest } from '../../access/rule';
import type { Context } from '../../services';
import { rightsIn } from '../parties/closing-parties';
import { requireRight } from '../parties/parties';
import { loadClosing, type GuardedClosing } from './guarded-closing';
import { stepsOf } from './step-rows';
import type { StepRow } from './tables';

export interface ClosingGrant extends SignedIn {
  closing: GuardedClosing;
  rights: ClosingRights;
}

function partyWho(
  isAllowed: (rights: ClosingRights) => boolean,
): (request: AccessRequest) => Promise<ClosingGrant> {
  return async (request) => {
    const { caller } = signedIn(request);
    const closing = await loadClosing(request, param(request, 'closingId'));
    const rights = rightsIn(closing, caller);
    if (!rights || !isAllowed(rights)) {
      verifiedAgent(request);
      refuse(NOT_ALLOWED);
    }
    if (sideOf(rights.yourRole) === 'selling') requireRight(request, closing, 'coordinate');
    return { caller, closing, rights };
  };
}

export const closingAgent = partyWho(({ mayRun }) => mayRun);
export const closingPreparer = partyWho(({ mayKeep }) => mayKeep);
export const closingSideAgent = partyWho(actsForSide);

/** The sellers, the buyers, and those who work for either now. */
export const closingParty = partyWho(() => true);

export async function visibleSteps(context: Context & ClosingGrant): Promise<StepRow[]> {
  const steps = await stepsOf(context, context.closing);
  return steps.filter((step) => isSeenBy(sideOf(context.rights.yourRole), step));
}

export async function loadStep(context: Context & ClosingGrant, id: string): Promise<StepRow> {
  return (await visibleSteps(context)).find((step) => step.id === id) ?? refuse(NOT_FOUND);
}

function stepRight(may: typeof mayEdit): (request: AccessRequest) => Promise<ClosingGrant> {
  return async (request) => {
    const grant = await closingParty(request);
    const step = await loadStep({ ...request, ...grant }, param(request, 'milestoneId'));
    return may(grant.rights, step) ? grant : refuse(NOT_ALLOWED);
  };
}

export const stepEditor = stepRight(mayEdit);
export const stepOwner = stepRight(mayTick);
