import { formatPhone } from '@open-house/contract/core/phone';
import { DAY, HOUR } from '@open-house/contract/core/time';
import { dotted } from '@open-house/contract/core/words';
import { leadConsentWording, type Lead } from '@open-house/contract/ecards/lead';
import type { AccessRequest } from '../../access/rule';
import { rateLimit, type RateLimit } from '../../access/rate-limit';
import { atomically } from '../../services';
import { fileInquiry } from '../contacts/file-inquiry';
import { notify } from '../notifications/notify';
import { storeConsent } from '../consents/consents';
import type { Ecard } from './access';

export const ECARD_ENTRY = 'Wrote through your eCard';

const FROM_ONE_PERSON: RateLimit = { name: 'lead-sender', tries: 5, per: HOUR };
// A whole seminar may write to one agent over one Wi-Fi address.
const FROM_ONE_ADDRESS: RateLimit = { name: 'lead-address', tries: 250, per: DAY };

export async function takeLead(request: AccessRequest, card: Ecard, lead: Lead): Promise<void> {
  const { name, phone = null, email = null, message, textConsent } = lead;
  const agentId = card.id;
  await rateLimit(request, FROM_ONE_ADDRESS, `${agentId}:${request.ip}`);
  await rateLimit(request, FROM_ONE_PERSON, `${agentId}:${phone ?? email}`);

  await atomically(request, async (context) => {
    const filing = await fileInquiry(context, {
      ...{ agentId, name, phone, email, message },
      source: 'lead',
      tag: 'eCard lead',
      title: ECARD_ENTRY,
    });
    if (phone && textConsent)
      await storeConsent(context, {
        agentId,
        address: phone,
        wording: leadConsentWording(card.name),
        byAgent: false,
        isProved: false,
      });
    if (!filing.isNew) return;
    await notify(context, [agentId], {
      type: 'lead_received',
      title: `${name} wrote through your eCard`,
      body: message ?? dotted(phone && formatPhone(phone), email),
      route: `/contacts/${filing.contactId}`,
      data: {},
    });
  });
}
