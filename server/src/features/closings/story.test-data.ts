import { acceptOffer, joinAsBuyer } from './closing.test-data';

export async function sale(play) {
  const { server, suspect, agent, params } = play;
  params.closingId = await acceptOffer(server, play);
  await joinAsBuyer(suspect, agent, params.closingId);
}
