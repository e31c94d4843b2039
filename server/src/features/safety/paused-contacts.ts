import { formatPhone } from '@open-house/contract/core/phone';
import { dotted } from '@open-house/contract/core/words';
import type { SafetyPlan } from '@open-house/contract/safety/plan';
import { announce } from '../../live/announce';
import type { Context } from '../../services';
import { pausableLink } from '../accounts/paused-links';
import { storeContact, type NewContact } from './emergency-contacts';

const KIND = 'emergency-contact';

/** An open alert goes on for those who got it: whoever has an agent's phone could reset the password. */
export const contactLinks = pausableLink({
  kind: KIND,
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

export async function readPausedContacts(
  { db }: Context,
  userId: string,
): Promise<SafetyPlan['pausedContacts']> {
  const links = await db
    .selectFrom('pausedLinks')
    .select(['id', 'subject'])
    .where((eb) => eb.and({ userId, kind: KIND }))
    .orderBy('title')
    .execute();
  return links.map(({ id, subject }) => ({
    ...(JSON.parse(subject) as NewContact),
    pausedLinkId: id,
  }));
}
