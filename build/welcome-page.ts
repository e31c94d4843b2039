import { execFileSync } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join, sep } from 'node:path';
import { build } from 'esbuild';
import { WELCOME_PAGE } from '../server/src/http/web-app';

/** The element that covers the app until it has drawn a screen. */
export const STILL_ID = 'welcome-still';

const UNCOVERING = `new MutationObserver((_, observer) => {
  if (!document.querySelector('#root button')) return;
  document.getElementById('${STILL_ID}').remove();
  observer.disconnect();
}).observe(document.getElementById('root'), { childList: true, subtree: true });`;

/** Resolves React Native's modules to their web versions, as Expo does for the app itself. */
async function drawStill(fontUrl: string): Promise<string> {
  const { outputFiles } = await build({
    stdin: {
      contents: `console.log(require('./welcome-still').drawWelcomeStill(${JSON.stringify(fontUrl)}))`,
      resolveDir: join(import.meta.dirname, '../mobile'),
    },
    bundle: true,
    write: false,
    platform: 'node',
    jsx: 'automatic',
    mainFields: ['module', 'main'],
    resolveExtensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.js'],
    alias: {
      'react-native': 'react-native-web',
      '@react-native/assets-registry/registry': 'react-native-web/dist/modules/AssetRegistry',
    },
    define: { 'process.env.NODE_ENV': '"production"' },
  });
  return execFileSync(process.execPath, { input: outputFiles[0]?.text, encoding: 'utf8' });
}

/** A copy of the app's page that shows the welcome screen while the script is still on its way. */
export async function addWelcomePage(folder: string): Promise<void> {
  const font = (await readdir(folder, { recursive: true })).find((file) =>
    /Fraunces.*\.ttf$/.test(file),
  );
  if (!font) throw new Error('The export has no heading font.');
  const still = await drawStill(`/${font.replaceAll(sep, '/')}`);
  const cover = `<div id="${STILL_ID}" style="position: fixed; inset: 0; z-index: 1">${still}</div>`;
  const page = await readFile(join(folder, 'index.html'), 'utf8');
  await writeFile(join(folder, 'uncover.js'), UNCOVERING);
  await writeFile(
    join(folder, WELCOME_PAGE),
    page.replace('<script', (app) => `${cover}<script src="/uncover.js" defer></script>${app}`),
  );
}
