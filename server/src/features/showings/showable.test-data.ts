import { HOUR, later } from '@open-house/contract/core/time';
import { showingRulesApi } from '@open-house/contract/showing-rules/endpoints';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import { TEST_START } from '../../../test/test-server';
import { emptySchedule } from '../events/schedule.test-data';
import { showingTimer } from './timer';

/** A home at 1 PM on a Sunday, and Robin, an agent from another firm, whose client is Priya. */
export async function showableHome(server, cast, rules = {}) {
  server.clock.set(TEST_START);
  const home = await emptySchedule(server, cast);
  const { agent, listingId } = home;
  const robin = await cast.agent({ displayName: 'Robin Rep', brokerage: 'Rival Realty' });
  const priya = await cast.buyer({ displayName: 'Priya Shah', agentCode: robin.agentCode });
  const at = (hours) => later(TEST_START, hours * HOUR);
  const setRules = (changes) => agent.call(showingRulesApi.save, { listingId, ...changes });
  await setRules(rules);
  return {
    ...{ ...home, robin, priya, at, setRules },
    /** Robin asks, for a client who is not on the app. */
    ask: (hours, by = robin) =>
      by.call(showingsApi.requestAsAgent, {
        listingId,
        slots: [at(hours)],
        clientName: 'Omar Haddad',
      }),
    read: ({ id }) => agent.call(showingsApi.get, { requestId: id }),
    async tick(hours) {
      server.clock.set(at(hours));
      await server.runJob(showingTimer);
    },
  };
}
