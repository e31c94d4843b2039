// Writes the types that hold the app's links to its routes, and checks the links that they miss.
import { readdir, readFile } from 'node:fs/promises';
import { join, sep } from 'node:path';
import { runExpo } from './expo-cli';

const SOURCE = 'mobile/src';

async function modulesIn(folder: string): Promise<string[]> {
  return (await readdir(folder, { recursive: true }))
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .map((file) => file.replaceAll(sep, '/'));
}

await runExpo(['customize', 'tsconfig.json']);

const routes = (await modulesIn(join(SOURCE, 'app'))).map((file) =>
  `/${file}`.replace(/(\/index)?\.tsx?$/, '').replaceAll(/\[\w+]/g, ':id'),
);

// To the compiler an id may hold slashes, so it takes `/listings/${id}/mange` for a listing's page.
for (const file of await modulesIn(SOURCE)) {
  const code = await readFile(join(SOURCE, file), 'utf8');
  for (const [link] of code.matchAll(/(?<=`)\/[a-z][^`]*/g)) {
    if (routes.includes(link.replaceAll(/\$\{.*?}(?=[/?]|$)/g, ':id').replace(/\?.*/, '')))
      continue;
    console.error(`${SOURCE}/${file}: no screen is at ${link}`);
    process.exitCode = 1;
  }
}
