import { later } from '@open-house/contract/core/time';
import { sql } from 'kysely';
import { hashCode } from '../../access/codes';
import { prepare } from '../../db/prepare';
import type { Context } from '../../services';
import type { LinkPurpose } from './purpose';

interface Claims {
  hashes: string[];
  subjectIds: string[];
  purpose: string;
  now: string;
  expiresAt: string | null;
}

const insertLinks = prepare(
  ({ hashes, subjectIds, purpose, now, expiresAt }: Claims) => sql<{ subjectId: string }>`
    insert into private_links (token_hash, subject_id, purpose, issued_at, expires_at)
    select *, ${purpose}, ${now}, ${expiresAt} from unnest(${hashes}::text[], ${subjectIds}::uuid[])
    on conflict do nothing returning subject_id
  `,
);

/** Issues many links at once, but never renews one. Gives the subjects of those that are new. */
export async function claimLinks(
  context: Context,
  { name, lasts }: LinkPurpose,
  wanted: { subjectId: string; token: string }[],
): Promise<Set<string>> {
  const { db, now } = context;
  const issued = await insertLinks(db, {
    hashes: wanted.map(({ token }) => hashCode(context, token)),
    subjectIds: wanted.map(({ subjectId }) => subjectId),
    purpose: name,
    now,
    expiresAt: lasts === null ? null : later(now, lasts),
  });
  return new Set(issued.map(({ subjectId }) => subjectId));
}
