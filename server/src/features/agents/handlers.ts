import { agentsApi } from '@open-house/contract/agents/endpoints';
import { sql } from 'kysely';
import { admin, agent, anyone, signedIn } from '../../access/roles';
import { readPage } from '../../db/paging';
import { defineFeature } from '../../http/feature';
import { atomically } from '../../services';
import { audit } from '../audit/audit';
import { applicationEmail } from './email-admins';
import { loadAgentByCode } from './find-agent';
import { readAgentRegions, saveAgentRegions } from './regions';
import { answerApplication, saveApplication } from './verification';

const isLicenseInUse = sql<boolean>`exists (
  select from agent_profiles other
  where other.status = 'verified' and other.user_id <> agent_profiles.user_id
    and other.state = agent_profiles.state
    and upper(other.license_no) = upper(agent_profiles.license_no)
)`;

export const agents = defineFeature(agentsApi, {
  access: { anyone, signedIn, agent, admin },
  handlers: {
    saveProfile: (request) =>
      atomically(request, (context) => saveApplication(context, context.caller.id, context.input)),

    preview: (context) => loadAgentByCode(context, context.input.agentCode),

    applications({ db, input }) {
      const status = input.status ?? 'pending';
      const applications = db
        .selectFrom('agentProfiles')
        .innerJoin('users', 'users.id', 'agentProfiles.userId')
        .selectAll('agentProfiles')
        .select(['id', 'displayName', 'email', isLicenseInUse.as('isLicenseInUse')])
        .where('status', '=', status)
        .where('role', '=', 'agent');
      return readPage(applications, {
        by: 'appliedAt',
        id: 'userId',
        direction: status === 'pending' ? 'asc' : 'desc',
        cursor: input.cursor,
      });
    },

    setStatus: (request) =>
      atomically(request, (context) =>
        answerApplication(context, context.params.userId, context.input),
      ),

    regions: async (context) => ({ states: await readAgentRegions(context) }),

    saveRegions: (request) =>
      atomically(request, async (context) => {
        const { states } = context.input;
        await saveAgentRegions(context, states);
        await audit(context, { action: 'Set the agent regions', detail: states.join(', ') });
      }),
  },
  jobs: [applicationEmail],
});
