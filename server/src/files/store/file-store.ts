import type { Database } from '../../db/database';

/** Stored files are cut at this length, so it cannot change. */
export const PART_BYTES = 256 * 1024;

export type Chunks = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

/** Keeps the bytes of the rows of `files`. Features use `stored-files.ts`, not this. */
export interface FileStore {
  readonly name: 'postgres' | 'bucket';
  write(db: Database, fileId: string, chunks: Chunks): Promise<void>;
  /** A file is read a part at a time, so that a slow reader holds no connection in between. */
  readPart(db: Database, fileId: string, position: number): Promise<Uint8Array>;
  /** Succeeds too if there is nothing to remove. */
  remove(db: Database, fileId: string): Promise<void>;
}
