import { buyerAgreementsApi } from '@open-house/contract/buyer-agreements/endpoints';
import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { sql } from 'kysely';
import { consumer } from '../../access/roles';
import { on } from '../../domain-events';
import { defineFeature } from '../../http/feature';
import { accountDeleted } from '../accounts/domain-events';
import { buyersAgent } from '../buyers/access';
import { showingsChanged, type ShowingChange } from '../showings/domain-events';
import { agreementAgent, agreementParty } from './access';
import { agreementEntries } from './calendar';
import { attachPdf, eraseAgreements, removeAgreement, saveAgreement } from './change-agreement';
import { covers, findAgreements, isBetween } from './read-agreements';
import { agreementReminders, warnIfUncovered } from './reminders';

const BOOKINGS: ShowingChange[] = ['confirmed', 'moved', 'rescheduled', 'agent_changed'];

export const buyerAgreements = defineFeature(buyerAgreementsApi, {
  access: { consumer, buyersAgent, agreementAgent, agreementParty },
  handlers: {
    mine: async (context) => ({
      agreements: await findAgreements(context, covers(context.caller.id)),
    }),
    ofClient: async (context) => ({
      agreements: await findAgreements(context, isBetween(context.caller.id, context.client.id)),
    }),
    save: (context) => saveAgreement(context, context.params.agreementId, context.input),
    attach: (context) => attachPdf(context, context.file),
    pdf: ({ agreement: { fileId, fileName } }) =>
      fileId && fileName ? { fileId, name: fileName } : refuse(NOT_FOUND),
    remove: removeAgreement,
  },
  jobs: [agreementReminders],
  subscriptions: [
    agreementEntries,
    on(showingsChanged, async (context, { change, requests }) => {
      if (BOOKINGS.includes(change))
        for (const request of requests) await warnIfUncovered(context, request);
    }),
    on(accountDeleted, (context, { user }) =>
      eraseAgreements(context, sql`(agent_id = ${user.id} or buyer_id = ${user.id})`),
    ),
  ],
});
