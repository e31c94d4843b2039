import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState, type ReactElement } from 'react';
import type { OnProgress } from '@/api/transports';
import { useDevice } from '@/device/device';
import type { PickedFile } from '@/device/picked-file';
import { Button } from './button';
import { Notice } from './notice';
import { ProgressBar } from './progress-bar';
import { messageOf } from './use-action';

interface PdfButtonProps {
  label: string;
  upload: (file: PickedFile['file'], onProgress: OnProgress) => Promise<unknown>;
}

/** Picks a PDF, and shows how its upload goes. */
export function PdfButton({ label, upload }: PdfButtonProps): ReactElement {
  const { picker } = useDevice();
  const [progress, setProgress] = useState<number>();
  const [problem, setProblem] = useState<string>();

  async function choose(): Promise<void> {
    const [picked] = await picker.chooseDocument(['application/pdf']);
    if (!picked) return;
    setProblem(undefined);
    await upload(picked.file, setProgress).catch((error) => setProblem(messageOf(error)));
    setProgress(undefined);
  }

  return (
    <>
      {problem && <Notice tone="danger" text={problem} />}
      {progress !== undefined && <ProgressBar label="Uploading" share={progress} />}
      <Button kind="secondary" compact icon={Paperclip} label={label} onPress={choose} />
    </>
  );
}
