import { anyOf, idsOf } from '../src/db/any-of';

/** A person's stored notifications of one type, oldest first. */
export const noticesOf = (server, person, type) =>
  server.db
    .selectFrom('notifications')
    .selectAll()
    .where('userId', '=', person.id)
    .where('type', '=', type)
    .orderBy('createdAt')
    .execute();

/** Those that have come since the last call. */
export async function takeNotices(server, person, type) {
  const notices = await noticesOf(server, person, type);
  await server.db
    .updateTable('notifications')
    .set({ readAt: server.clock.now() })
    .where('id', '=', anyOf(idsOf(notices)))
    .execute();
  return notices.filter(({ readAt }) => !readAt);
}
