import { paperwork } from '../compliance/paperwork.test-data';
import { readablePdf } from '../compliance/scene.test-data';
import { sendPacket } from './packet.test-data';

export async function beforeVisit(play) {
  const { documentId } = await paperwork(play, readablePdf);
  play.params.linkToken = (await sendPacket(play, documentId)).linkToken;
}
