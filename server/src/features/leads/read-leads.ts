import type { Lead } from '@open-house/contract/leads/endpoints';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Tables } from '../../db/database';
import type { Context } from '../../services';
import { visitorLeads, type VisitorLead } from './visitor-leads';

export function selectTeamLeads(
  { db }: Context,
  teamId: string,
): SelectQueryBuilder<Tables & { visitor: VisitorLead }, 'visitor' | 'users', Lead> {
  return db
    .selectFrom(visitorLeads.as('visitor'))
    .innerJoin('users', 'users.id', 'agentId')
    .select(['visitor.id', 'name', 'visitor.phone', 'visitor.email', 'address', 'checkedInAt'])
    .select([
      'agentId',
      'displayName as agentName',
      sql<boolean>`consent_wording is not null`.as('textConsent'),
      sql<boolean>`email_consent_wording is not null`.as('emailConsent'),
    ])
    .where('visitor.teamId', '=', teamId);
}
