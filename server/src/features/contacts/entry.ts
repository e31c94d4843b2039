import { contactInput, distinctTags, splitTags } from '@open-house/contract/contacts/contact';
import { email as emailField } from '@open-house/contract/core/fields';
import { formatPhone, parsePhone } from '@open-house/contract/core/phone';
import { ValidationError } from 'yup';
import { otherEmailNote, otherPhoneNote } from './merge';
import type { ContactDetails } from './tables';

/** A row or a card, in the file's own words. */
export interface Entry {
  place: string;
  name: string;
  company: string;
  /** The likeliest to take a text comes first. */
  phones: string[];
  emails: string[];
  groups: string[];
  notes: string[];
  hasOptedOut?: boolean;
}

export interface Unusable {
  place: string;
  reason: string;
}

export type TakeEntry = (entry: Entry | Unusable) => void;

export interface Usable extends Pick<Entry, 'place' | 'hasOptedOut'> {
  details: ContactDetails;
  warnings: string[];
}

const EVERYONE_GROUP = /^my ?contacts$/i;

// A spreadsheet may have turned it into 6175550123.0 or, with digits lost, 6.17555E+09.
const readPhone = (given: string): string | null =>
  /\de\+?\d/i.test(given)
    ? null
    : parsePhone(given.replace(/(?<=\d{10})[.,]0+$|,(?=\d{3}\b)/g, ''));

function readEmail(given: string): string | null {
  const address = (/<([^<>]+)>$/.exec(given)?.[1] ?? given).replace(/^mailto:/i, '').trim();
  return emailField.isValidSync(address) ? address.toLowerCase() : null;
}

function sift(
  given: string[],
  read: (value: string) => string | null,
): { good: string[]; bad: string[] } {
  const [good, bad] = [new Set<string>(), new Set<string>()];
  for (const value of given.filter(Boolean)) {
    const understood = read(value);
    (understood ? good : bad).add(understood || value);
  }
  return { good: [...good], bad: [...bad] };
}

const keptInNotes = (kind: string, [first]: string[]): string[] =>
  first
    ? [`“${[...first].slice(0, 40).join('')}” isn't a whole ${kind}, so it is in the notes.`]
    : [];

/** A contact has one number and one email. The others, and any that cannot be read, become notes. */
export function understand(entry: Entry): Usable | Unusable {
  const { place, company, hasOptedOut } = entry;
  const phones = sift(entry.phones, readPhone);
  const emails = sift(entry.emails, readEmail);
  const [phone = null, ...otherPhones] = phones.good;
  const [email = null, ...otherEmails] = emails.good;
  const name =
    (entry.name || company).replace(/\s+/g, ' ').normalize() ||
    email ||
    (phone && formatPhone(phone));
  if (!name || !(phone || email || /[\p{L}\p{N}]/u.test(name)))
    return { place, reason: 'No name, phone number or email.' };

  const groups = entry.groups.flatMap(splitTags).map((group) => group.replace(/^\*\s/, ''));
  const tags = distinctTags(groups.filter((group) => !EVERYONE_GROUP.test(group)));
  const notes = [
    ...new Set(entry.notes),
    company && company !== name && `Company: ${company}`,
    ...[...otherPhones, ...phones.bad].map(otherPhoneNote),
    ...[...otherEmails, ...emails.bad].map(otherEmailNote),
  ]
    .filter(Boolean)
    .join('\n');
  try {
    contactInput.validateSync({ name, tags, notes }, { disableStackTrace: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return { place, reason: `In its ${error.path?.split('[')[0]}: ${error.message}` };
  }
  const warnings = [
    ...keptInNotes('phone number', phones.bad),
    ...keptInNotes('email address', emails.bad),
    ...((name + notes).includes('\uFFFD') ? ['Some of its characters could not be read.'] : []),
  ];
  return { place, hasOptedOut, details: { name, phone, email, tags, notes }, warnings };
}
