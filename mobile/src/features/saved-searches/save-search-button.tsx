import { savedSearchesApi } from '@open-house/contract/saved-searches/endpoints';
import { describeFilters, type SearchFilters } from '@open-house/contract/search/filters';
import { router } from 'expo-router';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { usePagedRead } from '@/api/queries';
import { useWrite } from '@/api/writes';
import { usePushPermission } from '@/features/notifications/use-push';
import { Button } from '@/ui/button';
import { toast } from '@/ui/toast';

const meaningOf = (filters: SearchFilters): string => describeFilters(filters).toLowerCase();

export function SaveSearchButton({ filters }: { filters: SearchFilters }): ReactElement {
  const saved = usePagedRead(savedSearchesApi.list, {}, { keepOffline: true });
  const save = useWrite(savedSearchesApi.save);
  const { permission, ask } = usePushPermission();

  async function saveSearch(): Promise<void> {
    await save(filters);
    toast.success("We'll tell you when a home matches.");
    if (permission === 'unasked') await ask();
  }

  const isSaved = saved.data?.pages[0]?.items.map(meaningOf).includes(meaningOf(filters));
  return (
    <Button
      kind="quiet"
      compact
      icon={isSaved ? Check : BellPlus}
      label={isSaved ? 'Search saved' : 'Save search'}
      onPress={isSaved ? () => router.navigate('/buyer/saved?show=searches') : saveSearch}
    />
  );
}
