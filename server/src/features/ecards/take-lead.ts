import { formatPhone } from '@open-house/contract/core/phone';
import { DAY, formatDate, HOUR } from '@open-house/contract/core/time';
import { dotted } from '@open-house/contract/core/words';
import { leadConsentWording, type Lead } from '@open-house/contract/ecards/lead';
import type { AccessRequest } from '../../access/rule';
import { rateLimit, type RateLimit } from '../../access/rate-limit';
import { atomically } from '../../services';
import { fileContacts } from '../contacts/file-contacts';
import { notify } from '../notifications/notify';
import { storeConsent } from '../consents/consents';
import type { Ecard } from './access';

const FROM_ONE_PERSON: RateLimit = { name: 'lead-sender', tries: 5, per: HOUR };
// A whole seminar may write to one agent over one Wi-Fi address.
const FROM_ONE_ADDRESS: RateLimit = { name: 'lead-address', tries: 250, per: DAY };

// An agent has no zone of their own, and the note gives only the day.
const NOTE_ZONE = 'America/New_York';

export async function takeLead(request: AccessRequest, card: Ecard, lead: Lead): Promise<void> {
  const { name, phone = null, email = null, message, textConsent } = lead;
  const agentId = card.id;
  await rateLimit(request, FROM_ONE_ADDRESS, `${agentId}:${request.ip}`);
  await rateLimit(request, FROM_ONE_PERSON, `${agentId}:${phone ?? email}`);

  await atomically(request, async (context) => {
    const notes = `Wrote on ${formatDate(context.now, NOTE_ZONE)}${message ? `: ${message}` : ''}`;
    const [filing] = await fileContacts(context, { agentId, source: 'lead' }, [
      { name, phone, email, tags: ['eCard lead'], notes },
    ]);
    if (phone && textConsent)
      await storeConsent(context, {
        agentId,
        phone,
        wording: leadConsentWording(card.name),
        byAgent: false,
      });
    if (!filing || filing.outcome === 'unchanged') return;
    await notify(context, [agentId], {
      type: 'lead_received',
      title: `${name} wrote through your eCard`,
      body: message ?? dotted(phone && formatPhone(phone), email),
      route: `/contacts/${filing.contactId}`,
      data: {},
    });
  });
}
