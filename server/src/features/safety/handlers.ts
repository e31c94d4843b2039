import { safetyApi } from '@open-house/contract/safety/endpoints';
import type { SafetyPlan } from '@open-house/contract/safety/plan';
import { originalTime } from '@open-house/contract/visits/original-time';
import { agent, signedIn, type SignedIn } from '../../access/roles';
import { on } from '../../domain-events';
import { defineFeature } from '../../http/feature';
import { announce } from '../../live/announce';
import { definePages } from '../../pages/define-pages';
import type { Context } from '../../services';
import { hostChanging } from '../events/domain-events';
import { alertRecipient, contactKeeper, trustedHost } from './access';
import { alertPage } from './alert-page';
import { addContact, removeContact } from './emergency-contacts';
import { relieveHost } from './engagements';
import { contactLinks } from './paused-contacts';
import { forgetPoints, reportPoint } from './points';
import { raiseFromPhone } from './raise-alert';
import { readPlan } from './read-plan';
import { saySafe } from './say-safe';
import { findIncomingAlert } from './shared-alert';
import { safetySweep } from './sweep';
import { textDelivery } from './texts';
import { setTimer } from './timer';

/** Each write answers with the whole plan, since a weak signal may not allow a second request. */
async function changedPlan(context: Context & SignedIn): Promise<SafetyPlan> {
  await announce(context, 'safety', [context.caller.id]);
  return readPlan(context, context.caller.id);
}

export const safety = defineFeature(safetyApi, {
  access: { agent, signedIn, trustedHost, contactKeeper, alertRecipient },
  handlers: {
    plan: (context) => readPlan(context, context.caller.id),

    async addContact(context) {
      await addContact(context, context.input);
      return changedPlan(context);
    },

    async removeContact(context) {
      await removeContact(context, context.caller.id, context.contactId);
      await forgetPoints(context, context.caller.id);
      return changedPlan(context);
    },

    async setTimer(context) {
      await setTimer(context, context.caller.id, context.input.isOn);
      await forgetPoints(context, context.caller.id);
      return changedPlan(context);
    },

    async raiseAlert(context) {
      await raiseFromPhone(context, context.caller.id, context.input);
      return changedPlan(context);
    },

    async saySafe(context) {
      const { saidAt: madeAt, sentAt, ...about } = context.input;
      await saySafe(context, { ...about, saidAt: originalTime({ madeAt, sentAt }, context.now) });
      await forgetPoints(context, context.caller.id);
      return changedPlan(context);
    },

    reportPoint(context) {
      const { takenAt: madeAt, sentAt, ...position } = context.input;
      const takenAt = originalTime({ madeAt, sentAt }, context.now);
      return reportPoint(context, context.caller.id, { ...position, takenAt });
    },

    incoming: (context) => findIncomingAlert(context, context.caller.id),
    alert: ({ alert }) => alert,
  },
  jobs: [safetySweep, textDelivery],
  subscriptions: [on(hostChanging, relieveHost), ...contactLinks],
  pages: definePages(alertPage),
  urgent: ['raiseAlert', 'saySafe', 'reportPoint', 'alert'],
});
