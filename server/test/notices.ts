/** A person's stored notifications of one type, oldest first. */
export const noticesOf = (server, person, type) =>
  server.db
    .selectFrom('notifications')
    .selectAll()
    .where('userId', '=', person.id)
    .where('type', '=', type)
    .orderBy('createdAt')
    .execute();
