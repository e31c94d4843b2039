import {
  groupItems,
  isOutstanding,
  type ComplianceItem,
} from '@open-house/contract/compliance/item';
import { useState, type ReactElement } from 'react';
import { Avatar } from '@/ui/avatar';
import { Column } from '@/ui/layout';
import { RowGroup } from '@/ui/list-row';
import { RouteRow } from '@/ui/route-row';
import { Segments } from '@/ui/segments';
import { Text } from '@/ui/text';
import { badgeOf } from './item-badge';

const VIEWS = { all: 'All', outstanding: 'Outstanding' };

function ItemRow({ item }: { item: ComplianceItem }): ReactElement {
  const { label, ...look } = badgeOf(item);
  return (
    <RouteRow
      leading={<Avatar {...look} size={36} />}
      title={item.title}
      detail={label}
      route={`/disclosures/${item.id}`}
    />
  );
}

function ItemGroup({ title, items }: { title: string; items: ComplianceItem[] }): ReactElement {
  return (
    <Column gap={2}>
      <Text size="small" bold color="muted" heading={2}>
        {title}
      </Text>
      <RowGroup>
        {items.map((item) => (
          <ItemRow key={item.id} item={item} />
        ))}
      </RowGroup>
    </Column>
  );
}

export function ItemList({ items }: { items: ComplianceItem[] }): ReactElement {
  const [view, setView] = useState<keyof typeof VIEWS>('all');
  const outstanding = items.filter(isOutstanding);
  const hasChoice = outstanding.length > 0 && outstanding.length < items.length;
  return (
    <>
      {hasChoice && <Segments label="Show" options={VIEWS} value={view} onChange={setView} />}
      {groupItems(hasChoice && view === 'outstanding' ? outstanding : items).map((group) => (
        <ItemGroup key={group.title} {...group} />
      ))}
    </>
  );
}
