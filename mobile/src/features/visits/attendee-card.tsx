import { formatMoment } from '@open-house/contract/core/time';
import { dotted } from '@open-house/contract/core/words';
import { LEFT_OUT_NOTE, type Attendee } from '@open-house/contract/visits/attendee';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement, ReactNode } from 'react';
import { useUser } from '@/api/session';
import { FeedbackSummary } from '@/features/feedback/feedback-summary';
import { VisitorComment } from '@/features/feedback/visitor-comment';
import { ThreadButton } from '@/features/messages/thread-button';
import { Card } from '@/ui/card';
import { IconLine } from '@/ui/icon-line';
import { Divider } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { ContactAgentButton } from './contact-agent-button';
import { VisitorSummary } from './visitor-summary';

interface AttendeeCardProps {
  attendee: Attendee;
  timeZone: string;
  /** An icon button, for what the viewer may do with this visit. */
  corner?: ReactNode;
  /** What the viewer should read straight after who they are. */
  highlights?: ReactNode;
  leadsWithComment?: boolean;
  mayAnnotate?: boolean;
  children?: ReactNode;
}

export function AttendeeCard({
  attendee,
  timeZone,
  corner,
  highlights,
  leadsWithComment,
  mayAnnotate,
  children,
}: AttendeeCardProps): ReactElement {
  const { label, guest, checkedInAt, arrivedAt, arrivedLate, feedback, buyerAgent } = attendee;
  const isAgent = useUser().role === 'agent';
  const comment = <VisitorComment attendee={attendee} mayAnnotate={mayAnnotate} />;
  return (
    <Card role="article" aria-label={label} style={{ flexGrow: 1 }}>
      {leadsWithComment && comment}
      <VisitorSummary
        visitor={attendee}
        trailing={corner}
        detail={dotted(formatMoment(checkedInAt, timeZone), guest && 'Guest')}
      />
      {highlights}
      {attendee.leftOut && <Notice tone="warning" icon={CircleMinus} text={LEFT_OUT_NOTE} />}
      {arrivedLate && (
        <IconLine
          icon={CloudOff}
          text={`Check-in arrived late, on ${formatMoment(arrivedAt, timeZone)}`}
        />
      )}
      {feedback && <Divider />}
      {feedback && <FeedbackSummary feedback={{ ...feedback, comment: null }} />}
      {!leadsWithComment && comment}
      {isAgent && buyerAgent && (
        <ContactAgentButton agent={buyerAgent} listingId={attendee.listingId} />
      )}
      {isAgent && !attendee.represented && (
        <ThreadButton label="Message" opening={{ with: 'visit', visitId: attendee.id }} />
      )}
      {children}
    </Card>
  );
}
