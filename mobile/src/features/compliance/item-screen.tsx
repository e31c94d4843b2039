import { complianceApi } from '@open-house/contract/compliance/endpoints';
import type { ItemDetail } from '@open-house/contract/compliance/item';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { usePagedRead, useRead } from '@/api/queries';
import { useUser } from '@/api/session';
import { Section } from '@/ui/layout';
import { ListScreen } from '@/ui/list-screen';
import { LoadedScreen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { DocumentsSection } from './documents-section';
import { ItemActions, RemoveItemButton } from './item-actions';
import { ItemSummary } from './item-summary';
import { RecordStep } from './record-step';

const TITLE = 'Disclosure';

export function ItemScreen(): ReactElement {
  const { disclosureId } = useLocalSearchParams<{ disclosureId: string }>();
  const query = useRead(complianceApi.item, { disclosureId });
  const records = usePagedRead(complianceApi.records, { disclosureId });
  const isAgent = useUser().role === 'agent';
  const hasNoRecord = records.data?.pages[0]?.items.length === 0;

  function content(item: ItemDetail): ReactElement {
    return (
      <ListScreen
        title={TITLE}
        actions={isAgent && !item.rule && hasNoRecord && <RemoveItemButton item={item} />}
        footer={isAgent && item.status !== 'not_applicable' && <ItemActions item={item} />}
        query={records}
        gap={0}
        renderItem={(record, { index, items }) => (
          <RecordStep
            record={record}
            timeZone={item.listing.timeZone}
            isLast={index === items.length - 1}
            canEdit={isAgent}
          />
        )}
        empty={<Text color="muted">Each delivery and acknowledgement will be kept here.</Text>}
      >
        <ItemSummary item={item} canEdit={isAgent} />
        <DocumentsSection item={item} canEdit={isAgent} />
        <Section title="Record" />
      </ListScreen>
    );
  }
  return (
    <LoadedScreen title={TITLE} query={query}>
      {content}
    </LoadedScreen>
  );
}
