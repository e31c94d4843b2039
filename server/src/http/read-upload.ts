import { escape, unescape } from 'node:querystring';
import { INVALID, refuseField } from '@open-house/contract/core/errors';
import { fileOver, MEGABYTE } from '@open-house/contract/core/file-size';
import type { FastifyRequest } from 'fastify';
import { tidyAway } from '../files/store/prune-files';
import { storeStream, type StoredFile, type Written } from '../files/store/stored-files';
import type { Context } from '../services';

/** Already in the file store. It stays only if the handler saves a row that refers to it. */
export type Upload = StoredFile & Written;

/** React Native percent-encodes a file's name. A browser does not, so "5%20 off" must stay as it is. */
function decodeName(sent: string): string {
  const decoded = unescape(sent);
  return escape(decoded) === sent ? decoded : sent;
}

/** Streams the request's file into the store, and hands it to `use` with the other fields. */
export async function withUpload<T>(
  context: Context,
  request: FastifyRequest,
  maxMegabytes: number,
  use: (fields: object, file: Upload) => Promise<T>,
): Promise<T> {
  /** What fails while reading is the sender's fault, unlike what fails while storing. */
  async function* received<Item>(items: () => AsyncIterable<Item>): AsyncGenerator<Item> {
    try {
      yield* items();
    } catch (error) {
      const isTooLarge = error instanceof request.server.multipartErrors.RequestFileTooLargeError;
      refuseField('file', isTooLarge ? fileOver(maxMegabytes) : INVALID);
    }
  }

  const limits = { fileSize: maxMegabytes * MEGABYTE, files: 1, fields: 20 };
  const maxBytes = Math.min(limits.fileSize, Number(request.headers['content-length'] ?? Infinity));
  const ownerId = context.caller?.id ?? null;
  const fields: Record<string, unknown> = {};
  let file: Upload | undefined;
  try {
    for await (const part of received(() => request.parts({ limits }))) {
      if (part.type === 'field') fields[part.fieldname] = part.value;
      else {
        const chunks = received<Uint8Array>(() => part.file);
        const written = await storeStream(context, chunks, { ownerId, maxBytes });
        file = { name: decodeName(part.filename ?? ''), ...written };
      }
    }
    return await use(
      fields,
      file ?? refuseField('file', { ...INVALID, message: 'Choose a file.' }),
    );
  } finally {
    // A browser reads no refusal until it has sent everything.
    request.raw.unpipe().resume();
    if (file) await tidyAway(context, file.fileId);
  }
}
