import type { LiveMessage, Topic } from '@open-house/contract/core/live';
import { sql } from 'kysely';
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

/** Reaches these users' open apps, on any server process, when the transaction commits. */
export async function sendLive(
  { db }: Pick<Services, 'db'>,
  audience: Audience,
  message: LiveMessage,
): Promise<void> {
  const waiting = distinctUsers(audience);
  const envelopes: string[] = [];
  while (waiting.length > 0) {
    envelopes.push(
      JSON.stringify({ userIds: waiting.splice(-USERS_PER_ENVELOPE), message } satisfies Envelope),
    );
  }
  if (envelopes.length === 0) return;
  await sql`select pg_notify(${LIVE_CHANNEL}, envelope) from unnest(${envelopes}::text[]) as envelope`.execute(
    db,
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
