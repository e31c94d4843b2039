import pLimit from 'p-limit';
import type { Database } from '../../db/database';
import { PART_BYTES, type Chunks, type FileStore } from './file-store';

// However many files are moving, they leave the rest of the pool to other requests.
const limit = pLimit(2);

const inTurn = <T>(db: Database, query: () => Promise<T>): Promise<T> =>
  db.isTransaction ? query() : limit(query);

async function* inParts(chunks: Chunks): AsyncGenerator<Uint8Array> {
  let [held, length] = [[] as Uint8Array[], 0];
  for await (const chunk of chunks) {
    held.push(chunk);
    if ((length += chunk.length) < PART_BYTES) continue;
    let rest = Buffer.concat(held);
    for (; rest.length >= PART_BYTES; rest = rest.subarray(PART_BYTES))
      yield rest.subarray(0, PART_BYTES);
    [held, length] = [[rest], rest.length];
  }
  if (length > 0) yield Buffer.concat(held);
}

export const postgresStore: FileStore = {
  name: 'postgres',

  async write(db, fileId, chunks) {
    let position = 0;
    for await (const bytes of inParts(chunks)) {
      const insert = db.insertInto('fileParts').values({ fileId, position: position++, bytes });
      await inTurn(db, () => insert.execute());
    }
  },

  async readPart(db, fileId, position) {
    const part = db
      .selectFrom('fileParts')
      .select('bytes')
      .where('fileId', '=', fileId)
      .where('position', '=', position);
    return (await inTurn(db, () => part.executeTakeFirstOrThrow())).bytes;
  },

  async remove(db, fileId) {
    await db.deleteFrom('fileParts').where('fileId', '=', fileId).execute();
  },
};
