import { complianceApi } from '@open-house/contract/compliance/endpoints';
import type { ItemDetail } from '@open-house/contract/compliance/item';
import { isLenders } from '@open-house/contract/compliance/rule';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { usePagedRead, useRead } from '@/api/queries';
import { useUser } from '@/api/session';
import { Column, Section } from '@/ui/layout';
import { PagedItems } from '@/ui/paged-items';
import { Pane, Panes } from '@/ui/panes';
import { LoadedScreen, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { DocumentsSection } from './documents-section';
import { EditItemButton } from './edit-item-button';
import { ItemActions, RemoveItemButton } from './item-actions';
import { ItemSummary } from './item-summary';
import { RecordStep } from './record-step';

export function ItemScreen({ title }: { title: string }): ReactElement {
  const { disclosureId } = useLocalSearchParams<{ disclosureId: string }>();
  const query = useRead(complianceApi.item, { disclosureId });
  const records = usePagedRead(complianceApi.records, { disclosureId });
  const isAgent = useUser().role === 'agent';
  const lastRecord = records.data?.pages.at(-1)?.items.at(-1);

  function content(item: ItemDetail): ReactElement {
    const isOwn = isAgent && !item.rule;
    return (
      <Screen
        title={title}
        wide
        onRefresh={() => Promise.all([query.refetch(), records.refetch()])}
        actions={
          isOwn && (
            <>
              <EditItemButton item={item} />
              {records.isSuccess && !lastRecord && <RemoveItemButton item={item} />}
            </>
          )
        }
        footer={isAgent && item.status !== 'not_applicable' && <ItemActions item={item} />}
      >
        <Panes>
          <Pane pinned>
            <ItemSummary item={item} canEdit={isAgent} />
          </Pane>
          <Pane>
            {!item.rule?.isPaperOnly && <DocumentsSection item={item} canEdit={isAgent} />}
            {!isLenders(item.duty) && (
              <Section title="Record">
                <Column gap={0}>
                  <PagedItems
                    query={records}
                    renderItem={(record) => (
                      <RecordStep
                        record={record}
                        timeZone={item.listing.timeZone}
                        isLast={record === lastRecord}
                        canEdit={isAgent}
                      />
                    )}
                    empty={
                      <Text color="muted">
                        Each delivery and acknowledgement will be kept here.
                      </Text>
                    }
                  />
                </Column>
              </Section>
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
