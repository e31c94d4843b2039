import { formatPhone } from '@open-house/contract/core/phone';
import { dotted } from '@open-house/contract/core/words';
import { announce } from '../../live/announce';
import { pausableLink } from '../accounts/paused-links';
import { storeContact, type NewContact } from './emergency-contacts';

/** An open alert goes on for those who got it: whoever has an agent's phone could reset the password. */
export const contactLinks = pausableLink({
  kind: 'emergency-contact',
  async pause({ db }, { id }) {
    const contacts = await db
      .deleteFrom('emergencyContacts')
      .where('agentId', '=', id)
      .returning(['name', 'phone'])
      .execute();
    return contacts.map((contact) => ({
      subject: JSON.stringify(contact),
      title: dotted(contact.name, formatPhone(contact.phone)),
      detail:
        'An emergency contact, who sees where you are during an alert. Your panic button and timer skip them until you turn this back on.',
    }));
  },
  async resume(context, { id }, contact) {
    await storeContact(context, id, JSON.parse(contact) as NewContact);
    await announce(context, 'safety', [id]);
  },
});
