import { savedSearchesApi } from '@open-house/contract/saved-searches/endpoints';
import { describeFilters, type SearchFilters } from '@open-house/contract/search/filters';
import { router } from 'expo-router';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { usePagedRead } from '@/api/queries';
import { useWrite } from '@/api/writes';
import { SHOPPING_ACTIONS } from '@/features/accounts/pending-action';
import { useShopper } from '@/features/favorites/use-shopper';
import { usePushPermission } from '@/features/notifications/use-push';
import { Button } from '@/ui/button';
import { toast } from '@/ui/toast';

const meaningOf = (filters: SearchFilters): string =>
  [describeFilters(filters).toLowerCase(), filters.bounds, filters.area].join();

export function SaveSearchButton({ filters }: { filters: SearchFilters }): ReactElement {
  const { isBuyer, onceSignedIn } = useShopper();
  const saved = usePagedRead(savedSearchesApi.list, isBuyer ? {} : null, { keepOffline: true });
  const save = useWrite(savedSearchesApi.save);
  const { permission, ask } = usePushPermission();

  async function saveSearch(): Promise<void> {
    await save(filters);
    toast.success(SHOPPING_ACTIONS.saveSearch.done);
    if (permission === 'unasked') await ask();
  }

  const isSaved = saved.data?.pages[0]?.items.map(meaningOf).includes(meaningOf(filters));
  return (
    <Button
      kind="quiet"
      compact
      icon={isSaved ? Check : BellPlus}
      label={isSaved ? 'Search saved' : 'Save search'}
      onPress={
        isSaved
          ? () => router.navigate('/buyer/saved?show=searches')
          : onceSignedIn(saveSearch, { kind: 'saveSearch', args: filters })
      }
    />
  );
}
