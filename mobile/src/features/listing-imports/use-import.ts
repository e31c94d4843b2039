import type { ImportChoices } from '@open-house/contract/listing-imports/choices';
import { listingImportsApi } from '@open-house/contract/listing-imports/endpoints';
import type { ImportOutcome, ImportPreview } from '@open-house/contract/listing-imports/outcome';
import { useRef, useState } from 'react';
import { useRead } from '@/api/queries';
import type { OnProgress } from '@/api/transports';
import { useWrite } from '@/api/writes';
import { useDevice } from '@/device/device';
import type { PickedFile } from '@/device/picked-file';
import { messageOf } from '@/ui/use-action';

export interface Work {
  step: 'preview' | 'run';
  /** The share of the file that has been sent. */
  sent: number;
}

interface ImportState {
  picked?: PickedFile;
  choices: ImportChoices;
  preview?: ImportPreview;
  outcome?: ImportOutcome;
  work?: Work;
  failure?: { step: Work['step']; message: string };
}

export interface Importer extends ImportState {
  /** The share of the rows that the server has saved. */
  saved: number;
  chooseFile: () => Promise<void>;
  /** Previews the file again, with these choices changed. */
  choose: (changes: ImportChoices) => Promise<void>;
  run: () => Promise<void>;
}

export function useImport(): Importer {
  const { picker } = useDevice();
  const previewFile = useWrite(listingImportsApi.preview);
  const importFile = useWrite(listingImportsApi.run);
  const [state, setState] = useState<ImportState>({ choices: {} });
  const progress = useRead(listingImportsApi.progress, state.work?.step === 'run' ? {} : null);
  const latestUpload = useRef(0);

  async function upload(
    step: Work['step'],
    { picked, choices, preview }: ImportState,
  ): Promise<void> {
    if (!picked) return;
    // A slow reply to earlier choices must not replace the preview of later ones.
    const thisUpload = (latestUpload.current += 1);
    function show(part: Partial<ImportState>): void {
      if (thisUpload === latestUpload.current) setState({ picked, choices, preview, ...part });
    }
    const onProgress: OnProgress = (sent) => show({ work: { step, sent } });
    const args = { ...choices, file: picked.file };

    onProgress(0);
    try {
      if (step === 'preview') show({ preview: await previewFile(args, onProgress) });
      else show({ outcome: await importFile(args, onProgress) });
    } catch (error) {
      show({ failure: { step, message: messageOf(error) } });
    }
  }

  return {
    ...state,
    saved: (progress.isFetchedAfterMount && progress.data?.share) || 0,
    async chooseFile() {
      const [picked] = await picker.chooseDocument();
      await upload('preview', { picked, choices: {} });
    },
    choose: (changes) => upload('preview', { ...state, choices: { ...state.choices, ...changes } }),
    run: () => upload('run', state),
  };
}
