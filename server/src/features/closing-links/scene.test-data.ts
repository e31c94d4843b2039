import { closingLinksApi } from '@open-house/contract/closing-links/endpoints';
import { EVERYONE, PREPARERS } from '../../../test/world';
import { scene as filesScene } from '../closing-files/scene.test-data';
import { inviteByLink } from './participant.test-data';

export async function scene(world) {
  const { allowed, params } = await filesScene(world);
  const { closingId } = params;
  const { linkToken } = await inviteByLink(world.agent, closingId, 'seller_attorney');
  const { participants } = await world.agent.call(closingLinksApi.participants, { closingId });
  return {
    allowed: { ...allowed, participantsInviter: PREPARERS, closingLinkHolder: EVERYONE },
    params: { ...params, linkToken, participantId: participants[0].id },
    inputs: { invite: { role: 'lender', recipient: 'Len Lender' } },
  };
}
