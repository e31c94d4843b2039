import {
  distinctTags,
  emailsOf,
  MAX_ADDRESSES,
  MAX_NOTES_CHARACTERS,
  MAX_TAGS,
  phonesOf,
} from '@open-house/contract/contacts/contact';
import { countCharacters } from '@open-house/contract/core/fields';
import { formatPhone, splitExtension, withoutExtension } from '@open-house/contract/core/phone';
import { foldText, sortNameOf } from './search-keys';
import type { PersonColumns } from './tables';

export interface Person {
  name: string;
  /** With any extension. In both lists, the main one comes first. */
  phones: string[];
  emails: string[];
  tags: string[];
  notes: string;
}

export const otherPhoneNote = (phone: string): string => `Other phone: ${formatPhone(phone)}`;
export const otherEmailNote = (email: string): string => `Other email: ${email}`;

export function addressesGiven(given: {
  phone?: string | null;
  email?: string | null;
}): Pick<Person, 'phones' | 'emails'> {
  return { phones: given.phone ? [given.phone] : [], emails: given.email ? [given.email] : [] };
}

export const addressesOf = ({ phones, emails }: Pick<Person, 'phones' | 'emails'>): string[] => [
  ...phones.map(withoutExtension),
  ...emails,
];

export function toPerson(row: PersonColumns): Person {
  const { name, tags, notes } = row;
  return { name, phones: phonesOf(row), emails: emailsOf(row), tags, notes };
}

export function toColumns({ name, phones, emails, tags, notes }: Person): PersonColumns {
  const [main, ...otherPhones] = new Set(phones);
  const [email = null, ...otherEmails] = new Set(emails);
  const { number, extension } = splitExtension(main ?? '');
  return {
    ...{ name, phone: number || null, extension, otherPhones, email, otherEmails, tags, notes },
    sortName: sortNameOf(name),
    searchText: [name, ...phones, ...emails, ...tags, notes].map(foldText).join('\n'),
  };
}

/** Someone who came with no name is filed under their email or their number. */
export const isNameless = ({ name, phones, emails }: Person): boolean =>
  emails.includes(name) || phones.some((phone) => name === formatPhone(phone));

export const hasSameName = (a: Person, b: Person): boolean =>
  sortNameOf(a.name) === sortNameOf(b.name);

/** Two extensions behind one number are two phones. */
const isSamePhone = (a: string, b: string): boolean =>
  a === b || a === withoutExtension(b) || b === withoutExtension(a);

const sharesAddress = (a: Person, b: Person): boolean =>
  a.emails.some((email) => b.emails.includes(email)) ||
  a.phones.some((phone) => b.phones.some((other) => isSamePhone(phone, other)));

/** It takes the name and an address, unless one of those is all that there is. */
export function isSamePerson(known: Person, added: Person): boolean {
  if (isNameless(known) || isNameless(added)) return sharesAddress(known, added);
  return (
    hasSameName(known, added) && (addressesOf(added).length === 0 || sharesAddress(known, added))
  );
}

function combinePhones(kept: string[], added: string[]): string[] {
  const extended = kept.map(
    (phone) => added.find((other) => withoutExtension(other) === phone) ?? phone,
  );
  const news = added.filter((phone) => !extended.some((other) => isSamePhone(phone, other)));
  return [...extended, ...news];
}

/** Adds and never overwrites. Tags or notes with no room are left off, and then it is not `whole`. */
export function combine(kept: Person, added: Person): { person: Person; isWhole: boolean } {
  const phones = combinePhones(kept.phones, added.phones);
  const emails = [...new Set([...kept.emails, ...added.emails])];
  const tags = distinctTags([...kept.tags, ...added.tags]);
  const written = new Set(kept.notes.split('\n').map((line) => line.trim()));
  const news = [
    ...phones.slice(MAX_ADDRESSES).map(otherPhoneNote),
    ...emails.slice(MAX_ADDRESSES).map(otherEmailNote),
    ...added.notes.split('\n'),
  ].filter((line) => line && !written.has(line.trim()));
  const notes = [kept.notes, ...news].filter(Boolean).join('\n');
  const notesFit = countCharacters(notes) <= MAX_NOTES_CHARACTERS;
  return {
    person: {
      name: isNameless(kept) && !isNameless(added) ? added.name : kept.name,
      phones: phones.slice(0, MAX_ADDRESSES),
      emails: emails.slice(0, MAX_ADDRESSES),
      tags: tags.slice(0, MAX_TAGS),
      notes: notesFit ? notes : kept.notes,
    },
    isWhole: notesFit && tags.length <= MAX_TAGS,
  };
}
