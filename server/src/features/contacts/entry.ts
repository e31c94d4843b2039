import {
  contactInput,
  distinctTags,
  MAX_ADDRESSES,
  MAX_TAGS,
  parseEmail,
  splitTags,
} from '@open-house/contract/contacts/contact';
import {
  formatPhone,
  parsePhoneWithExtension,
  withoutExtension,
} from '@open-house/contract/core/phone';
import { ValidationError } from 'yup';
import { otherEmailNote, otherPhoneNote, type Person } from './person';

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
  optedOutOf?: { texts: boolean; email: boolean };
}

export interface Unusable {
  place: string;
  reason: string;
}

export type TakeEntry = (entry: Entry | Unusable) => void;

export interface Usable {
  place: string;
  person: Person;
  optedOutAddresses: string[];
  warnings: string[];
}

const EVERYONE_GROUP = /^my ?contacts$/i;

// A spreadsheet may have turned it into 6175550123.0 or, with digits lost, 6.17555E+09.
const readPhone = (given: string): string | null =>
  /\de\+?\d/i.test(given)
    ? null
    : parsePhoneWithExtension(given.replace(/(?<=\d{10})[.,]0+$|,(?=\d{3}\b)/g, ''));

const readEmail = (given: string): string | null =>
  parseEmail((/<([^<>]+)>$/.exec(given)?.[1] ?? given).replace(/^mailto:/i, ''));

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

/** A number or an email that cannot be read becomes a note, as does whatever has no room. */
export function understand(entry: Entry): Usable | Unusable {
  const { place, company, optedOutOf } = entry;
  const phones = sift(entry.phones, readPhone);
  const emails = sift(entry.emails, readEmail);
  const [[phone], [email]] = [phones.good, emails.good];
  const name =
    (entry.name || company).replace(/\s+/g, ' ').normalize() ||
    email ||
    (phone && formatPhone(phone));
  if (!name || !(phone || email || /[\p{L}\p{N}]/u.test(name)))
    return { place, reason: 'No name, phone number or email.' };

  const groups = entry.groups.flatMap(splitTags).map((group) => group.replace(/^\*\s/, ''));
  const tags = distinctTags(groups.filter((group) => !EVERYONE_GROUP.test(group)));
  const extraTags = tags.splice(MAX_TAGS).join(', ');
  const notes = [
    ...new Set(entry.notes),
    company && company !== name && `Company: ${company}`,
    extraTags && `Other tags: ${extraTags}`,
    ...[...phones.good.splice(MAX_ADDRESSES), ...phones.bad].map(otherPhoneNote),
    ...[...emails.good.splice(MAX_ADDRESSES), ...emails.bad].map(otherEmailNote),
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
    ...(extraTags ? [`Its tags after the first ${MAX_TAGS} are in the notes.`] : []),
    ...((name + notes).includes('\uFFFD') ? ['Some of its characters could not be read.'] : []),
  ];
  const optedOutAddresses = [
    ...(optedOutOf?.texts && phone ? [withoutExtension(phone)] : []),
    ...(optedOutOf?.email && email ? [email] : []),
  ];
  const person = { name, phones: phones.good, emails: emails.good, tags, notes };
  return { place, person, optedOutAddresses, warnings };
}
