import type { File } from 'expo-file-system';
import { fileOnPhone } from './picked-file';

/** Copies of files that wait to be sent. The system may clear what a picker gave at any time. */
export interface KeptFiles {
  keep(key: string, file: Blob): Promise<void>;
  /** Gives what to pass as an upload's `file`, or null if the copy is gone. */
  read(key: string, name: string): Promise<Blob | null>;
  remove(key: string): Promise<void>;
}

// Found by its key each time, since iOS moves the folder when the app is updated.
async function copyOf(key: string): Promise<File> {
  const { File, Paths } = await import('expo-file-system');
  return new File(Paths.document, `unsent-${key}`);
}

export const keptFiles: KeptFiles = {
  async keep(key, file) {
    const { File } = await import('expo-file-system');
    await new File((file as Blob & { uri: string }).uri).copy(await copyOf(key));
  },

  async read(key, name) {
    const { exists, uri } = await copyOf(key);
    return exists ? fileOnPhone({ uri, name, type: 'application/octet-stream' }) : null;
  },

  async remove(key) {
    const copy = await copyOf(key);
    if (copy.exists) copy.delete();
  },
};
