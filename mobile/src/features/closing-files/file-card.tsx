import type { ClosingFile } from '@open-house/contract/closing-files/closing-file';
import { closingFilesApi } from '@open-house/contract/closing-files/endpoints';
import { SIDES } from '@open-house/contract/closings/roles';
import { dotted } from '@open-house/contract/core/words';
import FileLock from 'lucide-react-native/icons/file-lock';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { useOpenPdf } from '@/api/use-open-pdf';
import { Button } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { Row } from '@/ui/layout';
import { ListRow, RowGroup } from '@/ui/list-row';
import { space } from '@/ui/theme';

interface FileCardProps {
  closingId: string;
  file: ClosingFile;
  stepTitle?: string;
}

function FileActions({
  closingId,
  file: { id: closingFileId, name, isShared },
}: FileCardProps): ReactElement {
  const shareFile = useWrite(closingFilesApi.share);
  const removeFile = useWrite(closingFilesApi.remove);
  const confirm = useConfirm();

  async function toggleSharing(): Promise<void> {
    const message = `Everyone on the other side can then open and keep ${name}. Never share a payoff or a net sheet.`;
    if (
      isShared ||
      (await confirm({ title: 'Share with the other side?', message, action: 'Share it' }))
    )
      await shareFile({ closingId, closingFileId, isShared: !isShared });
  }

  async function remove(): Promise<void> {
    if (
      await confirm({
        title: 'Remove this file?',
        message: `${name} is deleted for everyone.`,
        action: 'Remove it',
      })
    )
      await removeFile({ closingId, closingFileId });
  }

  return (
    <Row wrap justify="space-between" gap={0} style={{ paddingHorizontal: space(1) }}>
      <Button
        kind="quiet"
        compact
        label={isShared ? 'Stop sharing' : 'Share with both sides'}
        onPress={toggleSharing}
      />
      <Button kind="quiet" compact label="Remove" onPress={remove} />
    </Row>
  );
}

export function FileCard(props: FileCardProps): ReactElement {
  const { closingId, file, stepTitle } = props;
  const openPdf = useOpenPdf(closingFilesApi.download);
  return (
    <RowGroup>
      <ListRow
        icon={file.isShared ? FileText : FileLock}
        title={file.name}
        detail={dotted(
          stepTitle,
          file.isShared ? `Shared by the ${SIDES[file.side]}` : 'Your side only',
        )}
        onPress={() => openPdf({ closingId, closingFileId: file.id })}
      />
      {file.mayChange && <FileActions {...props} />}
    </RowGroup>
  );
}
