import {
  MAX_VERSIONS,
  TOO_MANY_VERSIONS,
  type DisclosureDocument,
} from '@open-house/contract/compliance/document';
import { refuse } from '@open-house/contract/core/errors';
import { anyOf } from '../../db/any-of';
import type { StoredFile } from '../../files/store/stored-files';
import type { Upload } from '../../http/read-upload';
import type { Context } from '../../services';
import type { DocumentGrant, ItemGrant } from './access';
import { updateItem } from './items';
import { lapseRecordsOfVersion } from './records';

const FIELDS = ['id', 'itemId', 'version', 'fileName', 'sha256', 'attachedAt'] as const;
const LONGEST_NAME = 100;

function tidyName(name: string): string {
  const stem = name.replace(/\p{C}|\.pdf$/giu, '').trim();
  return `${[...stem].slice(0, LONGEST_NAME).join('') || 'Document'}.pdf`;
}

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
  const [latest] = await versionsOf(context, [item.id]);
  if (latest?.sha256 === sha256) return latest;

  const version = (latest?.version ?? 0) + 1;
  if (version > MAX_VERSIONS) refuse(TOO_MANY_VERSIONS);
  // A first PDF replaces nothing: it is often the scan of what was just signed on paper.
  if (latest) await lapseRecordsOfVersion(context);
  await updateItem(context, { version });
  return db
    .insertInto('disclosureDocuments')
    .values({
      itemId: item.id,
      version,
      fileName: tidyName(file.name),
      sha256,
      fileId,
      attachedAt: now,
    })
    .returning(FIELDS)
    .executeTakeFirstOrThrow();
}

export function readDocument({ db, documentId }: Context & DocumentGrant): Promise<StoredFile> {
  return db
    .selectFrom('disclosureDocuments')
    .select(['fileName as name', 'fileId'])
    .where('id', '=', documentId)
    .executeTakeFirstOrThrow();
}
