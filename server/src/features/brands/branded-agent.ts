import type { Brand } from '@open-house/contract/brands/brand';
import { sql } from 'kysely';
import { lookUp } from '../../db/look-up';
import type { Context } from '../../services';
import type { FoundAgent } from '../agents/find-agent';

export type BrandedAgent = FoundAgent & Brand;

const findBranded = lookUp(
  (wanted) => sql<BrandedAgent>`
    select users.id, display_name as name, brokerage, profile.phone, email,
      coalesce(own.color, team.color) as color,
      coalesce(own.logo_id, team.logo_id) as logo_id,
      coalesce(profile.photo_id, team.photo_id) as photo_id
    from agent_profiles profile
    join users on users.id = profile.user_id
    left join brands own on own.agent_id = users.id
    left join team_members member on member.user_id = users.id and member.left_at is null
    left join brands team on team.team_id = member.team_id
    where profile.user_id = ${wanted}
  `,
);

/** Their team's brand fills in what their own leaves blank. Nobody, once their account is deleted. */
export async function findBrandedAgent(
  context: Context,
  agentId: string | null,
): Promise<BrandedAgent | null> {
  return (agentId && (await findBranded(context, agentId))) || null;
}
