import type { DisclosureDocument } from '@open-house/contract/compliance/document';
import { complianceApi } from '@open-house/contract/compliance/endpoints';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { Button } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';

interface RemoveDocumentProps {
  disclosureId: string;
  document: DisclosureDocument;
}

export function RemoveDocumentButton({
  disclosureId,
  document,
}: RemoveDocumentProps): ReactElement {
  const removeDocument = useWrite(complianceApi.removeDocument);
  const confirm = useConfirm();

  async function remove(): Promise<void> {
    const question = {
      title: 'Remove this PDF?',
      message: `${document.fileName} was never delivered. It is deleted for everyone.`,
      action: 'Remove',
    };
    if (await confirm(question)) await removeDocument({ disclosureId, documentId: document.id });
  }
  return (
    <Button
      kind="quiet"
      compact
      icon={Trash}
      label={`Remove version ${document.version}`}
      onPress={remove}
    />
  );
}
