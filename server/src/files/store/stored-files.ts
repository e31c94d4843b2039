// A stored file never changes, and lasts for as long as a foreign key refers to its row in `files`.
import { createHash } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { HOUR, later } from '@open-house/contract/core/time';
import type { Selectable } from 'kysely';
import type { Tables } from '../../db/database';
import { atomically, type Context, type Dependencies } from '../../services';
import { requireRoom } from './allowance';
import { PART_BYTES, type Chunks } from './file-store';
import { postgresStore } from './postgres-store';
import { tidyAway } from './prune-files';

/** Longer than any request, so that only one that crashed leaves a file for pruning to find. */
const FIRST_REVIEW_AFTER = HOUR;

/** A download's handler may answer with one, and it is streamed. */
export interface StoredFile {
  fileId: string;
  name: string;
  /** Made for one reply, and removed after it. */
  isTemporary?: boolean;
}

export interface Written {
  fileId: string;
  size: number;
  sha256: string;
}

export type Storage = Pick<Dependencies, 'db' | 'fileStore'>;
export type FileRow = Pick<Selectable<Tables['files']>, 'id' | 'store' | 'size'>;

export async function storeStream(
  request: Context,
  chunks: Chunks,
  { ownerId, maxBytes }: { ownerId: string | null; maxBytes: number },
): Promise<Written> {
  const { db, now, fileStore } = request;
  const { id: fileId } = await atomically(request, async (context) => {
    if (ownerId) await requireRoom(context, ownerId, maxBytes);
    const reviewAt = later(now, FIRST_REVIEW_AFTER);
    return context.db
      .insertInto('files')
      .values({ store: fileStore.name, size: maxBytes, ownerId, createdAt: now, reviewAt })
      .returning('id')
      .executeTakeFirstOrThrow();
  });

  const hash = createHash('sha256');
  let size = 0;
  async function* measured(): AsyncGenerator<Uint8Array> {
    for await (const chunk of chunks) {
      hash.update(chunk);
      size += chunk.length;
      yield chunk;
    }
  }
  try {
    await fileStore.write(db, fileId, measured());
  } catch (error) {
    await tidyAway(request, fileId);
    throw error;
  }
  const sha256 = hash.digest('hex');
  await db.updateTable('files').set({ size, sha256 }).where('id', '=', fileId).execute();
  return { fileId, size, sha256 };
}

/** Gives the file's id. It counts against its owner's allowance. */
export async function storeBytes(
  context: Context,
  bytes: Uint8Array,
  ownerId: string | null,
): Promise<string> {
  return (await storeStream(context, [bytes], { ownerId, maxBytes: bytes.length })).fileId;
}

export function loadFile({ db }: Storage, fileId: string): Promise<FileRow> {
  return db
    .selectFrom('files')
    .select(['id', 'store', 'size'])
    .where('id', '=', fileId)
    .executeTakeFirstOrThrow();
}

export async function readPart(
  { db, fileStore }: Storage,
  { id, store: name, size }: FileRow,
  position: number,
): Promise<Uint8Array> {
  const store = [fileStore, postgresStore].find((candidate) => candidate.name === name);
  if (!store) throw new Error('A file is in the bucket, but S3_URL is not set.');
  const part = await store.readPart(db, id, position);
  if (part.length !== Math.min(PART_BYTES, size - position * PART_BYTES))
    throw new Error('The file store gave a part of the wrong length.');
  return part;
}

/** From the part that holds the byte `from` to the file's end. */
export async function* readParts(
  storage: Storage,
  file: FileRow,
  { from = 0, read = readPart } = {},
): AsyncGenerator<Uint8Array, undefined> {
  for (
    let position = Math.floor(from / PART_BYTES);
    position * PART_BYTES < file.size;
    position += 1
  )
    yield await read(storage, file, position);
}

/** The whole file in memory, which is for the worker alone. */
export async function readBytes(storage: Storage, fileId: string): Promise<Buffer> {
  return buffer(readParts(storage, await loadFile(storage, fileId)));
}
