import { describeAnswers } from '@open-house/contract/buyers/buyer-profile';
import { formatPhone } from '@open-house/contract/core/phone';
import { formatMoment } from '@open-house/contract/core/time';
import { countOf } from '@open-house/contract/core/words';
import {
  describeCommentNotes,
  type CommentNotes,
} from '@open-house/contract/feedback/comment-notes';
import type { Opinions } from '@open-house/contract/feedback/feedback';
import { describeTags } from '@open-house/contract/feedback/tags';
import {
  describeClients,
  describeOpinion,
  describeResponses,
  describeScores,
  NO_DATA,
} from '@open-house/contract/reports/describe';
import { FROM_SHOWING_AGENTS } from '@open-house/contract/showing-feedback/showing-feedback';
import {
  describeAgent,
  explainOnlyInTotals,
  LEFT_OUT_NOTE,
  type Attendee,
} from '@open-house/contract/visits/attendee';
import type { Pdf } from '../../../pdf/pdf';
import { writeTable, type Paragraph } from '../../../pdf/table';
import type { WholeReport } from '../draft';
import { drawHeading } from './parts';

const strong = (text: string): Paragraph => ({ text, face: 'bold' });
const quiet = (text: string | null): Paragraph => ({ text: text ?? '', size: 8.5, color: 'muted' });

export function drawBuyersAgents(pdf: Pdf, { buyersAgents }: WholeReport): void {
  if (buyersAgents.length === 0) return;
  drawHeading(pdf, 'Buyers’ agents', countOf(buyersAgents.length, 'agent'), 100);
  writeTable(
    pdf,
    [
      { title: 'Agent', share: 1, cell: ({ name, brokerage }) => [strong(name), quiet(brokerage)] },
      {
        title: 'Contact',
        share: 1,
        cell: ({ phone, email }) => [{ text: phone ? formatPhone(phone) : NO_DATA }, quiet(email)],
      },
      { title: 'Their clients', share: 1.5, cell: describeClients },
    ],
    buyersAgents,
  );
}

function profileOf({ profileSnapshot }: Attendee): Paragraph[] {
  const answers = describeAnswers(profileSnapshot).map(({ text }) => ({ text, size: 8 }));
  return answers.length > 0 ? answers : [quiet('No answers')];
}

function feedbackOf({ feedback }: { feedback: Opinions | null }): Paragraph[] {
  if (!feedback) return [quiet('No feedback')];
  const { interest, comment } = feedback;
  return [
    {
      ...strong(describeOpinion(feedback)),
      color: interest === 'strong' ? 'action' : 'text',
    },
    quiet(describeScores(feedback)),
    quiet(describeTags(feedback.tags)),
    { text: comment ? `“${comment}”` : '' },
  ];
}

const withNotes = (said: {
  feedback: Opinions | null;
  commentNotes: CommentNotes;
}): Paragraph[] => [
  ...feedbackOf(said),
  ...describeCommentNotes(said.commentNotes).map((note) => quiet(note)),
];

export function drawShowingFeedback(pdf: Pdf, { showingFeedback }: WholeReport): void {
  if (showingFeedback.length === 0) return;
  drawHeading(pdf, FROM_SHOWING_AGENTS, countOf(showingFeedback.length, 'response'), 100);
  writeTable(
    pdf,
    [
      {
        title: 'Agent',
        share: 1,
        cell: ({ agent }) => [strong(agent.name), quiet(agent.brokerage)],
      },
      { title: 'Feedback', share: 2.2, cell: (feedback) => withNotes({ ...feedback, feedback }) },
    ],
    showingFeedback,
  );
}

export function drawVisitors(pdf: Pdf, report: WholeReport): void {
  const { visitors, listing, summary, onlyInTotals } = report;
  const whoAndWhen = (visitor: Attendee): Paragraph[] => [
    strong(visitor.label),
    quiet(formatMoment(visitor.checkedInAt, listing.timeZone)),
    quiet(describeAgent(visitor)),
    quiet(visitor.leftOut ? LEFT_OUT_NOTE : null),
  ];
  drawHeading(pdf, 'Visitors and feedback', describeResponses(summary), 120);
  if (onlyInTotals > 0) {
    pdf.write(explainOnlyInTotals(onlyInTotals, 'the agent behind this copy'), {
      size: 9,
      color: 'muted',
    });
    pdf.addSpace(8);
  }
  if (visitors.length === 0) return;
  writeTable(
    pdf,
    [
      { title: 'Visitor', share: 1, cell: whoAndWhen },
      { title: 'Profile', share: 0.7, cell: profileOf },
      { title: 'Feedback', share: 1.5, cell: withNotes },
    ],
    visitors,
  );
}
