import { offerAlertsApi } from '@open-house/contract/offer-alerts/endpoints';

export async function sale({ agent, listing, params }) {
  const alert = { listingId: listing.id, message: 'Best and final by noon.', sellerApproved: true };
  params.subjectId = (await agent.call(offerAlertsApi.send, alert)).id;
}
