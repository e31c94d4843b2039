import { distinctTags } from '@open-house/contract/contacts/contact';
import { formatPhone } from '@open-house/contract/core/phone';
import { sortNameOf } from './search-keys';
import type { ContactDetails } from './tables';

export const otherPhoneNote = (phone: string): string => `Other phone: ${formatPhone(phone)}`;
export const otherEmailNote = (email: string): string => `Other email: ${email}`;

/** Someone who came with no name is filed under their email or their number. */
const isNameless = ({ name, phone, email }: ContactDetails): boolean =>
  name === email || (phone !== null && name === formatPhone(phone));

const isSameName = (a: ContactDetails, b: ContactDetails): boolean =>
  sortNameOf(a.name) === sortNameOf(b.name);

/** Fills in blanks and overwrites nothing: what differs is added to the notes, once. */
export function mergeDetails(kept: ContactDetails, added: ContactDetails): ContactDetails {
  const name = isNameless(kept) && !isNameless(added) ? added.name : kept.name;
  const phone = kept.phone ?? added.phone;
  const email = kept.email ?? added.email;
  const written = new Set(kept.notes.split('\n').map((line) => line.trim()));
  const news = [
    !isNameless(added) && !isSameName({ ...kept, name }, added) && `Other name: ${added.name}`,
    added.phone && added.phone !== phone && otherPhoneNote(added.phone),
    added.email && added.email !== email && otherEmailNote(added.email),
    ...added.notes.split('\n'),
  ].filter((line) => line && !written.has(line.trim()));
  return {
    name,
    phone,
    email,
    tags: distinctTags([...kept.tags, ...added.tags]),
    notes: [kept.notes, ...news].filter(Boolean).join('\n'),
  };
}

/** Knows a person again by their number, else their email, else by a name that is all there is. */
export class KnownPeople<Person extends ContactDetails> {
  private readonly byKey = new Map<string, Person>();

  add(person: Person): void {
    const { phone, email } = person;
    const name = sortNameOf(person.name);
    for (const key of [phone, email, email && `${email} ${name}`, `name ${name}`])
      if (key && !this.byKey.has(key)) this.byKey.set(key, person);
  }

  find({ phone, email, ...details }: ContactDetails): Person | undefined {
    const name = sortNameOf(details.name);
    const byPhone = phone ? this.byKey.get(phone) : undefined;
    if (!email) return phone ? byPhone : this.byKey.get(`name ${name}`);
    const byEmail = this.byKey.get(email);
    // Two names with two numbers are two people, who share an address.
    const isAnother = phone && byEmail?.phone;
    return byPhone ?? this.byKey.get(`${email} ${name}`) ?? (isAnother ? undefined : byEmail);
  }
}
