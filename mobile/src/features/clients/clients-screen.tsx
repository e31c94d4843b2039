import { clientsApi, type Client } from '@open-house/contract/clients/endpoints';
import { countOf, dotted } from '@open-house/contract/core/words';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { usePagedRead } from '@/api/queries';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { HistoryStep } from '@/features/history/history-step';
import { PushPrompt } from '@/features/notifications/push-prompt';
import { Avatar } from '@/ui/avatar';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { PagedList } from '@/ui/paged-list';
import { Empty } from '@/ui/states';
import { TwoListsScreen } from '@/ui/two-lists-screen';
import { AgentCodeCard } from './agent-code-card';
import { BuyingTools } from './buying-tools';

const TITLE = 'Clients';

/** "3 visits · 2 favorites" */
function describeClient({ visits, favorites }: Client): string {
  return (
    dotted(
      visits > 0 && countOf(visits, 'visit'),
      favorites > 0 && countOf(favorites, 'favorite'),
    ) || 'Just getting started'
  );
}

function ClientList(): ReactElement {
  const clients = usePagedRead(clientsApi.list, {});
  return (
    <PagedList
      gap={2}
      query={clients}
      renderItem={(client) => (
        <Card flush>
          <ListRow
            leading={<Avatar name={client.displayName} />}
            title={client.displayName}
            detail={describeClient(client)}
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
      <AgentCodeCard />
      <BuyingTools />
      <PushPrompt reason="Hear at once when a client checks in without you." />
    </PagedList>
  );
}

function ClientFeed(): ReactElement {
  const feed = usePagedRead(clientsApi.feed, {});
  return (
    <PagedList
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
    />
  );
}

export function ClientsScreen(): ReactElement {
  return (
    <VerifiedOnly title={TITLE}>
      <TwoListsScreen
        title={TITLE}
        lists={{ 'All clients': <ClientList />, 'Live feed': <ClientFeed /> }}
      />
    </VerifiedOnly>
  );
}
