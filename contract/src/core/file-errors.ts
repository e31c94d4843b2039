import { refusal } from './errors';

export const UNREADABLE_FILE = refusal(
  422,
  'unreadable_file',
  "That file can't be read. Save it as “CSV UTF-8” or as an Excel workbook (.xlsx), and try again.",
);
export const EMPTY_FILE = refusal(422, 'empty_file', 'That file has no rows.');
export const TOO_MANY_ROWS = refusal(413, 'too_many_rows', 'Split it, and import each part.');

export const NOT_A_PDF = refusal(
  422,
  'not_a_pdf',
  "That file isn't a PDF. Save it as one and try again.",
);
export const DAMAGED_PDF = {
  ...NOT_A_PDF,
  message: 'That PDF is cut short or damaged. Save or download it again, and choose the new copy.',
};

export const STORING_TOO_FAST = refusal(
  429,
  'storing_too_fast',
  "You've added a lot of photos and files in the last hour. Try this one again later.",
);
export const STORAGE_FULL = refusal(
  413,
  'storage_full',
  'Your account has no room for more photos and files. Remove some that you no longer need.',
);

export const NO_WORKER = refusal(
  503,
  'no_worker',
  "We can't work on files right now. Try again in a few minutes.",
);
export const WORKER_BUSY = refusal(
  503,
  'worker_busy',
  'That is taking too long. Try again in a few minutes.',
);
