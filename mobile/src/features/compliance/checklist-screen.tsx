import { complianceApi } from '@open-house/contract/compliance/endpoints';
import { isReadyForBuyer, type Checklist } from '@open-house/contract/compliance/item';
import { STATE_NAMES } from '@open-house/contract/core/states';
import { useLocalSearchParams } from 'expo-router';
import Files from 'lucide-react-native/icons/files';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useUser } from '@/api/session';
import { RowGroup } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Pane, Panes } from '@/ui/panes';
import { RouteRow } from '@/ui/route-row';
import { LoadedScreen, Screen } from '@/ui/screen';
import { ChecklistSummary } from './checklist-summary';
import { DeliverAllButton } from './deliver-all-button';
import { FactsCard } from './facts-card';
import { ItemList } from './item-list';
import { SpecialCasesRow } from './special-cases-row';

export function ChecklistScreen({ title }: { title: string }): ReactElement {
  const { listingId } = useLocalSearchParams<{ listingId: string }>();
  const query = useRead(complianceApi.checklist, { listingId });
  const isAgent = useUser().role === 'agent';

  function content(checklist: Checklist): ReactElement {
    const { listing, items, specialCases, missingFacts, hasStateRules, acceptedBuyerName } =
      checklist;
    const ready = isAgent ? items.filter(isReadyForBuyer) : [];
    const questions = isAgent ? (
      <FactsCard key={missingFacts.join()} listingId={listingId} facts={missingFacts} />
    ) : (
      <Notice text="Your agent has yet to add some facts about the home, so this list may grow." />
    );
    return (
      <Screen
        title={title}
        wide
        onRefresh={() => query.refetch()}
        footer={
          acceptedBuyerName &&
          ready.length > 0 && <DeliverAllButton items={ready} buyerName={acceptedBuyerName} />
        }
      >
        <Panes>
          <Pane share={2} pinned={missingFacts.length === 0}>
            <ChecklistSummary checklist={checklist} canEdit={isAgent} />
            {isAgent && (
              <RowGroup>
                <RouteRow
                  icon={Files}
                  title="Send a packet"
                  detail="The PDFs in one link, before offers"
                  route={`/listings/${listingId}/packet`}
                />
              </RowGroup>
            )}
            {!hasStateRules && (
              <Notice
                tone="warning"
                text={`Only federal rules are listed. The app has none for ${STATE_NAMES[listing.state]}.`}
              />
            )}
            {missingFacts.length > 0 && questions}
          </Pane>
          <Pane share={3}>
            <ItemList items={items} />
            {isAgent && (
              <RowGroup>
                {specialCases.length > 0 && <SpecialCasesRow cases={specialCases} />}
                <RouteRow
                  icon={Pencil}
                  title="Edit the home's facts"
                  detail="This list follows its state, type, age and more"
                  route={`/listings/${listingId}/edit`}
                />
              </RowGroup>
            )}
          </Pane>
        </Panes>
      </Screen>
    );
  }
  return (
    <LoadedScreen title={title} query={query}>
      {content}
    </LoadedScreen>
  );
}
