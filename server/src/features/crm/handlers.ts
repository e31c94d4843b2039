import { refuse } from '@open-house/contract/core/errors';
import { valuesOf } from '@open-house/contract/core/words';
import { NO_CRM } from '@open-house/contract/crm/connection';
import { crmApi } from '@open-house/contract/crm/endpoints';
import { verifiedAgent } from '../../access/roles';
import { on } from '../../domain-events';
import { defineFeature } from '../../http/feature';
import { accountReclaimed } from '../accounts/domain-events';
import { agentRetired } from '../agents/domain-events';
import { contactOwner } from '../contacts/access';
import { inquiryFiled, visitorFiled } from '../contacts/domain-events';
import { sendAgain } from '../deliveries/queue';
import { ADAPTERS } from './adapters';
import { connect, disconnect, sendTestLead } from './connect';
import { findConnection, pauseConnection } from './connections';
import { leadSending, queueInquiry, queueVisitor } from './send-lead';

const RECLAIMED = 'Your password was reset, so check that this connection is yours.';

export const crm = defineFeature(crmApi, {
  access: { verifiedAgent, contactOwner },
  handlers: {
    get: async (context) => ({
      connection: (await findConnection(context, context.caller.id)) ?? null,
      kinds: valuesOf(ADAPTERS).filter((kind) => ADAPTERS[kind].isAvailable(context)),
    }),

    connect: (context) => connect(context, context.caller.id, context.input),
    disconnect: (context) => disconnect(context, context.caller.id),
    sendTest: (context) => sendTestLead(context, context.caller.id),

    async retry(context) {
      const { id: contactId, agentId } = context.contact;
      const { problem } = (await findConnection(context, agentId)) ?? refuse(NO_CRM);
      if (problem)
        refuse({ ...NO_CRM, message: 'Mend the connection first, under More → Follow-up.' });
      await sendAgain(context, leadSending, {
        agentId,
        contactId,
        kind: 'crm',
        states: ['failed', 'unconfirmed'],
      });
    },
  },
  jobs: [leadSending],
  subscriptions: [
    on(visitorFiled, queueVisitor),
    on(inquiryFiled, queueInquiry),
    on(agentRetired, (context, { agent }) => disconnect(context, agent.id)),
    on(accountReclaimed, (context, { user }) => pauseConnection(context, user.id, RECLAIMED)),
  ],
});
