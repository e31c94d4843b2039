import { formatMoney } from '@open-house/contract/core/money';
import { formatSpan, formatTime } from '@open-house/contract/core/time';
import { dotted } from '@open-house/contract/core/words';
import { EVENT_STATUSES, EVENT_TYPES } from '@open-house/contract/events/event';
import type { EntryKind, HistoryEntry } from '@open-house/contract/history/history-entry';
import { WITHHELD_ADDRESS } from '@open-house/contract/listings/withheld';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Clock from 'lucide-react-native/icons/clock';
import DoorOpen from 'lucide-react-native/icons/door-open';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Heart from 'lucide-react-native/icons/heart';
import KeyRound from 'lucide-react-native/icons/key-round';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement, ReactNode } from 'react';
import { REACTION_ICONS } from '@/features/favorites/reaction-badge';
import { FeedbackSummary } from '@/features/feedback/feedback-summary';
import { HomeHeading } from '@/features/listings/home-heading';
import { RequestStatusBadge } from '@/features/showings/request-status-badge';
import { RequestTimes } from '@/features/showings/request-times';
import type { Route } from '@/shell/route';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { DayHeading, isSameDay } from '@/ui/day-heading';
import type { IconType } from '@/ui/icon';
import { IconLine } from '@/ui/icon-line';
import { Spread } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { TimelineStep } from '@/ui/timeline';

const DEEDS: Record<EntryKind, { verb: string; icon: IconType }> = {
  visit: { verb: 'visited', icon: DoorOpen },
  feedback: { verb: 'left feedback', icon: Star },
  rsvp: { verb: "RSVP'd", icon: CalendarCheck },
  cancelled_rsvp: { verb: "RSVP'd, then cancelled", icon: CalendarX },
  showing_request: { verb: 'requested a showing', icon: KeyRound },
  favorite: { verb: 'added a favorite', icon: Heart },
  like: { verb: 'liked a home', icon: REACTION_ICONS.like },
  dislike: { verb: 'disliked a home', icon: REACTION_ICONS.dislike },
  note: { verb: 'wrote a note', icon: NotebookPen },
};

function routeOf({ id, kind, event, listing }: HistoryEntry): Route {
  if (kind === 'showing_request') return `/showing-requests/${id}`;
  return kind === 'rsvp' && event ? `/events/${event.id}` : `/listings/${listing.id}`;
}

function Details({ event, feedback, showingRequest, listing }: HistoryEntry): ReactElement | null {
  if (feedback) return <FeedbackSummary feedback={feedback} />;
  if (showingRequest) return <RequestTimes {...showingRequest} showing={event} listing={listing} />;
  return event && <IconLine icon={Clock} color="text" text={formatSpan(event, listing.timeZone)} />;
}

function Outcome({ kind, event, showingRequest }: HistoryEntry): ReactElement | null {
  if (kind === 'rsvp' && event?.cancelledAt)
    return <Badge tone="warning" label={EVENT_STATUSES.cancelled} />;
  if (kind === 'visit' && event?.type === 'private') return <Badge label={EVENT_TYPES.private} />;
  return showingRequest && <RequestStatusBadge request={showingRequest} />;
}

function EntryCard({ entry }: { entry: HistoryEntry }): ReactElement {
  const { kind, listing, note, isHomeHidden } = entry;
  // Someone may visit a home before it is published, and its page would refuse them.
  const isPublished = listing.status !== 'draft';
  const opens = isHomeHidden ? kind === 'showing_request' : isPublished;
  return (
    <Card
      onPress={opens ? () => router.push(routeOf(entry)) : undefined}
      style={{ padding: space(3) }}
    >
      {isHomeHidden ? (
        <IconLine
          icon={EyeOff}
          text={`${listing.address === WITHHELD_ADDRESS ? 'This home' : listing.address} is no longer shown`}
        />
      ) : (
        <HomeHeading
          compact
          home={listing}
          detail={dotted(isPublished && formatMoney(listing.price), listing.city)}
        />
      )}
      <Details {...entry} />
      <Outcome {...entry} />
      {note && <Text>“{note}”</Text>}
    </Card>
  );
}

interface HistoryStepProps {
  entry: HistoryEntry;
  /** Where it stands in its list, which decides day headings and the rail. */
  place: { index: number; items: HistoryEntry[] };
  /** Who did it: "You", or a name. */
  subject: string;
  /** What the reader can do about it. */
  children?: ReactNode;
}

export function HistoryStep({
  entry,
  place: { index, items },
  subject,
  children,
}: HistoryStepProps): ReactElement {
  const { verb, icon } = DEEDS[entry.kind];
  const headline = `${subject} ${verb}${entry.visit?.anonymous ? ' anonymously' : ''}`;
  return (
    <>
      <DayHeading at={entry.at} previous={items[index - 1]?.at} />
      <TimelineStep icon={icon} isLast={!isSameDay(entry.at, items[index + 1]?.at)}>
        <Spread>
          <Text bold heading={3}>
            {headline}
          </Text>
          <Text size="caption" color="muted">
            {formatTime(entry.at)}
          </Text>
        </Spread>
        <EntryCard entry={entry} />
        {children}
      </TimelineStep>
    </>
  );
}
