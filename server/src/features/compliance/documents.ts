import {
  MAX_VERSIONS,
  NOT_A_PDF,
  TOO_MANY_VERSIONS,
  type DisclosureDocument,
} from '@open-house/contract/compliance/document';
import type { FileContent } from '@open-house/contract/core/endpoint';
import { refuse, refuseField } from '@open-house/contract/core/errors';
import { anyOf } from '../../db/any-of';
import type { Context } from '../../services';
import type { DocumentGrant, ItemGrant } from './access';
import { updateItem } from './items';
import { lapseRecordsOfVersion } from './records';

const FIELDS = ['id', 'itemId', 'version', 'fileName', 'sha256', 'attachedAt'] as const;
const LONGEST_NAME = 100;

// Readers accept a PDF whose header lies anywhere in its first kilobyte.
const isPdf = (bytes: Uint8Array): boolean =>
  Buffer.from(bytes.subarray(0, 1024)).includes('%PDF-');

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
  context: Context & ItemGrant & { file: FileContent },
): Promise<DisclosureDocument> {
  const { db, now, item, file } = context;
  if (!isPdf(file.bytes)) refuseField('file', NOT_A_PDF);
  const sha256 = Buffer.from(
    await crypto.subtle.digest('SHA-256', file.bytes as BufferSource),
  ).toString('hex');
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
      bytes: file.bytes,
      attachedAt: now,
    })
    .returning(FIELDS)
    .executeTakeFirstOrThrow();
}

export function readDocument({ db, documentId }: Context & DocumentGrant): Promise<FileContent> {
  return db
    .selectFrom('disclosureDocuments')
    .select(['fileName as name', 'bytes'])
    .where('id', '=', documentId)
    .executeTakeFirstOrThrow();
}
