import { describeAnswers } from '@open-house/contract/buyers/buyer-profile';
import { formatMoment, formatSpan } from '@open-house/contract/core/time';
import { dotted } from '@open-house/contract/core/words';
import { EVENT_TYPES } from '@open-house/contract/events/event';
import {
  describeCommentNotes,
  type CommentNotes,
} from '@open-house/contract/feedback/comment-notes';
import type { Opinions } from '@open-house/contract/feedback/feedback';
import {
  describeTags,
  HELD_BACK_TITLE,
  rankTags,
  TAG_LABELS,
} from '@open-house/contract/feedback/tags';
import { priceLegend, priceSegments } from '@open-house/contract/reports/charts';
import {
  describeCounts,
  describeOpinion,
  describeOthers,
  describePreapproved,
  describePriceByReadiness,
  describeRatings,
  describeTurnout,
  type Fact,
} from '@open-house/contract/reports/describe';
import type { ByPriceOpinion } from '@open-house/contract/reports/figures';
import type { ReportContent } from '@open-house/contract/reports/report';
import { FROM_SHOWING_AGENTS } from '@open-house/contract/showing-feedback/showing-feedback';
import { describeAgent, LEFT_OUT_NOTE, type Attendee } from '@open-house/contract/visits/attendee';
import type { VNode } from 'preact';
import { WholeTimes } from '../../pages/whole-times';

export const REPORT_STYLES = `
.facts{display:grid;grid-template-columns:repeat(3,1fr);gap:16px 8px;text-align:center}
@media (max-width:22.4em){.facts{grid-template-columns:1fr 1fr}}
.bar{display:flex;gap:2px;height:12px;border-radius:6px;overflow:hidden;background:var(--sunken)}
.dot{display:inline-block;width:10px;height:10px;margin-right:6px;border-radius:50%}
.apart{justify-content:space-between}
.stars{color:var(--gold);letter-spacing:1px}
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

function PriceSplit({ split }: { split: ByPriceOpinion }): VNode {
  return (
    <>
      <div class="bar">
        {priceSegments(split).map(
          ({ size, color }) =>
            size > 0 && <span style={`flex:${size};background:var(--${color})`} />,
        )}
      </div>
      <p class="wrap small" style="gap:4px 16px">
        {priceLegend(split).map(({ label, fill }) => (
          <span>
            <span class="dot" style={`background:var(--${fill})`} />
            {label}
          </span>
        ))}
      </p>
    </>
  );
}

function Bar({ share }: { share: number }): VNode {
  return (
    <div class="bar">
      <span style={`flex:${share};background:var(--action)`} />
    </div>
  );
}

function Tally({ label, count, of }: { label: string; count: number; of: number }): VNode {
  return (
    <div class="tight">
      <p class="row apart small">
        {label} <b>{count}</b>
      </p>
      <Bar share={count / of} />
    </div>
  );
}

export function Figures({ summary, listing }: ReportContent): VNode {
  const { priceSplit, attendance } = summary;
  const others = describeOthers(summary);
  const mostVisits = Math.max(1, ...attendance.map(({ visits }) => visits ?? 0));
  const heldBack = rankTags(summary.tags);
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
          <PriceSplit split={priceSplit} />
          {describePriceByReadiness(summary).map(({ sentence }) => (
            <p class="small muted">{sentence}.</p>
          ))}
        </section>
      )}
      {heldBack.length > 0 && (
        <section class="card">
          <h2>{HELD_BACK_TITLE}</h2>
          {heldBack.map(({ tag, count }) => (
            <Tally label={TAG_LABELS[tag]} count={count} of={summary.feedbackCount} />
          ))}
        </section>
      )}
      {attendance.length > 0 && (
        <section class="card">
          <h2>Attendance</h2>
          {attendance.map((event) => (
            <div class="tight">
              <b class="small">
                <WholeTimes>{formatSpan(event, listing.timeZone)}</WholeTimes>
              </b>
              {event.visits !== null && <Bar share={event.visits / mostVisits} />}
              <p class="small muted">{dotted(EVENT_TYPES[event.type], describeTurnout(event))}</p>
            </div>
          ))}
        </section>
      )}
    </>
  );
}

function Rating({ label, stars }: { label: string; stars: number }): VNode {
  return (
    <span role="img" aria-label={`${label} ${stars} of 5`}>
      {label} <span class="stars">{'★'.repeat(stars).padEnd(5, '☆')}</span>
    </span>
  );
}

function Opinion({ feedback }: { feedback: Opinions }): VNode {
  return (
    <>
      <div>
        <p class="label">{describeOpinion(feedback)}</p>
        <p class="wrap small muted" style="gap:0 16px">
          <Rating label="Overall" stars={feedback.overall} />
          <Rating label="Condition" stars={feedback.condition} />
        </p>
        <p class="small muted">{describeTags(feedback.tags)}</p>
      </div>
      {feedback.comment && <p class="prose">“{feedback.comment}”</p>}
    </>
  );
}

function Notes({ notes }: { notes: CommentNotes }): VNode {
  return (
    <>
      {describeCommentNotes(notes).map((note) => (
        <p class="prose small muted">{note}</p>
      ))}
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
          <Notes notes={feedback.commentNotes} />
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
      <Notes notes={visitor.commentNotes} />
    </article>
  );
}
