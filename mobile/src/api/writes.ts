import {
  takesNewId,
  type Args,
  type Endpoint,
  type FileContent,
  type Output,
} from '@open-house/contract/core/endpoint';
import { refuse } from '@open-house/contract/core/errors';
import { fileOver, MEGABYTE } from '@open-house/contract/core/file-size';
import { useState } from 'react';
import { useDevice } from '@/device/device';
import { toast } from '@/ui/toast';
import { refresh } from './query-cache';
import { callWith } from './read-options';
import { useConnection } from './session';
import { uploadTransport, type OnProgress } from './transports';

/** The server would say the same, but only after the wait for the upload. */
function checkFileSize({ upload }: Endpoint, { file }: { file?: Blob }): void {
  if (upload && file && file.size > upload.maxMegabytes * MEGABYTE)
    refuse(fileOver(upload.maxMegabytes));
}

/**
 * Gives a function that sends a write and refreshes its topics. It rejects on a refusal, which
 * buttons and forms show by themselves. What must survive no signal goes through the outbox.
 */
export function useWrite<E extends Endpoint>(
  endpoint: E,
): (args: Args<E>, onProgress?: OnProgress) => Promise<Output<E>> {
  const connection = useConnection();
  const device = useDevice();
  // A write whose reply was lost may have been saved, so trying it again keeps its id.
  const [unansweredIds] = useState(() => new Map<string, string>());
  return async (args, onProgress) => {
    checkFileSize(endpoint, args);
    const attempt = JSON.stringify(args);
    const id = takesNewId(endpoint) ? (unansweredIds.get(attempt) ?? device.newId()) : undefined;
    if (id) unansweredIds.set(attempt, id);
    const call = endpoint.upload
      ? connection.callThrough(uploadTransport(onProgress))
      : connection.call;
    const reply = await callWith(call, endpoint, id ? { id, ...args } : args);
    unansweredIds.delete(attempt);
    await refresh(connection.queryClient, endpoint.topics ?? []);
    return reply;
  };
}

/** Gives a function that fetches a file and opens the share sheet, or in a browser saves it. */
export function useDownload<E extends Endpoint & { download: string }>(
  endpoint: E,
): (args: Args<E>) => Promise<void> {
  const { call } = useConnection();
  const { sharing } = useDevice();
  return async (args) => {
    const file = (await callWith(call, endpoint, args)) as FileContent;
    if ((await sharing.shareFile(file, endpoint.download)) === 'unavailable')
      toast.error("This device can't share files.");
  };
}
