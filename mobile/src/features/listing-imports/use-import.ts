import { NOT_UTF8 } from '@open-house/contract/core/encodings';
import { isRefusal } from '@open-house/contract/core/errors';
import type { ImportChoices } from '@open-house/contract/listing-imports/choices';
import { listingImportsApi, UPLOAD_GONE } from '@open-house/contract/listing-imports/endpoints';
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
  needsEncoding?: boolean;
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
  const previewUploaded = useWrite(listingImportsApi.previewUploaded);
  const importUploaded = useWrite(listingImportsApi.runUploaded);
  const [state, setState] = useState<ImportState>({ choices: {} });
  const progress = useRead(listingImportsApi.progress, state.work?.step === 'run' ? {} : null);
  const latestRequest = useRef(0);

  async function ask(step: Work['step'], { picked, choices, preview }: ImportState): Promise<void> {
    if (!picked) return;
    // A slow reply to earlier choices must not replace the preview of later ones.
    const thisRequest = (latestRequest.current += 1);
    function show(part: Partial<ImportState>): void {
      if (thisRequest === latestRequest.current) setState({ picked, choices, preview, ...part });
    }
    const onProgress: OnProgress = (sent) => show({ work: { step, sent } });
    const args = { ...choices, file: picked.file };

    async function sendFile(): Promise<Partial<ImportState>> {
      onProgress(0);
      return step === 'preview'
        ? { preview: await previewFile(args, onProgress) }
        : { outcome: await importFile(args, onProgress) };
    }

    async function nameUpload(uploadId: string): Promise<Partial<ImportState>> {
      onProgress(1);
      try {
        return step === 'preview'
          ? { preview: await previewUploaded({ ...choices, uploadId }) }
          : { outcome: await importUploaded({ ...choices, uploadId }) };
      } catch (error) {
        if (isRefusal(error, UPLOAD_GONE)) return sendFile();
        throw error;
      }
    }

    try {
      show(await (preview ? nameUpload(preview.uploadId) : sendFile()));
    } catch (error) {
      if (isRefusal(error, NOT_UTF8)) return show({ needsEncoding: true });
      // Read in the wrong encoding, a file fails in other ways.
      const needsEncoding = !preview && Boolean(choices.encoding);
      show({ failure: { step, message: messageOf(error) }, needsEncoding });
    }
  }

  return {
    ...state,
    saved: (progress.isFetchedAfterMount && progress.data?.share) || 0,
    async chooseFile() {
      const [picked] = await picker.chooseDocument();
      await ask('preview', { picked, choices: {} });
    },
    choose: (changes) => ask('preview', { ...state, choices: { ...state.choices, ...changes } }),
    run: () => ask('run', state),
  };
}
