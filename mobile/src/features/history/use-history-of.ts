import { historyApi } from '@open-house/contract/history/endpoints';
import type { HistoryEntry } from '@open-house/contract/history/history-entry';
import { useRead } from '@/api/queries';
import { useShopper } from '@/features/favorites/use-shopper';

/** What the buyer has lately done about one home, newest first. Empty for anyone else. */
export function useHistoryOf(listingId: string): HistoryEntry[] {
  const { isBuyer } = useShopper();
  return useRead(historyApi.mine, isBuyer ? { listingId } : null).data?.items ?? [];
}
