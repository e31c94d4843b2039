import { isRefusal, refusal, refuse, TOO_LARGE } from '@open-house/contract/core/errors';
import { countOf, listOf } from '@open-house/contract/core/words';
import { NOT_A_PICTURE, photosApi, TOO_MANY_PIXELS } from '@open-house/contract/photos/endpoints';
import { useRef, useState } from 'react';
import { useWrite } from '@/api/writes';
import { useDevice } from '@/device/device';
import type { PickedFile } from '@/device/picked-file';
import { useConfirm } from '@/ui/confirm';
import { messageOf } from '@/ui/use-action';

const FAULTS_OF_THE_FILE = [TOO_LARGE, NOT_A_PICTURE, TOO_MANY_PIXELS];
const UPLOAD_FAILED = refusal(
  422,
  'upload_failed',
  "A photo wasn't added. Try it again, or save without it.",
);

export interface Upload {
  picked: PickedFile;
  /** How much has been sent, from 0 to 1. */
  share: number;
  problem?: string;
  mayRetry?: boolean;
}

export interface PhotoUploads {
  /** Those on their way, and those that failed. */
  uploads: Upload[];
  add: (files: PickedFile[]) => void;
  dismiss: (picked: PickedFile) => void;
  /** Waits for those on their way. If any failed, it rejects unless the person will do without. */
  finish: () => Promise<void>;
}

interface PhotoList {
  get: () => string[];
  set: (photoIds: string[]) => void;
}

/** Sends photos one at a time, so that they join the list in the order chosen. */
export function usePhotoUploads(list: PhotoList): PhotoUploads {
  const { picker } = useDevice();
  const upload = useWrite(photosApi.upload);
  const [uploads, setUploads] = useState<Upload[]>([]);
  const queue = useRef(Promise.resolve());
  const failed = useRef(new Set<PickedFile>());
  const confirm = useConfirm();

  function dismiss(picked: PickedFile): void {
    failed.current.delete(picked);
    setUploads((all) => all.filter((other) => other.picked !== picked));
  }

  async function send(picked: PickedFile): Promise<void> {
    const report = (news: Partial<Upload>): void =>
      setUploads((all) => all.map((one) => (one.picked === picked ? { ...one, ...news } : one)));
    try {
      const file = await picker.shrink(picked);
      const { id } = await upload({ file }, (share) => report({ share }));
      list.set([...list.get(), id]);
      dismiss(picked);
    } catch (error) {
      failed.current.add(picked);
      const mayRetry = !FAULTS_OF_THE_FILE.some((fault) => isRefusal(error, fault));
      report({ problem: messageOf(error), mayRetry });
    }
  }

  function add(files: PickedFile[]): void {
    for (const picked of files) {
      dismiss(picked);
      setUploads((all) => [...all, { picked, share: 0 }]);
      queue.current = queue.current.then(() => send(picked));
    }
  }

  async function finish(): Promise<void> {
    await queue.current;
    const names = [...failed.current].map(({ name }) => name);
    if (names.length === 0) return;
    const isConfirmed = await confirm({
      title: `Save without ${countOf(names.length, 'photo')}?`,
      message: `We couldn't add ${listOf(names)}.`,
      action: 'Save anyway',
    });
    if (!isConfirmed) refuse(UPLOAD_FAILED);
  }

  return { uploads, add, dismiss, finish };
}
