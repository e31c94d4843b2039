import { countOf } from '@open-house/contract/core/words';
import { reportsApi } from '@open-house/contract/reports/endpoints';
import { showingFeedbackApi } from '@open-house/contract/showing-feedback/endpoints';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import { router, useLocalSearchParams } from 'expo-router';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { useState, type ReactElement } from 'react';
import { usePagedRead, useRead } from '@/api/queries';
import { useUser } from '@/api/session';
import { AnsweredConcerns } from '@/features/concerns/answered-concerns';
import { HomeHeading } from '@/features/listings/home-heading';
import { FromShowingAgents } from '@/features/showing-feedback/from-showing-agents';
import { AttendeeCard } from '@/features/visits/attendee-card';
import { OnlyInTotals } from '@/features/visits/only-in-totals';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ListScreen } from '@/ui/list-screen';
import { contentWidth, LoadedScreen, Screen } from '@/ui/screen';
import { Segments } from '@/ui/segments';
import { Empty } from '@/ui/states';
import { AllFigures } from './all-figures';

export function ListingActivityScreen({ title }: { title: string }): ReactElement {
  const { listingId } = useLocalSearchParams<{ listingId: string }>();
  const [view, setView] = useState<'visitors' | 'concerns' | 'figures'>('visitors');
  const activity = useRead(reportsApi.activity, { listingId });
  const visitors = usePagedRead(visitsApi.visitors, { listingId, commentsFirst: true });
  const fromAgents = useRead(showingFeedbackApi.ofListing, { listingId }).data?.items;
  const onlyInTotals = visitors.data?.pages[0]?.onlyInTotals;
  const isAgent = useUser().role === 'agent';
  const footer = isAgent && (
    <Button
      label="Build a report"
      onPress={() => router.push(`/report-builder?listingId=${listingId}`)}
    />
  );

  return (
    <LoadedScreen title={title} wide query={activity}>
      {({ listing, summary }) => {
        const views = {
          visitors: countOf(summary.visits, 'visit'),
          concerns: 'Concerns',
          figures: 'Charts',
        };
        const header = (
          <>
            <HomeHeading home={listing} />
            <Segments label="Show" options={views} value={view} onChange={setView} />
          </>
        );
        return view !== 'visitors' ? (
          <Screen title={title} wide footer={footer} onRefresh={() => activity.refetch()}>
            {header}
            {view === 'figures' ? (
              <AllFigures summary={summary} timeZone={listing.timeZone} />
            ) : (
              <Card style={contentWidth()}>
                <AnsweredConcerns listing={listing} summary={summary} />
              </Card>
            )}
          </Screen>
        ) : (
          <ListScreen
            title={title}
            wide
            footer={footer}
            query={visitors}
            renderItem={(visitor) => (
              <AttendeeCard
                attendee={visitor}
                timeZone={listing.timeZone}
                leadsWithComment
                mayAnnotate={isAgent}
              />
            )}
            empty={
              <Empty
                icon={DoorOpen}
                title={onlyInTotals ? 'No visitors since you joined' : 'No visitors yet'}
                hint="They appear here the moment they sign in, with their feedback."
              />
            }
          >
            {header}
            <FromShowingAgents items={fromAgents} timeZone={listing.timeZone} />
            <OnlyInTotals count={onlyInTotals} />
          </ListScreen>
        );
      }}
    </LoadedScreen>
  );
}
