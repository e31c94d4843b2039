import { followUpsApi } from '@open-house/contract/follow-ups/endpoints';
import { STANDARD_TEMPLATES } from '@open-house/contract/follow-ups/follow-up';

export const POSTAL_ADDRESS = '1 Wharf Road, Salem, MA 01970';

export async function setFollowUps(agent, changes = {}) {
  for (const [kind, standard] of Object.entries(STANDARD_TEMPLATES))
    await agent.call(followUpsApi.save, {
      ...standard,
      kind,
      isOn: true,
      postalAddress: POSTAL_ADDRESS,
      ...changes,
    });
}

export const agreeingToEmail = (guestName, email = `${crypto.randomUUID()}@example.test`) => ({
  id: crypto.randomUUID(),
  guestName,
  email,
  anonymous: false,
  emailConsent: true,
});
