import { complianceApi } from '@open-house/contract/compliance/endpoints';
import {
  describeBasis,
  describeProgress,
  groupItems,
  isOutstanding,
  isSetAside,
  NOT_REVIEWED,
  type Checklist,
} from '@open-house/contract/compliance/item';
import { STATE_NAMES } from '@open-house/contract/core/states';
import { router, useLocalSearchParams } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useUser } from '@/api/session';
import { useDownload } from '@/api/writes';
import { HomeHeading } from '@/features/listings/home-heading';
import { Button, IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { Row, Section } from '@/ui/layout';
import { RowGroup } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { ProgressBar } from '@/ui/progress-bar';
import { RouteRow } from '@/ui/route-row';
import { LoadedScreen, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { AddItemButton } from './add-item-button';
import { FactsCard } from './facts-card';
import { ItemBadge } from './item-badge';

const TITLE = 'Disclosures';

function Summary({ listing, items }: Checklist): ReactElement {
  const listed = items.filter((item) => !isSetAside(item));
  const settled = listed.filter((item) => !isOutstanding(item));
  return (
    <Card>
      <HomeHeading home={listing} />
      <Text size="title">{describeProgress(items)}</Text>
      <ProgressBar
        label="Items dealt with"
        share={listed.length > 0 ? settled.length / listed.length : 1}
      />
      <Text size="small" color="muted">
        {NOT_REVIEWED}
      </Text>
    </Card>
  );
}

export function ChecklistScreen(): ReactElement {
  const { listingId } = useLocalSearchParams<{ listingId: string }>();
  const query = useRead(complianceApi.checklist, { listingId });
  const exportRecord = useDownload(complianceApi.exportRecord);
  const isAgent = useUser().role === 'agent';

  function content(checklist: Checklist): ReactElement {
    const { listing, items, missingFacts, hasStateRules } = checklist;
    const questions = isAgent ? (
      <FactsCard key={missingFacts.join()} listingId={listingId} facts={missingFacts} />
    ) : (
      <Notice text="Your agent has yet to add some facts about the home, so this list may grow." />
    );
    return (
      <Screen
        title={TITLE}
        onRefresh={() => query.refetch()}
        actions={
          isAgent && (
            <IconButton
              label="Edit the home's facts"
              icon={Pencil}
              onPress={() => router.push(`/listings/${listingId}/edit`)}
            />
          )
        }
        footer={
          <Row gap={2}>
            {/* The key empties the form for the next item. */}
            {isAgent && <AddItemButton key={items.length} listingId={listingId} />}
            <Button
              grow
              compact
              icon={FileDown}
              label="Export PDF"
              onPress={() => exportRecord({ listingId })}
            />
          </Row>
        }
      >
        <Summary {...checklist} />
        {!hasStateRules && (
          <Notice
            tone="warning"
            text={`Only federal rules are listed. The app has none for ${STATE_NAMES[listing.state]}.`}
          />
        )}
        {missingFacts.length > 0 && questions}
        {groupItems(items).map((group) => (
          <Section key={group.title} title={group.title}>
            <RowGroup>
              {group.items.map((item) => (
                <RouteRow
                  key={item.id}
                  title={item.title}
                  detail={describeBasis(item)}
                  badge={<ItemBadge item={item} />}
                  route={`/disclosures/${item.id}`}
                />
              ))}
            </RowGroup>
          </Section>
        ))}
      </Screen>
    );
  }
  return (
    <LoadedScreen title={TITLE} query={query}>
      {content}
    </LoadedScreen>
  );
}
