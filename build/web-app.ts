import { hash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { basename, join, relative, sep } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { QR_READER_PATH } from '@open-house/contract/core/links';
import { build } from 'esbuild';
import { runExpo } from './expo-cli';
import { sourceHash } from './source-hash';
import { addWelcomePage } from './welcome-page';

const ROOT = join(import.meta.dirname, '..');

/** What the browser tests serve, and what a build copies. */
export const WEB_EXPORT = join(ROOT, 'mobile/dist/export');
const EXPORTED_FROM = `${WEB_EXPORT}.hash`;

const EXPORT_SOURCES = [
  'mobile',
  'contract',
  'build',
  'tsconfig.base.json',
  'node_modules/.package-lock.json',
];
const EXPORT_SETTINGS = /^(EXPO_PUBLIC_|EAS_|NODE_ENV$)/;

/** Left to itself, Metro leaves one of two cores idle. */
const EXPORT_WORKERS = ['--max-workers', String(availableParallelism())];

/** Fetched only when a map opens, and of no use with no signal. */
const MAP_LIBRARY = /^map-canvas-.*\.js$/;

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
    (await filesIn(folder))
      .filter((file) => !MAP_LIBRARY.test(basename(file)))
      .map(async (file) => ({
        url: `/${relative(folder, file).replaceAll(sep, '/')}`,
        revision: hash('sha1', await readFile(file)),
      })),
  );
  const qrReader = { url: QR_READER_PATH, revision: hash('sha1', JSON.stringify(appFiles)) };
  await build({
    entryPoints: [join(ROOT, 'mobile/service-worker.ts')],
    outdir: folder,
    bundle: true,
    minify: true,
    define: { APP_FILES: JSON.stringify([...appFiles, qrReader]) },
  });
}

async function hashOfInputs(): Promise<string> {
  const settings = Object.entries(process.env).filter(([name]) => EXPORT_SETTINGS.test(name));
  return hash('sha256', JSON.stringify([await sourceHash(ROOT, EXPORT_SOURCES), settings.sort()]));
}

/** Does nothing if the last export was made from the very same inputs. */
export async function exportWebApp(): Promise<void> {
  const inputs = await hashOfInputs();
  const exportedFrom = await readFile(EXPORTED_FROM, 'utf8').catch(() => null);
  if (inputs === exportedFrom && existsSync(WEB_EXPORT)) return;

  await rm(EXPORTED_FROM, { force: true });
  await runExpo(['export', '--platform', 'web', '--output-dir', WEB_EXPORT, ...EXPORT_WORKERS]);
  await addServiceWorker(WEB_EXPORT);
  await addWelcomePage(WEB_EXPORT);
  // After an edit in the meantime, there is no telling which version went in.
  if (inputs === (await hashOfInputs())) await writeFile(EXPORTED_FROM, inputs);
}

async function precompress(folder: string): Promise<void> {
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

/** Puts the web app where the production server looks for it. */
export async function buildWebApp(): Promise<void> {
  const folder = join(ROOT, 'mobile/dist/web');
  await exportWebApp();
  await rm(folder, { recursive: true, force: true });
  await cp(WEB_EXPORT, folder, { recursive: true });
  await precompress(folder);
}
