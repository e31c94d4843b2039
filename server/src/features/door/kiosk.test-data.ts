import { randomUUID } from 'node:crypto';
import { doorApi } from '@open-house/contract/door/endpoints';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import { inboxOf } from '../guest-emails/inbox.test-data';

/** An anonymous guest signs in on the host's device, and this browser takes their page. */
export async function signInAtKiosk(host, { id: eventId }, browser, visitId = randomUUID()) {
  await host.call(visitsApi.addGuest, {
    id: visitId,
    eventId,
    anonymous: true,
    represented: false,
  });
  const { url: passUrl } = await host.call(doorApi.guestPass, { eventId, visitId });
  return { ...(await (await browser.open(passUrl)).submit({})), passUrl };
}

/** Gives the address that the email holds. */
export async function mailPage(server, page, email) {
  await page.submit({ form: 'mail', email });
  return (await inboxOf(server, email)).at(-1).pageUrl;
}
