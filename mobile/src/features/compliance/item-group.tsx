import { describeBasis, type ComplianceItem } from '@open-house/contract/compliance/item';
import { dotted } from '@open-house/contract/core/words';
import type { ReactElement } from 'react';
import { Avatar } from '@/ui/avatar';
import { Column } from '@/ui/layout';
import { RowGroup } from '@/ui/list-row';
import { RouteRow } from '@/ui/route-row';
import { Text } from '@/ui/text';
import { standingOf } from './item-standing';

function ItemRow({ item }: { item: ComplianceItem }): ReactElement {
  const { label, ...look } = standingOf(item);
  return (
    <RouteRow
      leading={<Avatar {...look} size={36} />}
      title={item.title}
      detail={dotted(label, describeBasis(item))}
      route={`/disclosures/${item.id}`}
    />
  );
}

export function ItemGroup({
  title,
  items,
}: {
  title: string;
  items: ComplianceItem[];
}): ReactElement {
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
