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

export interface Hint {
  audience: Audience;
  listingId?: string;
}

/** `announce` for many listings at once. Each person gets one hint, which names no one else's listing. */
export function announceEach(
  context: Pick<Services, 'db'>,
  topic: Topic,
  hints: readonly Hint[],
): Promise<void> {
  const idByUser = new Map<string, string | undefined>();
  for (const { audience, listingId } of hints) {
    for (const userId of distinctUsers(audience)) {
      const hasSeveral = idByUser.has(userId) && idByUser.get(userId) !== listingId;
      idByUser.set(userId, hasSeveral ? undefined : listingId);
    }
  }
  const usersById = new Map<string | undefined, string[]>();
  for (const [userId, id] of idByUser) {
    const userIds = usersById.get(id) ?? [];
    userIds.push(userId);
    usersById.set(id, userIds);
  }
  const envelopes = [...usersById].flatMap(([id, users]) =>
    batchesOf(users, USERS_PER_ENVELOPE).map((userIds): Envelope => ({
      userIds,
      message: { type: 'changed', topic, id },
    })),
  );
  return sendEnvelopes(context, envelopes);
}

/**
 * Hints that a topic changed. The app refetches through the API, so access is checked there. With a
 * listing's id, it refetches only what is about that listing.
 */
export function announce(
  context: Pick<Services, 'db'>,
  topic: Topic,
  audience: Audience,
  listingId?: string,
): Promise<void> {
  return announceEach(context, topic, [{ audience, listingId }]);
}
