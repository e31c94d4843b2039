import { MAX_DOCUMENT_MEGABYTES } from '@open-house/contract/compliance/document';
import { complianceApi } from '@open-house/contract/compliance/endpoints';
import type { ItemDetail } from '@open-house/contract/compliance/item';
import { fileOver, MEGABYTE } from '@open-house/contract/core/file-size';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState, type ReactElement } from 'react';
import { useDownload, useWrite } from '@/api/writes';
import { useDevice } from '@/device/device';
import { Button } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { Section } from '@/ui/layout';
import { RowGroup } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { messageOf } from '@/ui/use-action';
import { DocumentRow } from './document-row';

const NEW_VERSION = {
  title: 'Replace what was delivered?',
  message:
    'A new version must be delivered and acknowledged again. The record of the old one is kept.',
  action: 'Attach the new version',
};

function Attach({ item }: { item: ItemDetail }): ReactElement {
  const { picker } = useDevice();
  const attach = useWrite(complianceApi.attach);
  const confirm = useConfirm();
  const [progress, setProgress] = useState<number>();
  const [problem, setProblem] = useState<string>();

  async function choose(): Promise<void> {
    const [picked] = await picker.chooseDocument(['application/pdf']);
    if (!picked) return;
    if ((picked.bytes ?? 0) > MAX_DOCUMENT_MEGABYTES * MEGABYTE)
      return setProblem(fileOver(MAX_DOCUMENT_MEGABYTES).message);
    if (item.version && item.delivered && !(await confirm(NEW_VERSION))) return;
    setProblem(undefined);
    await attach({ disclosureId: item.id, file: picked.file }, setProgress).catch((error) =>
      setProblem(messageOf(error)),
    );
    setProgress(undefined);
  }

  return (
    <>
      {problem && <Notice tone="danger" text={problem} />}
      {progress !== undefined && <ProgressBar label="Uploading" share={progress} />}
      <Button
        kind="secondary"
        compact
        icon={Paperclip}
        label={item.version ? 'Attach a new version' : 'Attach a PDF'}
        onPress={choose}
      />
    </>
  );
}

export function DocumentsSection({
  item,
  canEdit,
}: {
  item: ItemDetail;
  canEdit: boolean;
}): ReactElement {
  const openPdf = useDownload(complianceApi.download);
  return (
    <Section title="Document">
      {item.documents.length > 0 ? (
        <RowGroup>
          {item.documents.map((document) => (
            <DocumentRow
              key={document.id}
              document={document}
              onPress={() => openPdf({ documentId: document.id })}
            />
          ))}
        </RowGroup>
      ) : (
        <Text color="muted">
          {canEdit ? `None yet. A PDF may be up to ${MAX_DOCUMENT_MEGABYTES} MB.` : 'None yet.'}
        </Text>
      )}
      {canEdit && <Attach item={item} />}
    </Section>
  );
}
