import { refuseField } from '@open-house/contract/core/errors';
import { UNREADABLE_FILE } from '@open-house/contract/core/file-errors';

/** Ends each line with \n. Refuses what is not UTF-8, which a lenient reading would garble unseen. */
export function readText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes).replace(/\r\r?\n|\r/g, '\n');
  } catch {
    refuseField('file', UNREADABLE_FILE);
  }
}
