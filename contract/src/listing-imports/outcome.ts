import { object, type InferType } from 'yup';
import { reply } from '../core/reply';
import { valuesOf } from '../core/words';
import { IMPORT_FIELDS, MEANINGS } from './choices';

/** `row` is the number that a spreadsheet shows, or a record's place in JSON. */
const rowNote = object({ row: reply.number, reason: reply.text });
export type RowNote = InferType<typeof rowNote>;

/** Every row is counted once: created, updated, unchanged or skipped. */
export const importOutcome = object({
  created: reply.number,
  updated: reply.number,
  unchanged: reply.number,
  skipped: reply.list(rowNote),
  /** Of those created. */
  drafts: reply.number,
  events: reply.number,
  movedEvents: reply.number,
  /** Open houses and showings, as when a row says that the home has sold. */
  cancelledEvents: reply.number,
  pastOpenHouses: reply.number,
  /** Listings where the file disagrees with an edit made in the app. */
  conflicts: reply.number,
  /** About rows that were used, though not in full. */
  warnings: reply.list(rowNote),
});
export type ImportOutcome = InferType<typeof importOutcome>;

const change = object({
  label: reply.text,
  from: reply.text,
  to: reply.text,
  /** The app's value stays, and `to` is only what the file says. */
  isHeldBack: reply.flag,
});
export type Change = InferType<typeof change>;

const previewRow = object({
  row: reply.number,
  address: reply.text,
  detail: reply.text,
  changes: reply.list(change),
  openHouses: reply.list(reply.text),
  movedOpenHouses: reply.list(object({ from: reply.text, to: reply.text })),
  cancelledEvents: reply.list(reply.text),
});
export type PreviewRow = InferType<typeof previewRow>;

const fileCode = object({
  field: reply.oneOf(valuesOf(MEANINGS)),
  code: reply.text,
  rows: reply.number,
  /** Null until the agent says what it means. */
  meaning: reply.textOrNull,
});
export type FileCode = InferType<typeof fileCode>;

export const importPreview = importOutcome.shape({
  /** Stands for the file for an hour, or until the agent previews another. */
  uploadId: reply.text,
  header: reply.list(object({ name: reply.text, example: reply.text })),
  columns: reply.list(
    object({ field: reply.oneOf(valuesOf(IMPORT_FIELDS)), column: reply.number }),
  ),
  /** The names of the columns that nothing is read from. */
  unusedColumns: reply.list(reply.text),
  codes: reply.list(fileCode),
  /** The agent's answers for rows that have none. */
  filledIn: object({ city: reply.textOrNull, state: reply.textOrNull }),
  /** Some answers come from an earlier file with the same header. */
  remembersAnswers: reply.flag,
  /** Whether some row has no city, or no state. */
  lacks: object({ city: reply.flag, state: reply.flag }),
  /** These two stop at `MAX_PREVIEW_ROWS`. */
  newListings: reply.list(previewRow),
  changedListings: reply.list(previewRow),
});
export type ImportPreview = InferType<typeof importPreview>;

export const MAX_PREVIEW_ROWS = 500;
