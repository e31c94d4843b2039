import type { KeptFiles } from './kept-files';

const openCache = (): Promise<Cache> => caches.open('unsent-files');

export const keptFiles: KeptFiles = {
  keep: async (key, file) => (await openCache()).put(`/${key}`, new Response(file)),

  async read(key, name) {
    const copy = await (await openCache()).match(`/${key}`);
    return copy ? new File([await copy.blob()], name) : null;
  },

  remove: async (key) => void (await (await openCache()).delete(`/${key}`)),
};
