import { refusal } from './errors';

export const UNREADABLE_FILE = refusal(
  422,
  'unreadable_file',
  "That file can't be read. Save it as “CSV UTF-8” or as an Excel workbook (.xlsx), and try again.",
);
export const EMPTY_FILE = refusal(422, 'empty_file', 'That file has no rows.');
export const TOO_MANY_ROWS = refusal(413, 'too_many_rows', 'Split it, and import each part.');
