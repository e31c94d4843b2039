import { listingsApi } from '@open-house/contract/listings/endpoints';
import type { DemoHome, DemoHomes, DemoStage } from './demo';

export async function addHomes({ people: { agent, seller } }: DemoStage): Promise<DemoHomes> {
  async function list(address: string, price: string): Promise<DemoHome> {
    const place = { city: 'Cambridge', state: 'MA', zip: '02139', lat: 42.3612, lng: -71.1092 };
    const listing = await agent.call(listingsApi.create, {
      ...place,
      address,
      price,
      beds: 3,
      baths: 2,
      type: 'single',
      status: 'active',
    });
    await seller.call(
      listingsApi.acceptInvite,
      await agent.call(listingsApi.inviteSeller, { listingId: listing.id }),
    );
    return { listing, agent };
  }
  const showcase = await list('48 Linden Row', '1095000');
  const inContract = await list('7 Alder Court', '689000');
  return { showcase, inContract, all: [showcase, inContract] };
}
