// The entry point of the process that develops one photo.
import { once } from 'node:events';
import { developPhoto } from './features/photos/develop';

// A worker that is told to stop finishes the photo in hand, though its whole group gets the signal.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});

const [original] = (await once(process, 'message')) as [Uint8Array];
process.send?.(await developPhoto(original));
