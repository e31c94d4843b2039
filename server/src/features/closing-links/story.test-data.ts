import { inviteByLink } from './participant.test-data';

export async function ending({ agent, params }) {
  params.linkToken = (await inviteByLink(agent, params.closingId, 'seller_attorney')).linkToken;
}
