import { describeStep, isOverdue, nameOf } from '@open-house/contract/closings/step';
import { ROLES } from '@open-house/contract/closings/roles';
import type { Day } from '@open-house/contract/core/days';
import { dotted } from '@open-house/contract/core/words';
import type { ComponentChildren, VNode } from 'preact';
import { Badge, Section } from '../../pages/parts';
import type { StepRow } from '../closings/tables';
import type { ParticipantRow } from './tables';
import { ticksStep } from './their-part';

export const STEP_STYLES = `
.steps{gap:0;padding:0 16px;list-style:none}
.steps li{justify-content:space-between;padding:12px 0}
.steps li+li{border-top:1px solid var(--line)}
.steps form{flex:none}
.steps .button{min-height:44px}
`;

interface StepListProps {
  title: string;
  steps: StepRow[];
  participant: ParticipantRow;
  /** Null while the closing is on hold or has ended. */
  today: Day | null;
  children?: ComponentChildren;
}

function TickForm({ step: { id, kind, title, done } }: { step: StepRow }): VNode {
  const label = done ? 'Undo' : `Mark ${kind === 'deposit' ? 'received' : 'done'}`;
  return (
    <form method="post">
      <input type="hidden" name="milestoneId" value={id} />
      <button
        name="done"
        value={String(!done)}
        class="button secondary small"
        aria-label={`${label}: ${title}`}
      >
        {label}
      </button>
    </form>
  );
}

export function StepList({
  title,
  steps,
  participant,
  today,
  children,
}: StepListProps): VNode | null {
  if (steps.length === 0) return null;
  return (
    <Section title={title}>
      <ul class="card steps">
        {steps.map((step) => (
          <li class="row">
            <div>
              <b>{nameOf(step)}</b>
              <p class="small muted">
                {dotted(describeStep(step), step.owner !== participant.role && ROLES[step.owner])}
              </p>
              {today && isOverdue(step, today) && <Badge tone="danger" label="Overdue" />}
            </div>
            {today && ticksStep(participant, step) && <TickForm step={step} />}
          </li>
        ))}
      </ul>
      {children}
    </Section>
  );
}
