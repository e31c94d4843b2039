import { Readable } from 'node:stream';
import type { FileContent } from '@open-house/contract/core/endpoint';
import type { FastifyReply } from 'fastify';
import { tidyAway } from '../files/store/prune-files';
import { readPartAs } from '../files/store/recent-parts';
import { loadFile, readParts, type StoredFile } from '../files/store/stored-files';
import type { Context } from '../services';

export type Download = FileContent | StoredFile;

async function streamOf(
  context: Context,
  response: FastifyReply,
  { fileId, isTemporary }: StoredFile,
): Promise<Readable> {
  const file = await loadFile(context, fileId);
  const { caller } = context;
  const parts = readParts(context, file, caller ? { read: readPartAs(caller.id) } : {});
  // Read before any header is set, so that a store that is down gets an ordinary error.
  const { value: first } = await parts.next();
  const stream = Readable.from(parts, { objectMode: false });
  if (first) stream.unshift(first);
  if (isTemporary) stream.once('close', () => void tidyAway(context, fileId));
  response.header('content-length', file.size);
  return stream;
}

export async function sendFile(
  context: Context,
  response: FastifyReply,
  mediaType: string,
  file: Download,
): Promise<FastifyReply> {
  const body = 'bytes' in file ? file.bytes : await streamOf(context, response, file);
  const safeName = encodeURIComponent(file.name.replace(/[^\p{L}\p{N}._-]+/gu, ' ').trim());
  const disposition = mediaType.startsWith('image/') ? 'inline' : 'attachment';
  return response
    .type(mediaType)
    .header('content-disposition', `${disposition}; filename*=UTF-8''${safeName}`)
    .send(body);
}
