import { links } from '@open-house/contract/core/links';
import { hashCode } from '../../access/codes';
import { distinctUsers } from '../../live/announce';
import type { Context } from '../../services';
import { hashAddress, storeOptOut } from '../consents/opt-outs';
import type { DeliveryRow } from '../deliveries/tables';
import { issueLink } from '../private-links/issue-link';
import type { LinkPurpose } from '../private-links/purpose';

export const UNSUBSCRIBE: LinkPurpose = {
  name: 'unsubscribe',
  path: links.unsubscribe,
  lasts: null,
};

/** Every try at one email gets the same address. */
export async function issueUnsubscribeLink(
  context: Context,
  { id, agentId, visitId }: DeliveryRow,
  email: string,
): Promise<string> {
  await context.db
    .insertInto('unsubscribeLinks')
    .values({ id, agentId, visitId, addressHash: hashAddress(email) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const token = hashCode(context, `unsubscribe:${id}`);
  return (await issueLink(context, UNSUBSCRIBE, { subjectId: id, token })).url;
}

/** From the agent who wrote, and from whoever has the lead by now. */
export async function unsubscribe(context: Context, linkId: string): Promise<void> {
  const { senderId, holderId, addressHash } = await context.db
    .selectFrom('unsubscribeLinks as link')
    .leftJoin('leads', 'leads.visitId', 'link.visitId')
    .select(['link.agentId as senderId', 'leads.agentId as holderId', 'addressHash'])
    .where('id', '=', linkId)
    .executeTakeFirstOrThrow();
  for (const agentId of distinctUsers([senderId, holderId]))
    await storeOptOut(context, agentId, addressHash);
}
