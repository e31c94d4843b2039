import { createHash } from 'node:crypto';
import type { Database } from '../../db/database';
import type { FileStore } from './file-store';
import { readParts } from './stored-files';

interface Move {
  from: FileStore;
  to: FileStore;
}

/** Gives the file's id, or nothing when none is left. */
function copyNext(
  database: Database,
  { from, to }: Move,
  afterId?: string,
): Promise<string | undefined> {
  return database.transaction().execute(async (db) => {
    const file = await db
      .selectFrom('files')
      .selectAll()
      .where('store', '=', from.name)
      .where('sha256', 'is not', null)
      .$if(afterId !== undefined, (files) => files.where('id', '>', afterId ?? ''))
      .orderBy('id')
      .limit(1)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!file) return undefined;

    // A move that was cut short may have left a copy there.
    await to.remove(db, file.id);
    await to.write(db, file.id, readParts({ db, fileStore: from }, file));
    const hash = createHash('sha256');
    for await (const part of readParts({ db, fileStore: to }, { ...file, store: to.name }))
      hash.update(part);
    if (hash.digest('hex') !== file.sha256)
      throw new Error(
        `The copy of file ${file.id} does not match its digest, so it was not moved.`,
      );
    await db.updateTable('files').set({ store: to.name }).where('id', '=', file.id).execute();
    return file.id;
  });
}

/** An original goes only once its copy has been read back whole. Gives the number moved. */
export async function moveFiles(db: Database, move: Move): Promise<number> {
  let moved = 0;
  for (let fileId: string | undefined; (fileId = await copyNext(db, move, fileId)); moved += 1)
    await move.from.remove(db, fileId);
  return moved;
}
