import { reportsApi } from '@open-house/contract/reports/endpoints';
import { router } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { usePagedRead } from '@/api/queries';
import { YourAgents } from '@/features/listing-people/your-agents';
import { PushPrompt } from '@/features/notifications/push-prompt';
import { Button, IconButton } from '@/ui/button';
import { ListScreen } from '@/ui/list-screen';
import { Empty } from '@/ui/states';
import { DashboardCard } from './dashboard-card';

const linkHome = (): void => router.push('/seller-invite');

export function DashboardScreen({ title }: { title: string }): ReactElement {
  const homes = usePagedRead(reportsApi.dashboard, {}, { keepOffline: true });
  const hasHome = Boolean(homes.data?.pages[0]?.items.length);
  return (
    <ListScreen
      title={title}
      wide
      maxColumns={1}
      actions={hasHome && <IconButton label="Link another home" icon={Plus} onPress={linkHome} />}
      query={homes}
      gap={4}
      renderItem={(activity) => <DashboardCard {...activity} />}
      empty={
        <Empty
          icon={House}
          title="Link your home"
          hint="Enter the code from your agent to see visits and feedback as they happen."
          action={<Button label="Enter invitation code" onPress={linkHome} />}
        />
      }
    >
      <YourAgents />
      {hasHome && <PushPrompt reason="Hear at once how each open house went." />}
    </ListScreen>
  );
}
