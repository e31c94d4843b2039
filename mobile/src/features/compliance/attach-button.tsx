import { complianceApi } from '@open-house/contract/compliance/endpoints';
import type { ItemDetail } from '@open-house/contract/compliance/item';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { useConfirm } from '@/ui/confirm';
import { PdfButton } from '@/ui/pdf-button';

const NEW_VERSION = {
  title: 'Replace what was delivered?',
  message:
    'A new version must be delivered and acknowledged again. The record of the old one is kept.',
  action: 'Attach the new version',
};

export function AttachButton({ item }: { item: ItemDetail }): ReactElement {
  const attach = useWrite(complianceApi.attach);
  const confirm = useConfirm();
  return (
    <PdfButton
      label={item.version ? 'Attach a new version' : 'Attach a PDF'}
      upload={async (file, onProgress) => {
        if (item.version && item.delivered && !(await confirm(NEW_VERSION))) return;
        await attach({ disclosureId: item.id, file }, onProgress);
      }}
    />
  );
}
