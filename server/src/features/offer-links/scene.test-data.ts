import { EVERYONE } from '../../../test/world';
import { readablePdf } from '../compliance/scene.test-data';
import { BY_LINK, openOfferForm, uploadTo } from './link.test-data';

export async function scene(world) {
  const page = await (await openOfferForm(world)).submit(BY_LINK);
  const html = await (await uploadTo(page, readablePdf)).text();
  const [, linkToken, offerFileId] = /offer-links\/([\w-]+)\/files\/([\w-]+)/.exec(html);
  return { allowed: { offerLinkHolder: EVERYONE }, params: { linkToken, offerFileId } };
}
