import { UNKNOWN_AGENT_CODE } from '@open-house/contract/buyers/endpoints';
import { refuseField } from '@open-house/contract/core/errors';
import { MINUTE } from '@open-house/contract/core/time';
import type { SignedIn } from '../../access/roles';
import { limitGuesses, type RateLimit } from '../../access/rate-limit';
import type { Context } from '../../services';

const CODE_GUESSES: RateLimit = { name: 'agent-code', tries: 20, per: 15 * MINUTE };

export interface FoundAgent {
  id: string;
  name: string;
  brokerage: string;
  phone: string;
  email: string | null;
  photoId: string | null;
}

function selectAgents({ db }: Context) {
  return db
    .selectFrom('agentProfiles')
    .innerJoin('users', 'users.id', 'agentProfiles.userId')
    .select(['id', 'displayName as name', 'brokerage', 'agentProfiles.phone', 'email', 'photoId']);
}

/** Nobody, once their account is deleted. */
export async function findAgent(
  context: Context,
  agentId: string | null,
): Promise<FoundAgent | null> {
  return (await selectAgents(context).where('userId', '=', agentId).executeTakeFirst()) ?? null;
}

/** The verified agent who has this code, in any letter case. */
export function findAgentByCode(context: Context, code: string): Promise<FoundAgent | undefined> {
  return selectAgents(context)
    .where('agentCode', '=', code.toUpperCase())
    .where('status', '=', 'verified')
    .where('isSuspended', '=', false)
    .executeTakeFirst();
}

/** For a code that someone typed into `agentCode`. It counts guesses, so call it outside a transaction. */
export async function loadAgentByCode(
  context: Context & SignedIn,
  code: string,
): Promise<FoundAgent> {
  const agent = await limitGuesses(context, CODE_GUESSES, context.caller.id, () =>
    findAgentByCode(context, code),
  );
  return agent ?? refuseField('agentCode', UNKNOWN_AGENT_CODE);
}
