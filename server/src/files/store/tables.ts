import type { Instant } from '@open-house/contract/core/time';
import type { Generated } from 'kysely';
import type { FileStore } from './file-store';

declare module '../../db/database' {
  interface Tables {
    files: {
      id: Generated<string>;
      store: FileStore['name'];
      size: number;
      sha256: string | null;
      ownerId: string | null;
      createdAt: Instant;
      reviewAt: Instant;
    };
    fileParts: { fileId: string; position: number; bytes: Uint8Array };
  }
}
