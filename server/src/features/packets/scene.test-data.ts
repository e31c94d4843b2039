import { EVERYONE } from '../../../test/world';
import { paperwork } from '../compliance/paperwork.test-data';
import { readablePdf } from '../compliance/scene.test-data';
import { browserOf } from '../door/browser.test-data';
import { sendPacket } from './packet.test-data';

export async function scene(world) {
  const { documentId, disclosureId, deliver } = await paperwork(world, readablePdf);
  const { guestToken } = await browserOf(world.server).checkIn(world.event);
  await deliver('visitors');
  const { linkToken } = await sendPacket(world, documentId);
  return {
    allowed: { packetHolder: EVERYONE, guestWithCopy: EVERYONE },
    params: { linkToken, guestToken, documentId, disclosureId },
    inputs: { send: { recipient: 'Otto Outside', documentIds: [documentId] } },
  };
}
