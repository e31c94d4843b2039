import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { signedIn, verifiedAgent, type SignedIn } from '../../access/roles';
import { param, type AccessRequest } from '../../access/rule';
import { requireRight } from '../parties/parties';
import { loadSubject, type Subject } from './subject';
import type { RunRow } from './tables';

export interface RunGrant extends SignedIn {
  run: RunRow;
}

/** An agent of the subject's listing or, unless it is an offer alert, of that listing's team. */
export async function subjectAgent(request: AccessRequest): Promise<SignedIn & Subject> {
  const { caller } = signedIn(request);
  const subject = await loadSubject(request, param(request, 'subjectId'));
  requireRight(request, subject.listing, subject.alert ? 'manage' : 'host');
  return { caller, ...subject };
}

export async function runOwner(request: AccessRequest): Promise<RunGrant> {
  const { caller } = verifiedAgent(request);
  const run = await request.db
    .selectFrom('textRuns')
    .selectAll()
    .where('id', '=', param(request, 'runId'))
    .executeTakeFirst();
  return run?.agentId === caller.id ? { caller, run } : refuse(NOT_FOUND);
}
