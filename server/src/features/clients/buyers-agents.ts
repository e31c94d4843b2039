import { anyOf } from '../../db/any-of';
import { distinctUsers, type Audience } from '../../live/announce';
import type { Context } from '../../services';

/** These buyers and their present agents: the audience of a hint about what a buyer did. */
export async function withTheirAgents({ db }: Context, buyerIds: Audience): Promise<Audience> {
  const links = await db
    .selectFrom('buyerProfiles')
    .select('agentId')
    .where('userId', '=', anyOf(distinctUsers(buyerIds)))
    .execute();
  return [...buyerIds, ...links.map(({ agentId }) => agentId)];
}
