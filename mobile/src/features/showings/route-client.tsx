import { clientsApi, type Client } from '@open-house/contract/clients/endpoints';
import { router, useLocalSearchParams } from 'expo-router';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement, ReactNode } from 'react';
import { usePagedRead, useRead } from '@/api/queries';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { ListRow, RowGroup } from '@/ui/list-row';
import { ListScreen } from '@/ui/list-screen';
import { LoadedScreen } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';

/** In place of a client's id. */
const NOT_ON_THE_APP = 'none';

function ClientPicker({
  title,
  question = 'Who is the showing for?',
}: Omit<RouteClientProps, 'children'>): ReactElement {
  return (
    <ListScreen
      title={title}
      query={usePagedRead(clientsApi.list, {})}
      gap={2}
      renderItem={({ id, displayName }) => (
        <RowGroup>
          <ListRow
            leading={<Avatar name={displayName} />}
            title={displayName}
            onPress={() => router.setParams({ buyerId: id })}
          />
        </RowGroup>
      )}
      empty={
        <Empty
          icon={Users}
          title="No clients yet"
          hint="Share your agent code. Once a buyer links to you, you can ask for them."
          action={
            <Button label="Go to Clients" onPress={() => router.dismissTo('/agent/clients')} />
          }
        />
      }
    >
      <Text color="muted">{question}</Text>
      <RowGroup>
        <ListRow
          icon={UserRound}
          title="A client who isn't on the app"
          onPress={() => router.setParams({ buyerId: NOT_ON_THE_APP })}
        />
      </RowGroup>
    </ListScreen>
  );
}

interface RouteClientProps {
  title: string;
  question?: string;
  children: (client?: Client) => ReactNode;
}

/** Loads the client that the route names, or first asks the agent which one. */
export function RouteClient({ question, ...screen }: RouteClientProps): ReactNode {
  const { buyerId } = useLocalSearchParams<{ buyerId?: string }>();
  const isOutsider = buyerId === NOT_ON_THE_APP;
  const query = useRead(clientsApi.get, buyerId && !isOutsider ? { buyerId } : null);
  if (isOutsider) return screen.children();
  return buyerId ? (
    <LoadedScreen {...screen} query={query} />
  ) : (
    <ClientPicker title={screen.title} question={question} />
  );
}
