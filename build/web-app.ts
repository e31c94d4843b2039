import { hash } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join, relative, sep } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { QR_READER_PATH } from '@open-house/contract/core/links';
import { build } from 'esbuild';
import { runExpo } from './expo-cli';

async function filesIn(folder: string): Promise<string[]> {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => join(parentPath, name));
}

/** Added to the export alone: a service worker would get in the way of reloading in development. */
async function addServiceWorker(folder: string): Promise<void> {
  const page = join(folder, 'index.html');
  const registering =
    "addEventListener('load', () => navigator.serviceWorker?.register('/service-worker.js'));";
  await writeFile(join(folder, 'register.js'), registering);
  await writeFile(
    page,
    (await readFile(page, 'utf8')).replace(
      '</body>',
      '<script src="/register.js" defer></script></body>',
    ),
  );

  const appFiles = await Promise.all(
    (await filesIn(folder)).map(async (file) => ({
      url: `/${relative(folder, file).replaceAll(sep, '/')}`,
      revision: hash('sha1', await readFile(file)),
    })),
  );
  const qrReader = { url: QR_READER_PATH, revision: hash('sha1', JSON.stringify(appFiles)) };
  await build({
    entryPoints: [join(import.meta.dirname, '../mobile/service-worker.ts')],
    outdir: folder,
    bundle: true,
    minify: true,
    define: { APP_FILES: JSON.stringify([...appFiles, qrReader]) },
  });
}

export async function exportWebApp(folder: string): Promise<void> {
  await runExpo(['export', '--platform', 'web', '--output-dir', folder]);
  await addServiceWorker(folder);
}

export async function precompress(folder: string): Promise<void> {
  const compressible = (await filesIn(folder)).filter((file) =>
    /\.(js|html|css|json|ttf)$/.test(file),
  );
  await Promise.all(
    compressible.map(async (file) => {
      const bytes = await readFile(file);
      await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
      await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
    }),
  );
}
