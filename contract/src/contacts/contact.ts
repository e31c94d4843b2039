import { array, object, type InferType } from 'yup';
import { permission } from '../consents/permission';
import { refusal } from '../core/errors';
import { CHOOSE_A_DATE, countCharacters, day, email, REQUIRED, text, typed } from '../core/fields';
import { UNREADABLE_FILE } from '../core/file-errors';
import { parsePhoneWithExtension, phoneWithExtension, withExtension } from '../core/phone';
import { reply } from '../core/reply';
import { valuesOf } from '../core/words';
import { textPermission } from '../texting/consent';

/** Of numbers, and of email addresses. */
export const MAX_ADDRESSES = 10;
export const MAX_TAGS = 30;
const MAX_TAG_CHARACTERS = 60;
export const MAX_NOTES_CHARACTERS = 20_000;
export const MAX_IMPORTED_CONTACTS = 25_000;

export const CONTACT_SOURCES = {
  manual: 'Added by you',
  import: 'Imported',
  visit: 'Filed from a sign-in',
  lead: 'Filed from your eCard',
  message: 'Wrote to you',
  client: 'Linked you as their agent',
};
export type ContactSource = keyof typeof CONTACT_SOURCES;

export const NUMBER_ON_FILE = refusal(
  409,
  'number_on_file',
  'You already have a contact with this name and number.',
);
export const TOO_FULL_TO_MERGE = refusal(
  409,
  'too_full_to_merge',
  'Together they have too many tags or notes. Remove some, and merge again.',
);
export const UNREADABLE_CONTACTS = {
  ...UNREADABLE_FILE,
  message:
    "That file can't be read. Export your contacts as vCard (.vcf), “CSV UTF-8” or an Excel workbook (.xlsx), and try again.",
};
export const NO_CONTACT_COLUMNS = refusal(
  422,
  'no_contact_columns',
  'No column in that file is named like a name, a phone or an email. Add a header row, or export it again from Google or Outlook.',
);

/** "VIP" and "vip" are one tag, spelled as it came first. */
export function distinctTags(tags: string[]): string[] {
  const spellings = new Map<string, string>();
  for (const tag of tags.map((each) => each.trim()))
    if (tag && !spellings.has(tag.toLowerCase())) spellings.set(tag.toLowerCase(), tag);
  return [...spellings.values()];
}

export const splitTags = (typedTags: string): string[] => distinctTags(typedTags.split(/[,;\n]/));

export const contactName = text(200).required(REQUIRED);

export const parseEmail = (value: string): string | null =>
  email.isValidSync(value) ? value.trim().toLowerCase() : null;

export const splitAddresses = (lines: string): string[] =>
  lines.split(/[,\n]/).filter((line) => line.trim());

/** A list, or text with one on each line. An error is the whole field's, where a form shows it. */
function furtherAddresses(parse: (value: string) => string | null, message: string) {
  return array(typed((value) => parse(value) ?? value).required(REQUIRED))
    .transform((_, given: unknown) =>
      typeof given === 'string' ? splitAddresses(given).slice(0, MAX_ADDRESSES) : given,
    )
    .max(MAX_ADDRESSES - 1, `Add at most ${MAX_ADDRESSES - 1}.`)
    .test('each', message, (values) => (values ?? []).every((value) => parse(String(value))));
}

export const contactInput = object({
  name: contactName,
  phone: phoneWithExtension,
  email,
  // An update that leaves out one of these three keeps it.
  extension: typed((value) => value.replace(/^(ext\.?|x|#)\s*/i, '')).matches(
    /^\d{1,20}$/,
    'Use digits only.',
  ),
  otherPhones: furtherAddresses(parsePhoneWithExtension, 'Give each number with its area code.'),
  otherEmails: furtherAddresses(parseEmail, 'Give each address like name@example.com.'),
  /** A list, or text with commas between the tags. */
  tags: array(typed().required(REQUIRED))
    .transform((_, given: unknown) =>
      typeof given === 'string' ? splitTags(given).slice(0, MAX_TAGS + 1) : given,
    )
    .max(MAX_TAGS, `Use at most ${MAX_TAGS} tags.`)
    .test('short', `Keep each tag to ${MAX_TAG_CHARACTERS} characters.`, (tags) =>
      (tags ?? []).every((tag) => countCharacters(String(tag)) <= MAX_TAG_CHARACTERS),
    ),
  notes: text(MAX_NOTES_CHARACTERS),
});
export type ContactInput = InferType<typeof contactInput>;

export const contactFilter = object({ matching: text(200), tag: text(MAX_TAG_CHARACTERS) });
export type ContactFilter = InferType<typeof contactFilter>;

export const listedContact = object({
  id: reply.text,
  name: reply.text,
  phone: reply.textOrNull,
  extension: reply.textOrNull,
  /** With any extension, like +16175550100;ext=201. */
  otherPhones: reply.list(reply.text),
  email: reply.textOrNull,
  otherEmails: reply.list(reply.text),
  tags: reply.list(reply.text),
  /** Their account, while they are a linked client. */
  clientId: reply.textOrNull,
});
export type ListedContact = InferType<typeof listedContact>;

export type Addresses = Omit<ListedContact, 'id' | 'name' | 'tags' | 'clientId'>;

export const phonesOf = ({ phone, extension, otherPhones }: Addresses): string[] =>
  phone ? [withExtension(phone, extension), ...otherPhones] : [];

export const emailsOf = ({ email, otherEmails }: Addresses): string[] =>
  email ? [email, ...otherEmails] : [];

export const nextStepInput = object({
  nextStep: text(200).required(REQUIRED),
  nextStepOn: day.required(CHOOSE_A_DATE),
});

export const dueContact = object({
  id: reply.text,
  name: reply.text,
  nextStep: reply.text,
  nextStepOn: reply.text,
});

export const SHARED_DETAILS = { name: 'name', phone: 'number', email: 'email' };

/** Two contacts who may be one person. */
export const duplicate = object({
  id: reply.text,
  first: listedContact,
  second: listedContact,
  shared: reply.list(reply.oneOf(valuesOf(SHARED_DETAILS))),
});
export type Duplicate = InferType<typeof duplicate>;

export const contact = listedContact.shape({
  notes: reply.text,
  source: reply.oneOf(valuesOf(CONTACT_SOURCES)),
  createdAt: reply.text,
  texting: textPermission,
  emailing: permission,
  /** The agent has noted that another agent represents them. */
  hasAgent: reply.flag,
  nextStep: reply.textOrNull,
  nextStepOn: reply.textOrNull,
});
export type Contact = InferType<typeof contact>;

/** `place` is "Row 4" or "Card 2". */
const entryNotes = reply.list(object({ place: reply.text, reason: reply.text }));

export const contactImport = object({
  created: reply.number,
  updated: reply.number,
  unchanged: reply.number,
  skipped: entryNotes,
  warnings: entryNotes,
  /** Those that held something. */
  unusedColumns: reply.list(reply.text),
});
export type ContactImport = InferType<typeof contactImport>;

const NAME_SUFFIX = /^(jr|sr|ii|iii|iv|esq|md|phd)\.?$/i;

/** The last word is the last name, with any "Jr.", unless it is the only one. */
export function splitName(name: string): [first: string, last: string] {
  const words = name.split(/\s+/);
  const lastAt = Math.max(
    1,
    words.findLastIndex((word) => !NAME_SUFFIX.test(word)),
  );
  return [words.slice(0, lastAt).join(' '), words.slice(lastAt).join(' ')];
}
