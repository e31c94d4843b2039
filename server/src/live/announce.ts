import type { LiveMessage, Topic } from '@open-house/contract/core/live';
import { sql } from 'kysely';
import { prepare } from '../db/prepare';
import { batchesOf } from '../jobs/batches';
import type { Services } from '../services';

export const LIVE_CHANNEL = 'live';

// A NOTIFY payload holds 8,000 bytes.
const USERS_PER_ENVELOPE = 100;

/** User ids. Gaps and repeats are fine, so a nullable column can be passed as it is. */
export type Audience = readonly (string | null | undefined)[];

export interface Envelope {
  userIds: string[];
  message: LiveMessage;
}

export function distinctUsers(audience: Audience): string[] {
  return [...new Set(audience)].filter((userId) => typeof userId === 'string');
}

const publish = prepare(
  ({ envelopes }: { envelopes: string }) =>
    sql`select count(pg_notify(${LIVE_CHANNEL}, value::text)) from json_array_elements(${envelopes})`,
);

/** Reaches the users' open apps, on any server process, when the transaction commits. */
export async function sendEnvelopes(
  { db }: Pick<Services, 'db'>,
  envelopes: Envelope[],
): Promise<void> {
  if (envelopes.length === 0) return;
  await publish(db, { envelopes: JSON.stringify(envelopes) });
}

function sendLive(
  context: Pick<Services, 'db'>,
  audience: Audience,
  message: LiveMessage,
): Promise<void> {
  const batches = batchesOf(distinctUsers(audience), USERS_PER_ENVELOPE);
  return sendEnvelopes(
    context,
    batches.map((userIds) => ({ userIds, message })),
  );
}

/** Hints that a topic changed. The app refetches through the API, so access is checked there. */
export function announce(
  context: Pick<Services, 'db'>,
  topic: Topic,
  audience: Audience,
): Promise<void> {
  return sendLive(context, audience, { type: 'changed', topic });
}
