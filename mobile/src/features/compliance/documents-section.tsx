import { MAX_DOCUMENT_MEGABYTES } from '@open-house/contract/compliance/document';
import { complianceApi } from '@open-house/contract/compliance/endpoints';
import type { ItemDetail } from '@open-house/contract/compliance/item';
import { formatDate } from '@open-house/contract/core/time';
import { dotted } from '@open-house/contract/core/words';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useOpenPdf } from '@/api/use-open-pdf';
import { Section } from '@/ui/layout';
import { ListRow, RowGroup } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { AttachButton } from './attach-button';
import { RemoveDocumentButton } from './remove-document-button';

export function DocumentsSection({
  item,
  canEdit,
}: {
  item: ItemDetail;
  canEdit: boolean;
}): ReactElement {
  const openPdf = useOpenPdf(complianceApi.download);
  const removable = item.documents.filter(({ wasDelivered }) => canEdit && !wasDelivered);
  return (
    <Section title="Document">
      {item.documents.length > 0 ? (
        <RowGroup>
          {item.documents.map(({ id, fileName, version, attachedAt }) => (
            <ListRow
              key={id}
              icon={FileText}
              title={fileName}
              detail={dotted(
                `Version ${version}`,
                formatDate(attachedAt, item.listing.timeZone),
                version !== item.version && 'Replaced',
              )}
              onPress={() => openPdf({ documentId: id })}
            />
          ))}
        </RowGroup>
      ) : (
        <Text color="muted">
          {canEdit ? `None yet. A PDF may be up to ${MAX_DOCUMENT_MEGABYTES} MB.` : 'None yet.'}
        </Text>
      )}
      {canEdit && <AttachButton item={item} />}
      {removable.map((document) => (
        <RemoveDocumentButton key={document.id} disclosureId={item.id} document={document} />
      ))}
    </Section>
  );
}
