import { isUtf8 } from 'node:buffer';
import { NOT_UTF8 } from '@open-house/contract/core/encodings';
import { ApiError, refuseField, TOO_LARGE } from '@open-house/contract/core/errors';
import { UNREADABLE_FILE } from '@open-house/contract/core/file-errors';
import { MEGABYTE } from '@open-house/contract/core/file-size';
import { JSONParser, TokenType } from '@streamparser/json';

const MAX_RECORD_MEGABYTES = 2;
const MAX_DEPTH = 100;

const NOT_RESO = {
  ...UNREADABLE_FILE,
  message: 'That JSON is broken, or is not a RESO Web API reply like {"value": […]}.',
};
const RECORD_TOO_LARGE = {
  ...TOO_LARGE,
  message: `A record in that file is over ${MAX_RECORD_MEGABYTES} MB, or the file is not a RESO Web API reply like {"value": […]}.`,
};

export type Fields = Record<string, unknown>;

const startOf = (bytes: Uint8Array): string => Buffer.from(bytes.subarray(0, 1000)).toString();

export const looksLikeJson = (bytes: Uint8Array): boolean =>
  /^\s*(\[\s*)?[{\]]/.test(startOf(bytes));

interface Extent {
  records: number;
  hasMorePages: boolean;
}

/** They are never all in memory. */
function forEachListed(bytes: Uint8Array, take: (record: unknown) => void): Extent {
  const paths = [/^\s*\[/.test(startOf(bytes)) ? '$.*' : '$.value.*'];
  const parser = new JSONParser({ paths, keepStack: false });
  const read = { records: 0, depth: 0, offset: 0, recordStart: 0, hasMorePages: false };
  let isAtNextLink = false;
  parser.onToken = ({ token, value, offset }) => {
    read.offset = offset;
    if (read.depth === 1 && token !== TokenType.COLON) {
      read.hasMorePages ||= isAtNextLink && Boolean(value);
      isAtNextLink = value === '@odata.nextLink';
    }
    if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) read.depth += 1;
    if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) read.depth -= 1;
    if (read.depth > MAX_DEPTH) refuseField('file', NOT_RESO);
    if (offset - read.recordStart > MAX_RECORD_MEGABYTES * MEGABYTE)
      refuseField('file', RECORD_TOO_LARGE);
  };
  parser.onValue = ({ value, parent }) => {
    if (!Array.isArray(parent)) return;
    read.records += 1;
    read.recordStart = read.offset;
    take(value);
  };
  parser.write(bytes);
  if (!parser.isEnded) parser.end();
  return read;
}

/** The file may be a whole reply, only its list, or one record. */
export function forEachRecord(
  bytes: Uint8Array,
  take: (record: unknown) => void,
): Pick<Extent, 'hasMorePages'> {
  if (!isUtf8(bytes)) refuseField('file', NOT_UTF8);
  try {
    const listed = forEachListed(bytes, take);
    if (listed.records > 0) return listed;
    const reply = JSON.parse(new TextDecoder().decode(bytes)) as Fields;
    const isEmptyList = [reply, reply.value].some(Array.isArray);
    if (!isEmptyList) take(reply.ListingId ? reply : refuseField('file', NOT_RESO));
    return listed;
  } catch (error) {
    if (error instanceof ApiError) throw error;
    refuseField('file', NOT_RESO);
  }
}
