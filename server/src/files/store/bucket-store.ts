import { openAsBlob } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { AwsClient } from 'aws4fetch';
import { PART_BYTES, type FileStore } from './file-store';

export interface Bucket {
  /** Under which each file is one object, named by its id. */
  url: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

/** Any S3-compatible bucket. The deadline is for one call with its retries. */
export function bucketStore({ url, ...access }: Bucket, deadlineMs = 30_000): FileStore {
  const client = new AwsClient({ ...access, service: 's3', retries: 4 });

  async function call(fileId: string, request: RequestInit): Promise<Uint8Array> {
    const signal = AbortSignal.timeout(deadlineMs);
    const response = await client.fetch(`${url}/${fileId}`, {
      ...request,
      signal,
      redirect: 'error',
    });
    const body = new Uint8Array(await response.arrayBuffer());
    // Some services answer so where S3 itself says that it has deleted what was not there.
    const wasGone = request.method === 'DELETE' && response.status === 404;
    if (response.ok || wasGone) return body;
    throw new Error(`The bucket answered a ${request.method} with ${response.status}.`);
  }

  return {
    name: 'bucket',

    // A bucket must be told the length first, and a retry must send it all again.
    async write(_, fileId, chunks) {
      const path = join(tmpdir(), `open-house-${fileId}`);
      try {
        await writeFile(path, chunks, { mode: 0o600 });
        await call(fileId, { method: 'PUT', body: await openAsBlob(path) });
      } finally {
        await rm(path, { force: true });
      }
    },

    readPart(_, fileId, position) {
      const range = `bytes=${position * PART_BYTES}-${(position + 1) * PART_BYTES - 1}`;
      return call(fileId, { method: 'GET', headers: { range } });
    },

    async remove(_, fileId) {
      await call(fileId, { method: 'DELETE' });
    },
  };
}
