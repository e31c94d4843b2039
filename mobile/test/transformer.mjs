// Jest keeps a cache for each preset, and so would compile every module twice.
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import babelJest from 'babel-jest';

/** Outside a production build, this is all that Babel writes differently for iOS and Android. */
const INLINED_PLATFORM = 'EXPO_OS';

/** babel-jest, except that a module which is the same on both platforms is compiled once. */
function createTransformer(options) {
  const babel = babelJest.createTransformer(options);
  const forEither = babelJest.createTransformer({
    ...options,
    caller: { ...options.caller, platform: undefined },
  });

  function compile(source, path, run) {
    if (source.includes(INLINED_PLATFORM)) return babel.process(source, path, run);
    const folder = join(run.config.cacheDirectory, 'either-platform');
    const file = join(folder, forEither.getCacheKey(source, path, { ...run, configString: '' }));
    if (existsSync(file)) return JSON.parse(readFileSync(file, 'utf8'));

    const compiled = babel.process(source, path, run);
    // Another worker must never read half of it.
    const draft = `${file}.${process.pid}`;
    mkdirSync(folder, { recursive: true });
    writeFileSync(draft, JSON.stringify(compiled));
    renameSync(draft, file);
    return compiled;
  }

  return { canInstrument: true, getCacheKey: babel.getCacheKey, process: compile };
}

export default { createTransformer };
