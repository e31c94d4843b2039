import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../services';
import { verifiedAgentOf } from '../buyers/buyers-agents';
import { areTogetherSince, householdOf } from '../households/members';
import type { AgreementRow } from './tables';

export interface Agreement extends AgreementRow {
  agentName: string;
  buyerName: string;
  /** The buyer, and whoever has shopped with them since before it was recorded. */
  coveredIds: string[];
  /** Its agent is still the buyer's, and verified. */
  isLinked: boolean;
}

const BUYER = sql.ref('agreement.buyerId');

const COVERED_IDS = sql<string[]>`array(
  select member_id from unnest(${householdOf(BUYER)}) member_id where member_id = ${BUYER}
    or ${areTogetherSince(sql.ref('memberId'), BUYER, sql.ref('agreement.sharedUpTo'))}
)`;

export function covers(buyerId: string): RawBuilder<boolean> {
  return sql`(${BUYER} = any(${householdOf(buyerId)}) and ${buyerId} = any(${COVERED_IDS}))`;
}

export function isBetween(agentId: string, buyerId: string): RawBuilder<boolean> {
  return sql`(agreement.agent_id = ${agentId} and ${covers(buyerId)})`;
}

/** Takes a condition on a row named `agreement`. The last to end comes first. */
export function findAgreements({ db }: Context, where: RawBuilder<boolean>): Promise<Agreement[]> {
  return db
    .selectFrom('buyerAgreements as agreement')
    .innerJoin('users as agent', 'agent.id', 'agreement.agentId')
    .innerJoin('users as buyer', 'buyer.id', 'agreement.buyerId')
    .selectAll('agreement')
    .select([
      'agent.displayName as agentName',
      'buyer.displayName as buyerName',
      COVERED_IDS.as('coveredIds'),
      sql<boolean>`(agreement.agent_id = ${verifiedAgentOf('agreement.buyerId')}) is true`.as(
        'isLinked',
      ),
    ])
    .where(where)
    .orderBy('endsOn', 'desc')
    .orderBy('startsOn', 'desc')
    .execute();
}
