import {
  NUMBER_ON_FILE,
  splitTags,
  type ContactInput,
} from '@open-house/contract/contacts/contact';
import { refuseField } from '@open-house/contract/core/errors';
import { splitExtension, withExtension } from '@open-house/contract/core/phone';
import type { SignedIn } from '../../access/roles';
import { findCreated } from '../../db/find-created';
import type { Context } from '../../services';
import { changeFolder, filePerson } from './change-folder';
import { findNamesakes } from './known-people';
import type { Person } from './person';
import type { ContactRow } from './tables';

function mainPhoneOf({ phone, extension }: ContactInput, saved?: ContactRow): string[] {
  if (!phone) return [];
  const typed = splitExtension(phone);
  const isKept = extension === undefined && saved?.phone === phone;
  return [withExtension(typed.number, typed.extension ?? (isKept ? saved.extension : extension))];
}

export function personTyped(input: ContactInput, saved?: ContactRow): Person {
  const { name, email, tags = [], notes } = input;
  const { otherPhones = saved?.otherPhones ?? [], otherEmails = saved?.otherEmails ?? [] } = input;
  return {
    name,
    phones: [...mainPhoneOf(input, saved), ...otherPhones],
    emails: email ? [email, ...otherEmails] : otherEmails,
    tags: splitTags(tags.join()),
    notes: notes ?? '',
  };
}

export function createContact(
  request: Context & SignedIn,
  input: ContactInput & { id?: string },
): Promise<ContactRow> {
  const agentId = request.caller.id;
  return changeFolder(request, agentId, async (context) => {
    const earlier = await findCreated(context, 'contacts', input.id, { agentId });
    if (earlier) return earlier;
    const person = personTyped(input);
    const [namesake] = await findNamesakes(context, agentId, { ...person, emails: [] });
    if (namesake && input.phone) refuseField('phone', NUMBER_ON_FILE);
    return filePerson(context, { id: input.id, agentId, source: 'manual' }, person);
  });
}
