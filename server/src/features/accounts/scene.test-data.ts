export async function scene({ server, otherBuyer }) {
  const link = {
    kind: 'phone',
    subject: '+16175550166',
    title: '(617) 555-0166',
    detail: 'Signs in.',
  };
  const { id: pausedLinkId } = await server.db
    .insertInto('pausedLinks')
    .values({ userId: otherBuyer.id, ...link })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { allowed: { pausedLinkOwner: ['otherBuyer'] }, params: { pausedLinkId } };
}
