import { buyersApi } from '@open-house/contract/buyers/endpoints';

export async function setUp(play) {
  const { server, facts, pick } = play;
  play.answers = {
    preapproved: pick(true, false),
    downPayment: pick('60000', '$85,000.00'),
    closeWindow: '0-3',
  };
  for (const name of ['suspect', 'lookalike']) {
    server.clock.advance(1);
    const agentCode = facts.agents && play[pick(...facts.agents[name])].agentCode;
    await play[name].call(buyersApi.saveProfile, { ...play.answers, agentCode });
  }
}
