import { closingFilesApi } from '@open-house/contract/closing-files/endpoints';
import type { Closing } from '@open-house/contract/closings/closing';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { Column } from '@/ui/layout';
import { PdfButton } from '@/ui/pdf-button';
import { Text } from '@/ui/text';
import { FileCard } from './file-card';
import { useClosingFiles } from './use-closing-files';

export function StepFiles({
  closing: { id: closingId, status },
  milestoneId,
}: {
  closing: Closing;
  milestoneId: string;
}): ReactElement {
  const attach = useWrite(closingFilesApi.attach);
  return (
    <Column gap={2}>
      {useClosingFiles(closingId, milestoneId).map((file) => (
        <FileCard key={file.id} closingId={closingId} file={file} />
      ))}
      {status === 'open' && (
        <>
          <PdfButton
            label="Attach a PDF"
            upload={(file, onProgress) => attach({ closingId, milestoneId, file }, onProgress)}
          />
          <Text size="small" color="muted">
            Only your side sees a file, until you share it.
          </Text>
        </>
      )}
    </Column>
  );
}
