import { escape, unescape } from 'node:querystring';
import type { FileContent } from '@open-house/contract/core/endpoint';
import { INVALID, refuseField } from '@open-house/contract/core/errors';
import { fileOver, MEGABYTE } from '@open-house/contract/core/file-size';
import type { FastifyRequest } from 'fastify';

/** Joining the chunks at the end would hold the file twice, and hold up every other request. */
async function receive(chunks: AsyncIterable<Buffer>, maxBytes: number): Promise<Uint8Array> {
  const bytes = Buffer.alloc(maxBytes);
  let length = 0;
  for await (const chunk of chunks) {
    length += chunk.copy(bytes, length);
  }
  return bytes.subarray(0, length);
}

/** React Native percent-encodes a file's name. A browser does not, so "5%20 off" must stay as it is. */
function decodeName(sent: string): string {
  const decoded = unescape(sent);
  return escape(decoded) === sent ? decoded : sent;
}

export async function readUpload(
  request: FastifyRequest,
  maxMegabytes: number,
): Promise<{ fields: object; file: FileContent }> {
  const fields: Record<string, unknown> = {};
  let file: FileContent | undefined;
  const limits = { fileSize: maxMegabytes * MEGABYTE, files: 1, fields: 20 };
  const maxBytes = Math.min(limits.fileSize, Number(request.headers['content-length'] ?? Infinity));
  try {
    for await (const part of request.parts({ limits })) {
      if (part.type === 'field') fields[part.fieldname] = part.value;
      else
        file = { name: decodeName(part.filename ?? ''), bytes: await receive(part.file, maxBytes) };
    }
  } catch (error) {
    const isTooLarge = error instanceof request.server.multipartErrors.RequestFileTooLargeError;
    refuseField('file', isTooLarge ? fileOver(maxMegabytes) : INVALID);
  }
  return { fields, file: file ?? refuseField('file', { ...INVALID, message: 'Choose a file.' }) };
}
