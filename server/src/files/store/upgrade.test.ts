import { randomBytes } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { runMigrations } from 'graphile-worker';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createScratchDatabase, dropDatabase } from '../../../../dev/databases';
import { openDatabase } from '../../db/database';
import { readDocument } from '../../features/compliance/documents';
import { readPhoto } from '../../features/photos/read-photo';
import { PART_BYTES } from './file-store';
import { postgresStore } from './postgres-store';
import { readBytes } from './stored-files';

const MIGRATIONS = new URL('../../db/migrations/', import.meta.url);

test('the photos and documents that release 1 kept in their rows open whole', async () => {
  const connectionString = await createScratchDatabase();
  const db = openDatabase(connectionString, { general: 1, queryDeadlineMs: 0 });
  onTestFinished(() => db.destroy().then(() => dropDatabase(connectionString)));
  async function apply(pattern) {
    for (const name of (await readdir(MIGRATIONS)).filter((each) => pattern.test(each)).sort())
      await sql.raw(await readFile(new URL(name, MIGRATIONS), 'utf8')).execute(db);
  }
  await runMigrations({ connectionString });
  await apply(/^\d/);

  const [small, large, pdf] = [1000, 2 * PART_BYTES, 5 * PART_BYTES + 7].map((size) =>
    randomBytes(size),
  );
  const { rows } = await sql`
    with photo as (
      insert into photos (small, large, review_at) values (${small}, ${large}, now()) returning id
    ), listing as (
      insert into listings (address, city, state, time_zone, price, type, status, created_at, updated_at)
      values ('12 Elm Street', 'Salem', 'MA', 'America/New_York', 1, 'single', 'draft', now(), now())
      returning id
    ), item as (
      insert into compliance_items (listing_id, title, stage, updated_at)
      select id, 'Lead paint', 'offer', now() from listing returning id
    )
    insert into disclosure_documents (item_id, version, file_name, sha256, bytes, attached_at)
    select id, 1, 'lead.pdf', '', ${pdf}, now() from item
    returning id as document_id, (select id from photo) as photo_id
  `.execute(db);
  await apply(/^t/);

  const context = { db, fileStore: postgresStore, ...rows[0] };
  expect(small.equals(await readPhoto(context, context.photoId, 'small'))).toBe(true);
  expect(large.equals(await readPhoto(context, context.photoId, 'large'))).toBe(true);
  expect(pdf.equals(await readBytes(context, (await readDocument(context)).fileId))).toBe(true);
});
