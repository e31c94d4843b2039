import type { ClosingFile } from '@open-house/contract/closing-files/closing-file';
import type { Generated, Selectable } from 'kysely';
import type { Tables } from '../../db/database';

declare module '../../db/database' {
  interface Tables {
    closingFiles: Omit<ClosingFile, 'id' | 'mayChange'> & {
      id: Generated<string>;
      closingId: string;
      fileId: string;
      sha256: string;
      uploaderId: string | null;
    };
  }
}

export type ClosingFileRow = Selectable<Tables['closingFiles']>;
