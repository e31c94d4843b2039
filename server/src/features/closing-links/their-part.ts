// What of a closing a private link shows.
import { isSeenBy } from '@open-house/contract/closings/milestone';
import { sideOf, type Side } from '@open-house/contract/closings/roles';
import type { Context } from '../../services';
import { filesSeenBy } from '../closing-files/files';
import type { ClosingFileRow } from '../closing-files/tables';
import { milestonesOf } from '../closings/milestones';
import type { MilestoneRow } from '../closings/tables';
import type { ParticipantGrant } from './access';
import type { ParticipantRow } from './tables';

/** Whoever sent the link can open it too. */
const readersOf = ({ role, invitedBy }: ParticipantRow): Side[] => [sideOf(role), invitedBy];

/** The contract's own dates, the deposits, and their side's steps. */
export function seesStep(participant: ParticipantRow, step: MilestoneRow): boolean {
  const concernsThem =
    step.isInContract || step.kind === 'deposit' || sideOf(step.owner) === sideOf(participant.role);
  return concernsThem && readersOf(participant).every((side) => isSeenBy(side, step));
}

/** A deposit is held, and so confirmed, by the selling side. */
export function ticksStep({ role }: ParticipantRow, { kind, owner }: MilestoneRow): boolean {
  return kind === 'deposit' ? sideOf(role) === 'selling' : kind === 'step' && owner === role;
}

export async function readTheirPart(
  context: Context & ParticipantGrant,
): Promise<{ steps: MilestoneRow[]; files: ClosingFileRow[] }> {
  const { closing, participant } = context;
  const steps = (await milestonesOf(context, closing)).filter((step) =>
    seesStep(participant, step),
  );
  const files = await filesSeenBy(context, closing.id, readersOf(participant));
  // An inspection report in a lender's hands can sink the loan.
  const isAboutTheLoan = ({ milestoneId }: ClosingFileRow): boolean =>
    steps.some(
      ({ id, kind, owner }) => id === milestoneId && (owner === 'lender' || kind === 'deposit'),
    );
  return { steps, files: participant.role === 'lender' ? files.filter(isAboutTheLoan) : files };
}
