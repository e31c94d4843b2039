import { formatDay } from '@open-house/contract/core/time';
import { dotted } from '@open-house/contract/core/words';
import { showingFeedbackApi } from '@open-house/contract/showing-feedback/endpoints';
import {
  FROM_SHOWING_AGENTS,
  type ShowingFeedback,
} from '@open-house/contract/showing-feedback/showing-feedback';
import type { ReactElement } from 'react';
import { useUser } from '@/api/session';
import { useWrite } from '@/api/writes';
import { AnnotatedComment } from '@/features/feedback/annotated-comment';
import { FeedbackSummary } from '@/features/feedback/feedback-summary';
import { ReportButton } from '@/features/moderation/report-button';
import { Card } from '@/ui/card';
import { FirstFew } from '@/ui/first-few';
import { PersonHeading } from '@/ui/person-heading';
import { Text } from '@/ui/text';

export function FromShowingAgents({
  items = [],
  timeZone,
}: {
  items?: ShowingFeedback[];
  timeZone: string;
}): ReactElement | null {
  const reportAbuse = useWrite(showingFeedbackApi.reportAbuse);
  const annotate = useWrite(showingFeedbackApi.annotate);
  const isAgent = useUser().role === 'agent';
  if (items.length === 0) return null;
  return (
    <Card>
      <Text bold>{FROM_SHOWING_AGENTS}</Text>
      <FirstFew items={items} count={2} noun="response">
        {({ id: showingFeedbackId, agent, createdAt, comment, commentNotes, ...ratings }) => (
          <>
            <PersonHeading
              name={agent.name}
              detail={dotted(agent.brokerage, formatDay(createdAt, timeZone))}
            />
            <FeedbackSummary feedback={ratings} />
            <AnnotatedComment
              key={showingFeedbackId}
              comment={comment}
              commentNotes={commentNotes}
              reportButton={
                <ReportButton
                  iconOnly
                  noun="comment"
                  send={(report) => reportAbuse({ ...report, showingFeedbackId })}
                />
              }
              mayAnnotate={isAgent}
              annotate={(annotation) => annotate({ ...annotation, showingFeedbackId })}
            />
          </>
        )}
      </FirstFew>
    </Card>
  );
}
