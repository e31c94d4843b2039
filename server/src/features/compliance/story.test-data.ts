import { browserOf } from '../door/browser.test-data';
import { acknowledge, acknowledgeOn, paperwork } from './paperwork.test-data';
import { readablePdf } from './scene.test-data';

export async function followUp(play) {
  const { disclosureId, documentId, deliver } = await paperwork(play, readablePdf);
  Object.assign(play.params, { disclosureId, documentId });
  await deliver('visitors');
}

const acknowledgeIn =
  (partOfDay) =>
  async ({ server, facts, shopper, guestPage, params }) => {
    if (facts.acknowledges !== partOfDay) return;
    await (guestPage
      ? acknowledgeOn(await browserOf(server).open(guestPage.url))
      : acknowledge(shopper, params));
  };

export const morning = acknowledgeIn('morning');
export const evening = acknowledgeIn('evening');
