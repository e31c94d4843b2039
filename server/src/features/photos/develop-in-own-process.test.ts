import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { expect, onTestFinished, test } from 'vitest';
import { developInOwnProcess } from './develop-in-own-process';

// More than a pipe holds, so that a process which does not read it breaks the pipe.
const PHOTO = Buffer.alloc(1_000_000);

async function developWith(code, timeout) {
  const folder = await mkdtemp(join(tmpdir(), 'photo-process-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const entry = join(folder, 'entry.js');
  await writeFile(entry, code);
  return developInOwnProcess(pathToFileURL(entry), timeout)(PHOTO);
}

test('a photo that crashes its decoder is refused', async () => {
  expect(await developWith('process.kill(process.pid, "SIGKILL")')).toBe('unreadable');
});

test('a photo that hangs its decoder is refused', async () => {
  expect(await developWith('process.on("SIGTERM", () => {}); for (;;);', 200)).toBe('unreadable');
});

test('a process that cannot run is not blamed on the photo', async () => {
  await expect(developWith('process.exit(3)')).rejects.toThrow('exited with 3');
});
