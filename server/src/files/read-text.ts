import { NOT_UTF8 } from '@open-house/contract/core/encodings';
import { refuseField } from '@open-house/contract/core/errors';

export const BYTES_PER_PART = 50_000;
const LINE_FEED = 0x0a;

/** Ends each line with \n. Refuses what is not UTF-8, which a lenient reading would garble unseen. */
function readText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes).replace(/\r\r?\n|\r/g, '\n');
  } catch {
    refuseField('file', NOT_UTF8);
  }
}

/** Parts that end with a line, so that a large file is never in memory as one text. */
export function* readTextInParts(bytes: Uint8Array): Generator<string> {
  for (let start = 0, end; start < bytes.length; start = end) {
    end = bytes.indexOf(LINE_FEED, start + BYTES_PER_PART) + 1 || bytes.length;
    yield readText(bytes.subarray(start, end));
  }
}
