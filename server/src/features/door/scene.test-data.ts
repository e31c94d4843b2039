import { doorApi } from '@open-house/contract/door/endpoints';
import { MARKED_NAME, MARKED_PHONE, CONSUMERS } from '../../../test/world';
import { ANONYMOUSLY, browserOf } from './browser.test-data';

export async function scene({ server, event, buyer, visit }) {
  // They typed their details, thought better of it, and later claimed the visit.
  const typedFirst = { guestName: MARKED_NAME, phone: MARKED_PHONE, textConsent: 'true' };
  const { guestToken } = await browserOf(server).checkIn(event, { ...typedFirst, ...ANONYMOUSLY });
  await buyer.call(doorApi.claim, { guestToken });
  return {
    allowed: { guestLinkHolder: CONSUMERS },
    params: { guestToken, visitId: visit.id },
    inputs: { mailGuestPage: { email: 'host@example.test' }, guestPass: {}, endGuestPass: {} },
  };
}
