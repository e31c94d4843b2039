import { describeAnswers } from '@open-house/contract/buyers/buyer-profile';
import { formatMoment, formatSpan } from '@open-house/contract/core/time';
import { dotted, valuesOf } from '@open-house/contract/core/words';
import { EVENT_TYPES } from '@open-house/contract/events/event';
import { describeCommentNotes } from '@open-house/contract/feedback/comment-notes';
import { PRICE_OPINIONS, type Opinions } from '@open-house/contract/feedback/feedback';
import {
  describeTags,
  HELD_BACK_TITLE,
  rankTags,
  TAG_LABELS,
} from '@open-house/contract/feedback/tags';
import {
  describeCounts,
  describeOpinion,
  describeOthers,
  describePreapproved,
  describePriceByReadiness,
  describeRatings,
  describeScores,
  describeTurnout,
  formatPercent,
  type Fact,
} from '@open-house/contract/reports/describe';
import type { ReportContent } from '@open-house/contract/reports/report';
import { FROM_SHOWING_AGENTS } from '@open-house/contract/showing-feedback/showing-feedback';
import { describeAgent, LEFT_OUT_NOTE, type Attendee } from '@open-house/contract/visits/attendee';
import type { VNode } from 'preact';

export const REPORT_STYLES = `
.facts{display:grid;grid-template-columns:repeat(3,1fr);gap:16px 8px;text-align:center}
`;

function Facts({ facts }: { facts: Fact[] }): VNode {
  return (
    <div class="facts">
      {facts.map(({ label, value, detail }) => (
        <div>
          <p class="title">{value}</p>
          <p class="small">{label}</p>
          {detail && <p class="caption muted">{detail}</p>}
        </div>
      ))}
    </div>
  );
}

export function Figures({ summary, listing }: ReportContent): VNode {
  const { priceSplit, attendance } = summary;
  const others = describeOthers(summary);
  const heldBack = rankTags(summary.tags).map(({ tag, count }) => ({
    label: TAG_LABELS[tag],
    value: String(count),
  }));
  return (
    <>
      <section class="card" aria-label="Figures">
        <Facts
          facts={[
            ...describeCounts(summary),
            ...describeRatings(summary),
            describePreapproved(summary),
          ]}
        />
        {others && <p class="small muted">{others}</p>}
      </section>
      {priceSplit && (
        <section class="card">
          <h2>Price opinion</h2>
          <Facts
            facts={valuesOf(PRICE_OPINIONS).map((opinion) => ({
              label: PRICE_OPINIONS[opinion],
              value: formatPercent(priceSplit[opinion]),
            }))}
          />
          {describePriceByReadiness(summary).map(({ sentence }) => (
            <p class="small muted">{sentence}.</p>
          ))}
        </section>
      )}
      {heldBack.length > 0 && (
        <section class="card">
          <h2>{HELD_BACK_TITLE}</h2>
          <Facts facts={heldBack} />
        </section>
      )}
      {attendance.length > 0 && (
        <section class="card">
          <h2>Attendance</h2>
          {attendance.map((event) => (
            <div>
              <b>{formatSpan(event, listing.timeZone)}</b>
              <p class="small muted">{dotted(EVENT_TYPES[event.type], describeTurnout(event))}</p>
            </div>
          ))}
        </section>
      )}
    </>
  );
}

function Opinion({ feedback }: { feedback: Opinions }): VNode {
  return (
    <>
      <div>
        <b class="small">{describeOpinion(feedback)}</b>
        <p class="small muted">{dotted(describeScores(feedback), describeTags(feedback.tags))}</p>
      </div>
      {feedback.comment && <p class="prose">“{feedback.comment}”</p>}
    </>
  );
}

export function FromShowingAgents({ showingFeedback }: ReportContent): VNode {
  return (
    <>
      {showingFeedback.length > 0 && <h2>{FROM_SHOWING_AGENTS}</h2>}
      {showingFeedback.map((feedback) => (
        <article class="card">
          <b>{dotted(feedback.agent.name, feedback.agent.brokerage)}</b>
          <Opinion feedback={feedback} />
        </article>
      ))}
    </>
  );
}

export function Visitor({ visitor, timeZone }: { visitor: Attendee; timeZone: string }): VNode {
  const { label, checkedInAt, profileSnapshot, feedback, leftOut } = visitor;
  const answers = describeAnswers(profileSnapshot).map(({ text }) => text);
  return (
    <article class="card">
      <div>
        <b>{label}</b>
        <p class="small muted">
          {dotted(formatMoment(checkedInAt, timeZone), leftOut && LEFT_OUT_NOTE)}
        </p>
        <p class="small muted">{dotted(describeAgent(visitor), ...answers)}</p>
      </div>
      {feedback && <Opinion feedback={feedback} />}
      {describeCommentNotes(visitor.commentNotes).map((note) => (
        <p class="prose small muted">{note}</p>
      ))}
    </article>
  );
}
