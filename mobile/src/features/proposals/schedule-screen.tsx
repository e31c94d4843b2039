import { eventsApi } from '@open-house/contract/events/endpoints';
import { OFF_THE_MARKET } from '@open-house/contract/events/event-rules';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import { hasLeftMarket, type ListingBrief } from '@open-house/contract/listings/listing';
import { showingApprovalsApi } from '@open-house/contract/showing-approvals/endpoints';
import type { SellersShowing } from '@open-house/contract/showing-approvals/sellers-showing';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { usePagedRead, useRead } from '@/api/queries';
import { refresh } from '@/api/query-cache';
import { useConnection } from '@/api/session';
import { CalendarButton } from '@/features/calendar/calendar-button';
import { EventHeading } from '@/features/events/event-heading';
import { InviteButtons } from '@/features/events/invite-buttons';
import { YourAgents } from '@/features/listing-people/your-agents';
import { HomeHeading } from '@/features/listings/home-heading';
import { ApprovalCard } from '@/features/showing-approvals/approval-card';
import { ShownBy } from '@/features/showing-approvals/shown-by';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Choices } from '@/ui/form/choice-field';
import { Section } from '@/ui/layout';
import { ListRow, RowGroup } from '@/ui/list-row';
import { MessageScreen } from '@/ui/message-screen';
import { Notice } from '@/ui/notice';
import { PagedItems } from '@/ui/paged-items';
import { Pane, Panes } from '@/ui/panes';
import { LoadedScreen, Screen } from '@/ui/screen';
import { BlockedTimes } from './blocked-times';
import { OwnProposals } from './own-proposals';

const TITLE = 'Schedule';

function ComingEvents({
  listingId,
  showings,
}: {
  listingId: string;
  showings: SellersShowing[];
}): ReactElement {
  return (
    <>
      {showings.map(
        (request) => request.mayAnswer && <ApprovalCard key={request.id} request={request} />,
      )}
      <Section title="Coming up">
        <PagedItems
          query={usePagedRead(eventsApi.ofListing, { listingId }, { keepOffline: true })}
          empty={
            <RowGroup>
              <ListRow
                icon={CalendarDays}
                title="Nothing is scheduled"
                detail="Propose a time that suits you."
              />
            </RowGroup>
          }
          renderItem={(event) => (
            <Card role="article">
              <EventHeading event={event} />
              <ShownBy showing={showings.find(({ eventId }) => eventId === event.id)} />
              <InviteButtons event={event} />
            </Card>
          )}
        />
      </Section>
    </>
  );
}

function HomeSchedule({
  home,
  homes,
}: {
  home: ListingBrief;
  homes: ListingBrief[];
}): ReactElement {
  const { queryClient } = useConnection();
  const isOver = hasLeftMarket(home.status);
  const showings =
    useRead(showingApprovalsApi.list, { listingId: home.id }, { keepOffline: true }).data?.items ??
    [];
  return (
    <Screen
      title={TITLE}
      wide
      onRefresh={() => refresh(queryClient)}
      actions={<CalendarButton />}
      footer={
        !isOver && (
          <Button
            kind={showings.some(({ mayAnswer }) => mayAnswer) ? 'secondary' : 'primary'}
            label="Propose open house time"
            onPress={() => router.push(`/listings/${home.id}/propose`)}
          />
        )
      }
    >
      <YourAgents />
      {homes.length > 1 ? (
        <Choices
          label="Home"
          options={homes.map(({ id, address }) => [id, address] as const)}
          value={home.id}
          onChange={(listingId) => router.setParams({ listingId })}
        />
      ) : (
        <HomeHeading home={home} />
      )}
      <Panes>
        <Pane>
          {isOver ? (
            <Notice text={OFF_THE_MARKET.message} />
          ) : (
            <ComingEvents listingId={home.id} showings={showings} />
          )}
        </Pane>
        <Pane>
          <OwnProposals listingId={home.id} />
          {!isOver && (
            <Section title="Blocked times">
              <BlockedTimes key={home.id} listing={home} />
            </Section>
          )}
        </Pane>
      </Panes>
    </Screen>
  );
}

const NO_HOME = (
  <MessageScreen
    title={TITLE}
    icon={CalendarDays}
    headline="Link your home"
    hint="Enter the code from your agent to see your open houses and showings."
    action={<Button label="Enter invitation code" onPress={() => router.push('/seller-invite')} />}
  />
);

export function ScheduleScreen(): ReactElement {
  const { listingId } = useLocalSearchParams<{ listingId?: string }>();
  return (
    <LoadedScreen title={TITLE} wide query={useRead(listingsApi.mine, {}, { keepOffline: true })}>
      {({ items: homes }) => {
        const home =
          homes.find(({ id }) => id === listingId) ??
          homes.find(({ status }) => status === 'active') ??
          homes[0];
        return home ? <HomeSchedule home={home} homes={homes} /> : NO_HOME;
      }}
    </LoadedScreen>
  );
}
