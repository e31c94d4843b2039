import { calendarApi, type CalendarOwner } from '@open-house/contract/calendar/endpoints';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useWrite } from '@/api/writes';
import { useDevice } from '@/device/device';
import { Button } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { IconLine } from '@/ui/icon-line';
import { Row } from '@/ui/layout';
import { leaveFor } from '@/ui/leave-for';
import { ListRow, RowGroup } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { useShare } from '@/ui/use-share';

function subscribingLinks(url: string): Record<string, string> {
  const webcal = url.replace(/^https?/, 'webcal');
  return {
    'Google Calendar': `https://calendar.google.com/calendar/r?cid=${encodeURIComponent(webcal)}`,
    'Apple Calendar': webcal,
    Outlook: `https://outlook.live.com/calendar/0/addfromweb?url=${encodeURIComponent(url)}&name=Open%20House`,
  };
}

function Address({ url, whose }: { url: string; whose: CalendarOwner }): ReactElement {
  const { otherApps } = useDevice();
  const replace = useWrite(calendarApi.replaceAddress);
  const end = useWrite(calendarApi.endAddress);
  const share = useShare();
  const confirm = useConfirm();

  const stopButton = (action: string, write: typeof replace): ReactElement => (
    <Button
      kind="quiet"
      compact
      grow
      label={action}
      onPress={async () => {
        const message = 'Every calendar that uses the present address stops updating.';
        if (await confirm({ title: 'Stop using this address?', message, action }))
          await write({ whose });
      }}
    />
  );

  return (
    <>
      <RowGroup>
        {Object.entries(subscribingLinks(url)).map(([name, link]) => (
          <ListRow key={name} title={name} onPress={() => leaveFor(otherApps.browse(link))} />
        ))}
        <ListRow title="Copy or share the address" value={url} onPress={() => share(url)} />
      </RowGroup>
      <Row wrap gap={2}>
        {stopButton('Replace address', replace)}
        {stopButton('Turn off', end)}
      </Row>
    </>
  );
}

export function SubscriptionSheet({
  whose,
  onClose,
}: {
  whose: CalendarOwner;
  onClose: () => void;
}): ReactElement {
  const address = useRead(calendarApi.address, { whose });
  const make = useWrite(calendarApi.replaceAddress);
  return (
    <Sheet
      title={whose === 'team' ? "Subscribe to the team's calendar" : 'Subscribe to your calendar'}
      onClose={onClose}
    >
      <Text color="muted">
        See it in Google, Apple or Outlook. They fetch changes in their own time, which can take a
        day.
      </Text>
      <Loaded query={address}>
        {({ url }) =>
          url ? (
            <Address url={url} whose={whose} />
          ) : (
            <Button label="Make a private address" onPress={() => make({ whose })} />
          )
        }
      </Loaded>
      <IconLine
        icon={Lock}
        text="Anyone with the address can read this calendar. It never holds an entry code."
      />
    </Sheet>
  );
}
