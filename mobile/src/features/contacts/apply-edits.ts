import {
  distinctTags,
  type Contact,
  type ContactInput,
} from '@open-house/contract/contacts/contact';

/**
 * The latest contact with the agent's edits. A lead or a sign-in can add to it while the form is
 * open, and saving the form as it stands would erase that.
 */
export function applyEdits(loaded: Contact, edited: ContactInput, latest: Contact): ContactInput {
  const newest = (field: 'phone' | 'email'): string | null | undefined =>
    (edited[field] ?? null) === loaded[field] ? latest[field] : edited[field];
  const loadedLines = new Set(loaded.notes.split('\n'));
  const newLines = latest.notes.split('\n').filter((line) => !loadedLines.has(line));
  const newTags = latest.tags.filter((tag) => !loaded.tags.includes(tag));
  const withNew = (field: 'otherPhones' | 'otherEmails'): string[] => [
    ...(edited[field] ?? []),
    ...latest[field].filter((address) => !loaded[field].includes(address)),
  ];
  return {
    ...edited,
    otherPhones: withNew('otherPhones'),
    otherEmails: withNew('otherEmails'),
    name: edited.name === loaded.name ? latest.name : edited.name,
    phone: newest('phone'),
    email: newest('email'),
    tags: distinctTags([...(edited.tags ?? []), ...newTags]),
    notes: [edited.notes, ...newLines].filter(Boolean).join('\n'),
  };
}
