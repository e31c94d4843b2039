import {
  DOCUMENT_MUST_STAY,
  MAX_VERSIONS,
  PAPER_ONLY,
  TOO_MANY_VERSIONS,
  type DisclosureDocument,
} from '@open-house/contract/compliance/document';
import { PAPER_KINDS } from '@open-house/contract/compliance/record';
import { findRule } from '@open-house/contract/compliance/select-rules';
import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { sql } from 'kysely';
import { anyOf } from '../../db/any-of';
import { tidyPdfName } from '../../files/pdf-name';
import { removeUnusedFiles } from '../../files/store/prune-files';
import type { StoredFile } from '../../files/store/stored-files';
import type { Upload } from '../../http/read-upload';
import type { Context } from '../../services';
import type { ItemGrant } from './access';
import { updateItem } from './items';
import { lapseOlderVersions } from './lapses';

const WAS_DELIVERED = sql<boolean>`exists (
  select from disclosure_records record
  where (record.item_id, record.version) = (disclosure_documents.item_id, disclosure_documents.version)
    and kind <> all(${PAPER_KINDS})
)`.as('wasDelivered');
const FIELDS = [
  'id',
  'itemId',
  'version',
  'fileName',
  'sha256',
  'attachedAt',
  WAS_DELIVERED,
] as const;

/** Newest first. */
export function versionsOf(
  { db }: Context,
  itemIds: string[],
): Promise<(DisclosureDocument & { itemId: string })[]> {
  return db
    .selectFrom('disclosureDocuments')
    .select(FIELDS)
    .where('itemId', '=', anyOf(itemIds))
    .orderBy('version', 'desc')
    .execute();
}

export async function attachDocument(
  context: Context & ItemGrant & { file: Upload },
): Promise<DisclosureDocument> {
  const { db, now, item, file } = context;
  const { fileId, sha256 } = file;
  if (findRule(item.ruleKey)?.isPaperOnly) refuse(PAPER_ONLY);
  const versions = await versionsOf(context, [item.id]);
  const [latest] = versions;
  if (latest?.sha256 === sha256) return latest;

  const version = (latest?.version ?? 0) + 1;
  if (versions.length >= MAX_VERSIONS) refuse(TOO_MANY_VERSIONS);
  await updateItem(context, { version });
  const attached = await db
    .insertInto('disclosureDocuments')
    .values({
      itemId: item.id,
      version,
      fileName: tidyPdfName(file.name),
      sha256,
      fileId,
      attachedAt: now,
    })
    .returning(FIELDS)
    .executeTakeFirstOrThrow();
  await lapseOlderVersions(context);
  return attached;
}

/** The item is left as if this PDF had never been attached. */
export async function removeDocument(
  context: Context & ItemGrant & { params: { documentId: string } },
): Promise<void> {
  const { db, item, params } = context;
  const versions = await versionsOf(context, [item.id]);
  const wrong = versions.find(({ id }) => id === params.documentId) ?? refuse(NOT_FOUND);
  if (wrong.wasDelivered) refuse(DOCUMENT_MUST_STAY);
  const others = versions.filter((other) => other !== wrong).map(({ version }) => version);

  await db
    .updateTable('disclosureRecords')
    .set({ version: others.find((version) => version < wrong.version) ?? null })
    .where((eb) => eb.and({ itemId: item.id, version: wrong.version }))
    .execute();
  const { fileId } = await db
    .deleteFrom('disclosureDocuments')
    .where('id', '=', wrong.id)
    .returning('fileId')
    .executeTakeFirstOrThrow();
  await removeUnusedFiles(context, [fileId]);
  await updateItem(context, { version: others[0] ?? null });
  await lapseOlderVersions(context);
}

export function readDocument({
  db,
  documentId,
}: Context & { documentId: string }): Promise<StoredFile> {
  return db
    .selectFrom('disclosureDocuments')
    .select(['fileName as name', 'fileId'])
    .where('id', '=', documentId)
    .executeTakeFirstOrThrow();
}
