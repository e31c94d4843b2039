import { complianceApi } from '@open-house/contract/compliance/endpoints';
import type { ItemDetail } from '@open-house/contract/compliance/item';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState, type ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { useDevice } from '@/device/device';
import { Button } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { Notice } from '@/ui/notice';
import { ProgressBar } from '@/ui/progress-bar';
import { messageOf } from '@/ui/use-action';

const NEW_VERSION = {
  title: 'Replace what was delivered?',
  message:
    'A new version must be delivered and acknowledged again. The record of the old one is kept.',
  action: 'Attach the new version',
};

export function AttachButton({ item }: { item: ItemDetail }): ReactElement {
  const { picker } = useDevice();
  const attach = useWrite(complianceApi.attach);
  const confirm = useConfirm();
  const [progress, setProgress] = useState<number>();
  const [problem, setProblem] = useState<string>();

  async function choose(): Promise<void> {
    const [picked] = await picker.chooseDocument(['application/pdf']);
    if (!picked) return;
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
