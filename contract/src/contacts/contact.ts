import { array, object, type InferType } from 'yup';
import { refusal } from '../core/errors';
import { countCharacters, email, REQUIRED, text, typed } from '../core/fields';
import { UNREADABLE_FILE } from '../core/file-errors';
import { phone } from '../core/phone';
import { reply } from '../core/reply';
import { valuesOf } from '../core/words';
import { textPermission } from '../texting/consent';

export const MAX_TAGS = 30;
const MAX_TAG_CHARACTERS = 60;
export const MAX_NOTES_CHARACTERS = 20_000;
export const MAX_IMPORTED_CONTACTS = 25_000;

export const CONTACT_SOURCES = {
  manual: 'Added by you',
  import: 'Imported',
  visit: 'Filed from a sign-in',
  lead: 'Filed from your eCard',
};
export type ContactSource = keyof typeof CONTACT_SOURCES;

export const NUMBER_ON_FILE = refusal(
  409,
  'number_on_file',
  'Another of your contacts has this number.',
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

export const contactInput = object({
  name: contactName,
  phone,
  email,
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
  email: reply.textOrNull,
  tags: reply.list(reply.text),
});
export type ListedContact = InferType<typeof listedContact>;

export const contact = listedContact.shape({
  notes: reply.text,
  source: reply.oneOf(valuesOf(CONTACT_SOURCES)),
  createdAt: reply.text,
  texting: textPermission,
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
