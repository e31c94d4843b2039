import { hash } from '@node-rs/argon2';
import { createClient } from '@open-house/contract/core/client';
import { PASSWORD } from '../../dev/people';
import { issueToken } from '../src/access/sessions';

const passwordHash = await hash(PASSWORD);

/** The account and session that signing up makes, without hashing the same password again. */
export async function insertAccount(server, account) {
  const now = server.clock.now();
  const user = await server.db
    .insertInto('users')
    .values({ ...account, passwordHash, createdAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
  const token = await issueToken({ ...server, now }, user);
  return { ...account, id: user.id, token, call: createClient({ serverUrl: server.url, token }) };
}
