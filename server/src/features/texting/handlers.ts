import { refuse } from '@open-house/contract/core/errors';
import { RECORDED_CONSENT_WORDING, TEXT_BLOCKS } from '@open-house/contract/texting/consent';
import { textingApi } from '@open-house/contract/texting/endpoints';
import { CANNOT_BE_TEXTED, MAX_RECIPIENTS } from '@open-house/contract/texting/run';
import { verifiedAgent } from '../../access/roles';
import { anyOf } from '../../db/any-of';
import { on } from '../../domain-events';
import { defineFeature } from '../../http/feature';
import { announce } from '../../live/announce';
import { atomically } from '../../services';
import { storeConsent } from '../consents/consents';
import { storeOptOut } from '../consents/opt-outs';
import { readTextPermission } from '../consents/text-permission';
import { contactOwner } from '../contacts/access';
import { visitsUntied } from '../visits/domain-events';
import { runOwner, subjectAgent } from './access';
import { firstTextable, pageOfRecipients } from './recipients';
import { pageOfUnfinished, readRun, startRun } from './runs';
import { describeSubject } from './subject';

export const texting = defineFeature(textingApi, {
  access: { verifiedAgent, subjectAgent, runOwner, contactOwner },
  handlers: {
    subject: (context) => describeSubject(context, context.input.template),
    recipients: (context) => pageOfRecipients(context, context.input),

    async everyone(context) {
      const textable = await firstTextable(context, context.input);
      return { recipients: textable.slice(0, MAX_RECIPIENTS), total: textable.length };
    },

    start: (context) => startRun(context, context.params.subjectId, context.input),

    unfinished: (context) => pageOfUnfinished(context, context.input.cursor),
    run: readRun,

    mark: (request) =>
      atomically(request, async (context) => {
        const { db, run, input } = context;
        await db
          .updateTable('textTurns')
          .set({ state: input.state })
          .where('runId', '=', run.id)
          .where('recipientId', '=', input.recipientId)
          .execute();
        await announce(context, 'texting', [run.agentId]);
      }),

    discard: (request) =>
      atomically(request, async (context) => {
        await context.db.deleteFrom('textRuns').where('id', '=', context.run.id).execute();
        await announce(context, 'texting', [context.run.agentId]);
      }),

    async saveTemplate({ db, caller, input }) {
      await db
        .insertInto('textTemplates')
        .values({ ...input, agentId: caller.id })
        .onConflict((conflict) => conflict.columns(['agentId', 'kind']).doUpdateSet(input))
        .execute();
    },

    async recordConsent(context) {
      const { agentId, phone } = context.contact;
      const { block } = await readTextPermission(context, phone);
      if (phone && block === 'no_consent')
        await storeConsent(context, {
          agentId,
          phone,
          wording: RECORDED_CONSENT_WORDING,
          byAgent: true,
        });
      else if (block) refuse({ ...CANNOT_BE_TEXTED, message: `${TEXT_BLOCKS[block]}.` });
    },

    optOut: (context) => storeOptOut(context, context.caller.id, context.input.phone),
  },
  subscriptions: [
    on(visitsUntied, ({ db }, { visitIds }) =>
      db.deleteFrom('textTurns').where('visitId', '=', anyOf(visitIds)).execute(),
    ),
  ],
});
