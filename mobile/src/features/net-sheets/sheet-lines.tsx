import { formatMoney } from '@open-house/contract/core/money';
import {
  formatCost,
  LINES,
  NET_TO_SELLER,
  SMALL_PRINT,
  type NetSheet,
  type SheetLine,
} from '@open-house/contract/net-sheets/net-sheet';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { RowGroup } from '@/ui/list-row';
import { Stat, Stats } from '@/ui/stat';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { LineSheet, type LineSaver } from './line-sheet';

const LINE = { paddingHorizontal: space(4), paddingVertical: space(3), gap: space(0.5) };

export function NetHeadline({ sheet: { price, netToSeller } }: { sheet: NetSheet }): ReactElement {
  return (
    <Card>
      <Stats>
        <Stat
          size="display"
          value={formatMoney(netToSeller)}
          label={`${NET_TO_SELLER}, at ${formatMoney(price)}`}
          detail={
            netToSeller.startsWith('-') ? 'The seller would bring money to the closing.' : undefined
          }
        />
      </Stats>
    </Card>
  );
}

/** Each cost with its working. A tap overwrites it. */
export function SheetLines({ sheet, ...saver }: LineSaver & { sheet: NetSheet }): ReactElement {
  const [editing, edit] = useState<SheetLine>();
  return (
    <>
      <RowGroup>
        {sheet.lines.map((line) => (
          <Tappable key={line.name} tintsOnHover style={LINE} onPress={() => edit(line)}>
            <Row gap={2}>
              <Text grow>{LINES[line.name]}</Text>
              <Text bold>{formatCost(line.amount)}</Text>
              <Icon of={Pencil} size={16} color="muted" />
            </Row>
            <Text size="small" color="muted">
              {line.working}
            </Text>
            {line.caution && (
              <Text size="small" color="warning">
                {line.caution}
              </Text>
            )}
          </Tappable>
        ))}
      </RowGroup>
      <Text size="caption" color="muted">
        {SMALL_PRINT}
      </Text>
      {editing && <LineSheet {...saver} line={editing} onClose={() => edit(undefined)} />}
    </>
  );
}
