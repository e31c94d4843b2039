import {
  doorQuestionsApi,
  type QuestionInput,
} from '@open-house/contract/door-questions/endpoints';
import { sql } from 'kysely';
import { verifiedAgent } from '../../access/roles';
import { defineFeature } from '../../http/feature';
import { announce } from '../../live/announce';
import { atomically, type Context } from '../../services';
import { readDoorForm } from './door-form';

/** A question that reads as before keeps its row, so a form that is being filled in keeps its answer. */
async function replaceQuestions(
  { db }: Context,
  agentId: string,
  questions: QuestionInput[],
): Promise<void> {
  await db
    .updateTable('doorQuestions')
    .set({ position: null })
    .where('agentId', '=', agentId)
    .where('position', 'is not', null)
    .execute();
  for (const [position, { prompt, choices, required }] of questions.entries()) {
    const same = await db
      .selectFrom('doorQuestions')
      .select('id')
      .where((eb) => eb.and({ agentId, prompt, required, position: null }))
      .where(sql<boolean>`choices = ${choices}`)
      .executeTakeFirst();
    await db
      .insertInto('doorQuestions')
      .values({ id: same?.id, agentId, position, prompt, choices, required })
      .onConflict((conflict) => conflict.column('id').doUpdateSet({ position }))
      .execute();
  }
}

export const doorQuestions = defineFeature(doorQuestionsApi, {
  access: { verifiedAgent },
  handlers: {
    mine: (context) => readDoorForm(context, context.caller.id),

    save: (request) =>
      atomically(request, async (context) => {
        const { namedFirst, questions } = context.input;
        const agentId = context.caller.id;
        // Its row also makes two saves take turns.
        await context.db
          .insertInto('doorSettings')
          .values({ agentId, namedFirst: namedFirst ?? false })
          .onConflict((conflict) => conflict.column('agentId').doUpdateSet({ agentId, namedFirst }))
          .execute();
        if (questions) await replaceQuestions(context, agentId, questions);
        await announce(context, 'accounts', [agentId]);
        return readDoorForm(context, agentId);
      }),
  },
});
