import { acknowledge, paperwork } from './paperwork.test-data';
import { readablePdf } from './scene.test-data';

export async function followUp(play) {
  const { disclosureId, documentId, deliver } = await paperwork(play, readablePdf);
  Object.assign(play.params, { disclosureId, documentId });
  await deliver('visitors');
}

const acknowledgeIn =
  (partOfDay) =>
  ({ facts, shopper, params }) =>
    facts.acknowledges === partOfDay && acknowledge(shopper, params);

export const morning = acknowledgeIn('morning');
export const evening = acknowledgeIn('evening');
