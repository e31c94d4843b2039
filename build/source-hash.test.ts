import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { sourceHash } from './source-hash';

test.each([
  ['app/src/screen.tsx', true],
  ['app/src/new-screen.tsx', true],
  ['app/.env', true],
  ['app/src/screen.test.tsx', false],
  ['app/dist/index.html', false],
])('writing %s changes the hash: %s', async (path, changes) => {
  const root = await mkdtemp(join(tmpdir(), 'source-hash-'));
  onTestFinished(() => rm(root, { recursive: true }));
  async function hashAfterWriting(file, text) {
    await mkdir(dirname(join(root, file)), { recursive: true });
    await writeFile(join(root, file), text);
    return sourceHash(root, ['app']);
  }

  const before = await hashAfterWriting('app/src/screen.tsx', 'old');
  expect((await hashAfterWriting(path, 'new')) !== before).toBe(changes);
});
