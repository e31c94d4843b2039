import { randomUUID } from 'node:crypto';
import { EVERYONE } from '../../../test/world';
import { browserOf } from '../door/browser.test-data';
import { sendPhotoAndPdf, threadsOf } from '../messages/talk.test-data';

export async function scene({ server, event, agent }) {
  const page = await browserOf(server).checkIn(event);
  await page.submit({ form: 'messages', id: randomUUID(), text: 'Is there a floor plan?' });
  const [{ id: threadId }] = await threadsOf(agent);
  return {
    allowed: { guestPhotoReader: EVERYONE, guestPdfReader: EVERYONE },
    params: { linkToken: page.guestToken, ...(await sendPhotoAndPdf(agent, { threadId })) },
  };
}
