import {
  emailsOf,
  phonesOf,
  type Addresses,
  type Contact,
} from '@open-house/contract/contacts/contact';
import { withoutExtension } from '@open-house/contract/core/phone';
import type { SignedIn } from '../../access/roles';
import type { Context } from '../../services';
import type { Addressee } from '../consents/judge';
import { readPermissions } from '../consents/permissions';

/** Whether a contact may be texted, and emailed. */
export type ContactPermissions = Pick<Contact, 'texting' | 'emailing'>;

type Reachable = Addresses & Addressee;

const numbersOf = (contact: Addresses): string[] => phonesOf(contact).map(withoutExtension);

export async function readPermissionsOfEach(
  context: Context & SignedIn,
  contacts: Reachable[],
): Promise<(contact: Reachable) => ContactPermissions> {
  const addresses = contacts.flatMap((contact) => [...numbersOf(contact), ...emailsOf(contact)]);
  const permissionOf = await readPermissions(context, context.caller.id, addresses);
  return (contact) => {
    const texting = permissionOf(contact, numbersOf(contact));
    return {
      texting: texting.address ? texting : { ...texting, block: 'no_phone' },
      emailing: permissionOf(contact, emailsOf(contact)),
    };
  };
}

export async function readContactPermissions(
  context: Context & SignedIn,
  contact: Reachable,
): Promise<ContactPermissions> {
  return (await readPermissionsOfEach(context, [contact]))(contact);
}
