import type { Context } from '../../services';

export interface FoundAgent {
  id: string;
  name: string;
  brokerage: string;
  phone: string;
  email: string | null;
  photoId: string | null;
}

/** The verified agent who has this code, in any letter case. */
export function findAgentByCode({ db }: Context, code: string): Promise<FoundAgent | undefined> {
  return db
    .selectFrom('agentProfiles')
    .innerJoin('users', 'users.id', 'agentProfiles.userId')
    .select(['id', 'displayName as name', 'brokerage', 'agentProfiles.phone', 'email', 'photoId'])
    .where('agentCode', '=', code.toUpperCase())
    .where('status', '=', 'verified')
    .executeTakeFirst();
}
