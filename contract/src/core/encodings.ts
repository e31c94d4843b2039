import { refusal } from './errors';
import { choice } from './fields';
import { valuesOf } from './words';

export const NOT_UTF8 = refusal(
  422,
  'not_utf8',
  "That file isn't UTF-8 text. Choose the encoding that it was saved in, or save it again as “CSV UTF-8”.",
);

export const ENCODINGS = {
  'windows-1252': { name: 'Windows-1252', source: 'Most files from Windows, Outlook or an MLS' },
  'utf-16le': { name: 'UTF-16', source: "Excel's “Unicode Text”, and older Google exports" },
  macintosh: { name: 'Mac Roman', source: "Excel's “CSV (Macintosh)”" },
};
export type Encoding = keyof typeof ENCODINGS;

/** Of a text file that is not UTF-8. */
export const encoding = choice(valuesOf(ENCODINGS));
