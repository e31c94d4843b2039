import { dayOf, type Instant } from '@open-house/contract/core/time';
import { isOpen, type Event } from '@open-house/contract/events/event';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { refresh } from '@/api/query-cache';
import { useConnection, useUser } from '@/api/session';
import { isAgentOrAssistant, isOnlyAssistant, isVerified } from '@/features/agents/agent-status';
import { DueSteps } from '@/features/closings/due-steps';
import { NextSteps } from '@/features/contacts/next-steps';
import { PushPrompt } from '@/features/notifications/push-prompt';
import { SafetyPrompt } from '@/features/safety/safety-prompt';
import { WaitingForYou } from '@/features/showings/waiting-for-you';
import { useYourShowings, YourShowings } from '@/features/showings/your-showings';
import { TeamEvents } from '@/features/teamwork/team-events';
import { PlanningChips, YourTours } from '@/features/tours/your-tours';
import { Button } from '@/ui/button';
import { useFirstFew } from '@/ui/first-few';
import { Section } from '@/ui/layout';
import { ListRow, RowGroup } from '@/ui/list-row';
import { Pane, Panes, useHasTwoPanes } from '@/ui/panes';
import { Screen } from '@/ui/screen';
import { Empty, Loaded } from '@/ui/states';
import { useNow } from '@/ui/use-now';
import { GetStarted } from './get-started';
import { HostedEventCard } from './hosted-event-card';
import { useHostedEvents } from './use-hosted-events';
import { VerificationCard } from './verification-card';

/** Today's, with what is over last, and the rest of the week's. "Today" is the home's own. */
function byDay(events: Event[], now: Instant): { today: Event[]; later: Event[] } {
  const isToday = ({ status, start, listing: { timeZone } }: Event): boolean =>
    status === 'live' || dayOf(start, timeZone) === dayOf(now, timeZone);
  const today = events.filter(isToday);
  return {
    today: [...today.filter(isOpen), ...today.filter((event) => !isOpen(event))],
    later: events.filter((event) => isOpen(event) && !isToday(event)),
  };
}

function EventCards({ events }: { events: Event[] }): ReactElement {
  const [shown, showMore] = useFirstFew({ items: events, count: 4, noun: 'event' });
  return (
    <>
      {shown.map((event) => (
        <HostedEventCard key={event.id} event={event} />
      ))}
      {showMore}
    </>
  );
}

function NothingToday({ isRoomy }: { isRoomy: boolean }): ReactElement {
  const words = { icon: CalendarDays, title: 'No events today' };
  const hint = 'Choose New event to plan an open house, or to start one now.';
  return (
    <RowGroup>
      {isRoomy ? <Empty {...words} hint={hint} /> : <ListRow {...words} detail={hint} />}
    </RowGroup>
  );
}

export function TodayScreen(): ReactElement {
  const user = useUser();
  const mayHost = isVerified(user);
  const mayWork = isAgentOrAssistant(user);
  const { queryClient } = useConnection();
  const hosted = useHostedEvents();
  const now = useNow();
  const { today, later } = byDay(hosted.data ?? [], now);
  const isHosting = today.some(({ status }) => status === 'live');
  // The main action, unless the agent is at a door or still has to be verified.
  const isMain = mayWork && !isHosting;
  // Someone who is out with buyers needs no nudge to list a home or to host.
  const hasShowings = useYourShowings().length > 0;
  const needsNudge = mayHost && !hasShowings;
  const hasTwoPanes = useHasTwoPanes();
  const isPinned = isMain && !hasTwoPanes;
  const newEvent = (
    <Button
      kind={isMain ? 'primary' : 'quiet'}
      compact={!isPinned}
      icon={Plus}
      label="New event"
      onPress={() => router.push('/events/new')}
    />
  );
  const waiting = mayWork && <WaitingForYou showsEmpty={hasTwoPanes} />;
  const week = (
    <>
      {later.length > 0 && (
        <Section title="Next 7 days">
          <EventCards events={later} />
        </Section>
      )}
      {isOnlyAssistant(user) && user.team && <TeamEvents teamId={user.team.id} />}
    </>
  );

  return (
    <Screen
      title="Today"
      wide
      onRefresh={() => refresh(queryClient)}
      actions={!isPinned && newEvent}
      footer={isPinned && newEvent}
    >
      {!mayWork && <VerificationCard />}
      <Panes>
        <Pane share={5}>
          <Loaded query={hosted}>
            {() =>
              today.length > 0 ? (
                <EventCards events={today} />
              ) : (
                needsNudge && <NothingToday isRoomy={hasTwoPanes} />
              )
            }
          </Loaded>
          {mayHost && <PlanningChips />}
          {mayHost && <YourTours />}
          {!hasTwoPanes && waiting}
          <YourShowings />
          <SafetyPrompt />
          {hasTwoPanes && week}
        </Pane>
        <Pane share={4}>
          {hasTwoPanes && waiting}
          <DueSteps />
          {mayHost && <NextSteps />}
          {!hasTwoPanes && week}
          {needsNudge && <GetStarted />}
          <PushPrompt reason="Hear at once when a buyer asks for a showing." />
        </Pane>
      </Panes>
    </Screen>
  );
}
