import { refuseField } from '@open-house/contract/core/errors';
import { UNREADABLE_FILE } from '@open-house/contract/core/file-errors';

/** Refuses what is not UTF-8, since a lenient reading would garble names unseen. */
export function readText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    refuseField('file', UNREADABLE_FILE);
  }
}
