import { createHash } from 'node:crypto';
import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';

const NOT_SOURCE = /^(node_modules|dist|\.expo|test)$|\.(test(-data)?\.tsx?|tsbuildinfo)$/;

/** Changes whenever a source file at or under one of these paths is added, moved or edited. */
export async function sourceHash(root: string, paths: string[]): Promise<string> {
  const sum = createHash('sha256');
  async function add(path: string): Promise<void> {
    const fullPath = join(root, path);
    if ((await stat(fullPath)).isFile())
      return void sum.update(`\0${path}\0`).update(await readFile(fullPath));
    for (const name of (await readdir(fullPath)).sort())
      if (!NOT_SOURCE.test(name)) await add(join(path, name));
  }
  for (const path of paths) await add(path);
  return sum.digest('hex');
}
