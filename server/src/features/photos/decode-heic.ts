import { createRequire } from 'node:module';
import type decode from 'heic-decode';
import { Piscina } from 'piscina';

type Pixels = Awaited<ReturnType<typeof decode>>;

// Decoding holds a thread for a second or more. The package's one export is already a task, so it
// is its own worker file. One thread that soon ends keeps its large heap from adding up.
const decoder = new Piscina<{ buffer: Uint8Array }, Pixels>({
  filename: createRequire(import.meta.url).resolve('heic-decode'),
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 2_000,
});

/** An iPhone's photo as upright RGBA pixels, which sharp cannot read by itself. */
export function decodeHeic(buffer: Uint8Array): Promise<Pixels> {
  return decoder.run({ buffer });
}
