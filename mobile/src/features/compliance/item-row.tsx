import {
  describeBasis,
  ITEM_STATUSES,
  type ComplianceItem,
} from '@open-house/contract/compliance/item';
import { dotted } from '@open-house/contract/core/words';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Badge } from '@/ui/badge';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { STATUS_LOOKS } from './item-status';

export function ItemBadge({
  item: { status, acknowledgedBy },
}: {
  item: ComplianceItem;
}): ReactElement {
  const tally =
    status === 'with_visitors' &&
    acknowledgedBy.length > 0 &&
    `${acknowledgedBy.length} acknowledged`;
  return <Badge {...STATUS_LOOKS[status]} label={dotted(ITEM_STATUSES[status], tally)} />;
}

export function ItemRow({ item }: { item: ComplianceItem }): ReactElement {
  return (
    <Tappable role="link" onPress={() => router.push(`/disclosures/${item.id}`)}>
      <Row style={{ padding: space(4) }}>
        <Column gap={2} grow>
          <Column gap={0}>
            <Text bold>{item.title}</Text>
            <Text size="small" color="muted">
              {describeBasis(item)}
            </Text>
          </Column>
          <ItemBadge item={item} />
        </Column>
        <Icon of={ChevronRight} color="muted" />
      </Row>
    </Tappable>
  );
}
