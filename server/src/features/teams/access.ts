import { NOT_ALLOWED, refuse } from '@open-house/contract/core/errors';
import { valuesOf } from '@open-house/contract/core/words';
import { SEATS, type Seat } from '@open-house/contract/teams/team';
import { agent, agentOrAssistant, verifiedAgent, type SignedIn } from '../../access/roles';
import { param, type AccessRequest } from '../../access/rule';

export interface TeamGrant extends SignedIn {
  teamId: string;
}

function seated(
  role: (request: AccessRequest) => SignedIn,
  seats: (Seat | null)[] = valuesOf(SEATS),
): (request: AccessRequest) => TeamGrant {
  return (request) => {
    const { caller } = role(request);
    const teamId = param(request, 'teamId');
    const isSeated = caller.teamId === teamId && seats.includes(caller.seat);
    return isSeated ? { caller, teamId } : refuse(NOT_ALLOWED);
  };
}

/** Also while their license is being checked. */
export const teamMember = seated(agent);
export const teamWorker = seated(agentOrAssistant);
export const teamAgent = seated(verifiedAgent, ['lead', 'agent']);
export const teamLead = seated(verifiedAgent, ['lead']);
