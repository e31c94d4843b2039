import type { Lead } from '@open-house/contract/leads/endpoints';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Tables } from '../../db/database';
import type { Context } from '../../services';
import { visitorNumbers, type VisitorNumber } from '../visits/attendees';

type LeadTables = Tables & { visitor: VisitorNumber };

export function selectTeamLeads(
  { db }: Context,
  teamId: string,
): SelectQueryBuilder<LeadTables, 'leads' | 'visitor' | 'users', Lead> {
  return db
    .selectFrom('leads')
    .innerJoin(visitorNumbers.as('visitor'), 'visitor.id', 'leads.visitId')
    .innerJoin('users', 'users.id', 'leads.agentId')
    .select(['visitor.id', 'name', 'visitor.phone', 'address', 'checkedInAt', 'leads.agentId'])
    .select([
      'displayName as agentName',
      sql<boolean>`consent_wording is not null`.as('textConsent'),
    ])
    .where('leads.teamId', '=', teamId);
}
