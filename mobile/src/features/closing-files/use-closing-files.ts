import type { ClosingFile } from '@open-house/contract/closing-files/closing-file';
import { closingFilesApi } from '@open-house/contract/closing-files/endpoints';
import { useRead } from '@/api/queries';

/** Those of one step, or else all. */
export function useClosingFiles(closingId: string, milestoneId?: string): ClosingFile[] {
  const files = useRead(closingFilesApi.list, { closingId }).data?.files ?? [];
  return files.filter((file) => !milestoneId || file.milestoneId === milestoneId);
}
