// A worker thread does not inherit the loader that reads TypeScript.
import { tsImport } from 'tsx/esm/api';

export default (await tsImport('../server/src/thread/thread.ts', import.meta.url)).default;
