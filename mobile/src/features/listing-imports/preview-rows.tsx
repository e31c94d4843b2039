import { MAX_PREVIEW_ROWS, type PreviewRow } from '@open-house/contract/listing-imports/outcome';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { Card } from '@/ui/card';
import { FirstFew } from '@/ui/first-few';
import { IconLine } from '@/ui/icon-line';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';

function HomeChanges({
  address,
  detail,
  changes,
  openHouses,
  movedOpenHouses,
  cancelledEvents,
}: PreviewRow): ReactElement {
  return (
    <Column gap={1}>
      <Text size="small" bold>
        {address}
      </Text>
      {changes.length === 0 && (
        <Text size="small" color="muted">
          {detail}
        </Text>
      )}
      {changes.map(({ label, from, to, isHeldBack }) =>
        isHeldBack ? (
          <IconLine key={label} icon={Lock} text={`${label} stays ${from}. The file says ${to}.`} />
        ) : (
          <IconLine key={label} icon={Pencil} color="action" text={`${label}: ${from} → ${to}`} />
        ),
      )}
      {openHouses.map((when) => (
        <IconLine key={when} icon={CalendarPlus} color="action" text={`Open house ${when}`} />
      ))}
      {movedOpenHouses.map(({ from, to }) => (
        <IconLine
          key={from}
          icon={CalendarClock}
          color="action"
          text={`Open house moves: ${from} → ${to}`}
        />
      ))}
      {cancelledEvents.map((event) => (
        <IconLine
          key={event}
          icon={CalendarX}
          color="warning"
          text={`${event} would be cancelled`}
        />
      ))}
    </Column>
  );
}

export function PreviewRows({
  title,
  rows,
}: {
  title: string;
  rows: PreviewRow[];
}): ReactElement | null {
  if (rows.length === 0) return null;
  return (
    <Card role="group" aria-label={title}>
      <Text bold>
        {rows.length < MAX_PREVIEW_ROWS ? title : `${title}: the first ${rows.length}`}
      </Text>
      <FirstFew items={rows} count={5} noun="listing">
        {(row) => <HomeChanges {...row} />}
      </FirstFew>
    </Card>
  );
}
