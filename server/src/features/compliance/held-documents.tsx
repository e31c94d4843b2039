// Documents as someone with no account sees them, on a plain page.
import { COPY_STATUSES, type CopyStatus } from '@open-house/contract/compliance/document';
import { UUID } from '@open-house/contract/core/fields';
import type { Instant } from '@open-house/contract/core/time';
import { sql, type RawBuilder } from 'kysely';
import type { ComponentChildren, VNode } from 'preact';
import { idsOf } from '../../db/any-of';
import { Form, HiddenField, type FormValues } from '../../pages/form';
import { Badge } from '../../pages/parts';
import type { Context } from '../../services';

export const DOCUMENTS_FORM = 'documents';

export interface HeldDocument {
  id: string;
  title: string;
  version: number;
  status: CopyStatus;
}

export function readHeldDocuments(
  { db }: Context,
  held: RawBuilder<{ documentId: string; acknowledgedAt: Instant | null }>,
): Promise<HeldDocument[]> {
  const status = sql<CopyStatus>`case
    when documents.version < items.version then 'replaced'
    when held.acknowledged_at is not null then 'acknowledged'
    else 'waiting' end`;
  return db
    .selectFrom(held.as('held'))
    .innerJoin('disclosureDocuments as documents', 'documents.id', 'held.documentId')
    .innerJoin('complianceItems as items', 'items.id', 'documents.itemId')
    .select(['documents.id', 'title', 'documents.version', status.as('status')])
    .orderBy('title')
    .orderBy('documents.version', 'desc')
    .execute();
}

interface DocumentsProps {
  documents: HeldDocument[];
}

export function DocumentLinks({
  documents,
  pathOf,
}: DocumentsProps & { pathOf: (documentId: string) => string }): VNode {
  return (
    <>
      {documents.map(({ id, title, version, status }) => (
        <a class="card" href={pathOf(id)}>
          <div class="tight">
            <b>{title}</b>
            <p class="row small muted">
              PDF · Version {version}
              {status !== 'waiting' && (
                <Badge
                  label={COPY_STATUSES[status]}
                  tone={status === 'replaced' ? 'warning' : 'positive'}
                />
              )}
            </p>
          </div>
        </a>
      ))}
    </>
  );
}

/** It names the documents that were on the page, since more can arrive while that is open. */
export function AcknowledgeForm({
  documents,
  label,
  children,
}: DocumentsProps & { label: string; children: ComponentChildren }): VNode | null {
  const waiting = idsOf(documents.filter(({ status }) => status === 'waiting'));
  if (waiting.length === 0) return null;
  return (
    <Form
      name={DOCUMENTS_FORM}
      submitLabel={label}
      defaults={{ documentIds: waiting.join() }}
      isQuiet
    >
      <HiddenField name="documentIds" />
      {children}
    </Form>
  );
}

export const acknowledgedIn = ({ documentIds = '' }: FormValues): string[] =>
  documentIds.split(',').filter((id) => UUID.test(id));
