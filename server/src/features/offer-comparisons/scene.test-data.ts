import { offerComparisonsApi } from '@open-house/contract/offer-comparisons/endpoints';
import { EVERYONE } from '../../../test/world';
import { scene as offerScene } from '../offers/scene.test-data';

export async function scene(world) {
  const { allowed } = await offerScene(world);
  const { url } = await world.agent.call(offerComparisonsApi.share, {
    listingId: world.listing.id,
    recipient: 'Olive Owner',
  });
  return {
    allowed: { ...allowed, comparisonLinkHolder: EVERYONE },
    params: { linkToken: url.split('/').at(-1) },
  };
}
