import { createHash } from 'node:crypto';
import { MAX_CODES, type ImportChoices } from '@open-house/contract/listing-imports/choices';
import type { SignedIn } from '../../access/roles';
import { foldName } from '../../files/fold-name';
import type { Context } from '../../services';

/** What holds for every file of one shape. Replacing edits is asked for each time. */
export type Answers = Pick<ImportChoices, 'columns' | 'codes' | 'city' | 'state'>;

function latestOf<Answer extends { field: string; code?: string | null }>(
  answers: Answer[],
): Answer[] {
  const keyed = answers.map((one) => [`${one.field}:${foldName(one.code ?? '')}`, one] as const);
  return [...new Map(keyed).values()].slice(-MAX_CODES);
}

/** Adds what the agent has just said to what they said of files with this header, and keeps it. */
export async function rememberAnswers(
  { db, caller, input }: Context & SignedIn & { input: Answers },
  header: string[],
): Promise<{ answers: Answers; remembersAnswers: boolean }> {
  const shape = createHash('sha256').update(header.map(foldName).join()).digest('base64url');
  const key = { agentId: caller.id, shape };
  const saved = await db
    .selectFrom('importAnswers')
    .select('answers')
    .where((eb) => eb.and(key))
    .executeTakeFirst();
  const earlier = saved?.answers ?? {};
  const { columns = [], codes = [], city, state } = input;
  if (columns.length + codes.length === 0 && !city && !state)
    return { answers: earlier, remembersAnswers: saved !== undefined };

  const answers = {
    columns: latestOf([...(earlier.columns ?? []), ...columns]),
    codes: latestOf([...(earlier.codes ?? []), ...codes]),
    city: city ?? earlier.city,
    state: state ?? earlier.state,
  };
  const kept = { answers: JSON.stringify(answers) };
  await db
    .insertInto('importAnswers')
    .values({ ...key, ...kept })
    .onConflict((conflict) => conflict.columns(['agentId', 'shape']).doUpdateSet(kept))
    .execute();
  return { answers, remembersAnswers: false };
}
