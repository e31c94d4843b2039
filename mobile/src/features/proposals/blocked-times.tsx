import { formatSpan } from '@open-house/contract/core/time';
import { fromWallClock } from '@open-house/contract/core/wall-clock';
import { comingDays } from '@open-house/contract/events/days';
import type { Span } from '@open-house/contract/events/span';
import type { ListingBrief } from '@open-house/contract/listings/listing';
import { proposalsApi } from '@open-house/contract/proposals/endpoints';
import type { BlockedTime } from '@open-house/contract/proposals/proposal';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useUser } from '@/api/session';
import { useWrite } from '@/api/writes';
import { SpanFields } from '@/features/events/span-fields';
import { WeeklyBlocks } from '@/features/showing-rules/weekly-blocks';
import { IconButton } from '@/ui/button';
import { FormButton } from '@/ui/form/form-button';
import { Column } from '@/ui/layout';
import { ListRow, RowGroup } from '@/ui/list-row';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { useNow } from '@/ui/use-now';

interface Props {
  listing: ListingBrief;
}

function BlockButton({ listing: { id: listingId, timeZone } }: Props): ReactElement {
  const block = useWrite(proposalsApi.block);
  const whatNext =
    useUser().role === 'agent' ? 'Move it or cancel it.' : 'Your agent has been told.';
  const [, tomorrow] = comingDays(useNow(), timeZone, 2);

  async function save(span: Span): Promise<void> {
    const { coversEvent } = await block({ listingId, ...span });
    if (coversEvent) toast.warning(`Blocked, but an event is already set for then. ${whatNext}`);
    else toast.success("Blocked. Buyers can't pick that time.");
  }

  return (
    <FormButton
      icon={Plus}
      label="Block a time"
      title="Block a time"
      submitLabel="Block this time"
      schema={proposalsApi.block.input}
      defaults={{
        start: fromWallClock(`${tomorrow}T09:00`, timeZone),
        end: fromWallClock(`${tomorrow}T12:00`, timeZone),
      }}
      onSubmit={save}
    >
      {(form) => <SpanFields form={form} timeZone={timeZone} />}
    </FormButton>
  );
}

function BlockedRow({ listing, time }: Props & { time: BlockedTime }): ReactElement {
  const unblock = useWrite(proposalsApi.unblock);
  const when = formatSpan(time, listing.timeZone);
  return (
    <ListRow
      icon={CalendarOff}
      title={when}
      trailing={
        <IconButton
          icon={X}
          color="muted"
          label={`Unblock ${when}`}
          onPress={() => unblock({ listingId: listing.id, blockedTimeId: time.id })}
        />
      }
    />
  );
}

export function BlockedTimes({ listing }: Props): ReactElement {
  const query = useRead(
    proposalsApi.blockedTimes,
    { listingId: listing.id },
    { keepOffline: true },
  );
  return (
    <Column>
      <Text color="muted">
        Buyers can't request a showing at a blocked time. They never see why.
      </Text>
      <Loaded query={query}>
        {({ items }) => (
          <RowGroup>
            {items.length === 0 && (
              <ListRow icon={CalendarCheck} title="No single date is blocked" />
            )}
            {items.map((time) => (
              <BlockedRow key={time.id} listing={listing} time={time} />
            ))}
          </RowGroup>
        )}
      </Loaded>
      <BlockButton listing={listing} />
      <WeeklyBlocks listingId={listing.id} />
    </Column>
  );
}
