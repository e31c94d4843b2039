import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build, type BuildOptions } from 'esbuild';

const ROOT = join(import.meta.dirname, '..');

const FOR_NODE: BuildOptions = {
  absWorkingDir: ROOT,
  bundle: true,
  platform: 'node',
  format: 'esm',
  entryNames: '[name]',
  packages: 'external',
  // The contract is TypeScript source, so it is bundled where other packages are not.
  alias: { '@open-house/contract': './contract/src' },
};

export async function bundleServer(outdir: string): Promise<void> {
  await rm(outdir, { recursive: true, force: true });
  await build({
    ...FOR_NODE,
    entryPoints: ['main', 'task-thread', 'photo-process'].map((name) => `server/src/${name}.ts`),
    // What only tasks import stays in files of its own, which an API process never loads.
    splitting: true,
    outdir,
  });
  await cp(join(ROOT, 'server/src/db/migrations'), join(outdir, 'migrations'), { recursive: true });
}

export async function bundleModule(entryPoint: string, outdir: string): Promise<void> {
  await build({ ...FOR_NODE, entryPoints: [entryPoint], outdir });
}
