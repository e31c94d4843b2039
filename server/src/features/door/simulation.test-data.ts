import { doorApi } from '@open-house/contract/door/endpoints';
import { links } from '@open-house/contract/core/links';
import { OPINIONS } from '../../../test/cast';
import { consumers, liveEvents } from '../../../test/simulation/facts';
import { ANONYMOUSLY, browserOf, BY_NAME } from './browser.test-data';

function signIn(town) {
  const { id, qrToken } = town.pick(liveEvents(town));
  return browserOf(town.server).checkIn(
    { checkInUrl: links.door(id, qrToken) },
    town.pick([ANONYMOUSLY, BY_NAME]),
  );
}

export const commands = {
  async signInAndRate(town) {
    const page = await signIn(town);
    await page.submit({ ...OPINIONS, comment: town.newText('Roomy') });
  },

  async signInAndClaim(town) {
    const owner = town.as(town.pick(consumers(town.rows)));
    const { guestToken } = await signIn(town);
    await owner(doorApi.claim, { guestToken });
  },
};
