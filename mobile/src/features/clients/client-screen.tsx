import { clientsApi, type Client } from '@open-house/contract/clients/endpoints';
import { useLocalSearchParams } from 'expo-router';
import Route from 'lucide-react-native/icons/route';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useRead } from '@/api/queries';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { AgreementRow } from '@/features/buyer-agreements/agreement-row';
import { ThreadButton } from '@/features/messages/thread-button';
import { Card } from '@/ui/card';
import { ChipRail } from '@/ui/chip-rail';
import { Choices } from '@/ui/form/choice-field';
import { Row } from '@/ui/layout';
import { RowGroup } from '@/ui/list-row';
import { useHasTwoPanes } from '@/ui/panes';
import { RouteRow } from '@/ui/route-row';
import { contentWidth, LoadedScreen, ScreenFrame } from '@/ui/screen';
import { Stat, Stats } from '@/ui/stat';
import { Text } from '@/ui/text';
import { ClientFavorites, ClientTimeline } from './client-lists';
import { RemoveClientButton } from './remove-client-button';

const TITLE = 'Client';

const VIEWS = [
  [null, 'Timeline'],
  ['favorite', 'Favorites'],
  ['feedback', 'Feedback'],
  ['like', 'Likes'],
  ['dislike', 'Dislikes'],
  ['note', 'Notes'],
] as const;

function ClientViews({ client }: { client: Client }): ReactElement {
  const [chosen, setChosen] = useState<(typeof VIEWS)[number][0]>(null);
  // With room, the favorites have a pane of their own.
  const hasTwoPanes = useHasTwoPanes();
  const views = VIEWS.filter(([kind]) => !hasTwoPanes || kind !== 'favorite');
  const kind = views.some(([offered]) => offered === chosen) ? chosen : null;
  const List = kind === 'favorite' ? ClientFavorites : ClientTimeline;
  return (
    <ScreenFrame wide title={client.displayName} actions={<RemoveClientButton {...client} />}>
      <Row grow gap={0} align="stretch" style={contentWidth(true)}>
        <View style={{ flex: 3 }}>
          <List client={client} kind={kind}>
            <Card>
              <Stats>
                <Stat label="Visits" value={`${client.visits}`} />
                <Stat label="Likes" value={`${client.likes}`} />
                <Stat label="Dislikes" value={`${client.dislikes}`} />
                <Stat label="Favorites" value={`${client.favorites}`} />
              </Stats>
              <ThreadButton label="Message" opening={{ with: 'client', buyerId: client.id }} />
            </Card>
            <RowGroup>
              <AgreementRow buyerId={client.id} />
              <RouteRow icon={Route} title="Tours" route={`/tours?buyerId=${client.id}`} />
            </RowGroup>
            <ChipRail>
              <Choices label="Show" options={views} value={kind} onChange={setChosen} />
            </ChipRail>
          </List>
        </View>
        {hasTwoPanes && (
          <View style={{ flex: 2 }}>
            <ClientFavorites client={client}>
              <Text size="title" heading={2}>
                Favorites
              </Text>
            </ClientFavorites>
          </View>
        )}
      </Row>
    </ScreenFrame>
  );
}

export function ClientScreen(): ReactElement {
  const { buyerId } = useLocalSearchParams<{ buyerId: string }>();
  const query = useRead(clientsApi.get, { buyerId });
  return (
    <VerifiedOnly title={TITLE}>
      <LoadedScreen wide title={TITLE} query={query}>
        {(client) => <ClientViews client={client} />}
      </LoadedScreen>
    </VerifiedOnly>
  );
}
