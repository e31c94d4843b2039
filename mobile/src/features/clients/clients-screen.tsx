import { clientsApi } from '@open-house/contract/clients/endpoints';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement, type ReactNode } from 'react';
import { usePagedRead } from '@/api/queries';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { HistoryStep } from '@/features/history/history-step';
import { PushPrompt } from '@/features/notifications/push-prompt';
import { Avatar } from '@/ui/avatar';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { ListScreen } from '@/ui/list-screen';
import { Segments } from '@/ui/segments';
import { Empty } from '@/ui/states';
import { AgentCodeCard } from './agent-code-card';
import { describeClient } from './describe-client';

const TITLE = 'Clients';
const VIEWS = { people: 'All clients', feed: 'Live feed' };

function ClientList({ children }: { children: ReactNode }): ReactElement {
  const clients = usePagedRead(clientsApi.list, {});
  return (
    <ListScreen
      title={TITLE}
      gap={2}
      query={clients}
      renderItem={(client) => (
        <Card flush>
          <ListRow
            leading={<Avatar name={client.displayName} />}
            title={client.displayName}
            detail={describeClient(client, ['visits', 'favorites'])}
            onPress={() => router.push(`/clients/${client.id}`)}
          />
        </Card>
      )}
      empty={
        <Empty
          icon={Users}
          title="No clients yet"
          hint="Share your code. Once a buyer links you, you'll see the homes that they visit and like."
        />
      }
    >
      {children}
      <AgentCodeCard />
      <PushPrompt reason="Hear at once when a client checks in without you." />
    </ListScreen>
  );
}

function ClientFeed({ children }: { children: ReactNode }): ReactElement {
  const feed = usePagedRead(clientsApi.feed, {});
  return (
    <ListScreen
      title={TITLE}
      gap={0}
      query={feed}
      renderItem={(entry, place) => (
        <HistoryStep entry={entry} place={place} subject={entry.buyerName} />
      )}
      empty={
        <Empty
          icon={Clock}
          title="All quiet"
          hint="Your clients' visits, favorites and feedback appear here as they happen."
        />
      }
    >
      {children}
    </ListScreen>
  );
}

export function ClientsScreen(): ReactElement {
  const [view, setView] = useState<keyof typeof VIEWS>('people');
  const List = view === 'feed' ? ClientFeed : ClientList;
  return (
    <VerifiedOnly title={TITLE}>
      <List>
        <Segments label="Show" options={VIEWS} value={view} onChange={setView} />
      </List>
    </VerifiedOnly>
  );
}
