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
import { hashAddress, storeOptOut } from '../consents/opt-outs';
import { contactOwner } from '../contacts/access';
import { contactsMerged } from '../contacts/domain-events';
import { readContactPermissions } from '../contacts/contact-permissions';
import { visitsUntied } from '../visits/domain-events';
import { runOwner, subjectAgent } from './access';
import { noteText } from './note-text';
import { firstTextable, pageOfRecipients } from './recipients';
import { pageOfUnfinished, readRun, startRun } from './runs';
import { describeSubject } from './subject';

export const texting = defineFeature(textingApi, {
  access: { verifiedAgent, subjectAgent, runOwner, contactOwner },
  handlers: {
    async subject(context) {
      const subject = await describeSubject(context, context.input.template);
      const isForAttendees = context.event && subject.audiences[0] === 'visitors';
      const suggested = isForAttendees ? await firstTextable(context, {}) : [];
      return { ...subject, suggested: suggested.slice(0, MAX_RECIPIENTS) };
    },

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
        const turn = await db
          .updateTable('textTurns')
          .set({ state: input.state })
          .where('runId', '=', run.id)
          .where('recipientId', '=', input.recipientId)
          .returning('state')
          .executeTakeFirst();
        if (turn?.state === 'opened' || turn?.state === 'copied')
          await noteText(context, run, input.recipientId);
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
      const { address, block } = (await readContactPermissions(context, context.contact)).texting;
      if (address && block === 'no_consent')
        await storeConsent(context, {
          agentId: context.caller.id,
          address,
          wording: RECORDED_CONSENT_WORDING,
          byAgent: true,
          isProved: false,
        });
      else if (block) refuse({ ...CANNOT_BE_TEXTED, message: `${TEXT_BLOCKS[block]}.` });
    },

    optOut: (context) => storeOptOut(context, context.caller.id, hashAddress(context.input.phone)),
  },
  subscriptions: [
    on(contactsMerged, ({ db }, { keptId, droppedId }) =>
      db
        .updateTable('textTurns')
        .set({ contactId: keptId })
        .where('contactId', '=', droppedId)
        .execute(),
    ),
    on(visitsUntied, ({ db }, { visitIds }) =>
      db.deleteFrom('textTurns').where('visitId', '=', anyOf(visitIds)).execute(),
    ),
  ],
});
