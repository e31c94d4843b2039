// What of a closing a private link shows.
import { isSeenBy } from '@open-house/contract/closings/step';
import { sideOf, type Role, type Side } from '@open-house/contract/closings/roles';
import type { Context } from '../../services';
import { filesSeenBy } from '../closing-files/files';
import type { ClosingFileRow } from '../closing-files/tables';
import { stepsOf } from '../closings/step-rows';
import type { StepRow } from '../closings/tables';
import type { ParticipantGrant } from './access';
import type { ParticipantRow } from './tables';

/** Whoever sent the link can open it too. */
const readersOf = ({ role, invitedBy }: ParticipantRow): Side[] => [sideOf(role), invitedBy];

/** The contract's own dates, the deposits, and their side's steps. */
export function seesStep(participant: ParticipantRow, step: StepRow): boolean {
  const concernsThem =
    step.isInContract || step.kind === 'deposit' || sideOf(step.owner) === sideOf(participant.role);
  return concernsThem && readersOf(participant).every((side) => isSeenBy(side, step));
}

const CLIENTS: Partial<Record<Role, Role>> = { buyer_agent: 'buyer', agent: 'seller' };

/** An agent answers for their client's steps too, since the client may have no account. */
export const answersFor = ({ role }: ParticipantRow, { owner }: StepRow): boolean =>
  owner === role || owner === CLIENTS[role];

/** A deposit is held, and so confirmed, by the selling side. */
export function ticksStep(participant: ParticipantRow, step: StepRow): boolean {
  if (step.kind === 'deposit') return sideOf(participant.role) === 'selling';
  return step.kind === 'step' && answersFor(participant, step);
}

/** An inspection report in a lender's hands can sink the loan. */
export const seesFilesOn = ({ role }: ParticipantRow, step: StepRow | undefined): boolean =>
  role !== 'lender' || step?.owner === 'lender' || step?.kind === 'deposit';

export async function readTheirPart(
  context: Context & ParticipantGrant,
): Promise<{ steps: StepRow[]; files: ClosingFileRow[] }> {
  const { closing, participant } = context;
  const steps = (await stepsOf(context, closing)).filter((step) => seesStep(participant, step));
  const files = await filesSeenBy(context, closing.id, readersOf(participant));
  const stepOf = ({ milestoneId }: ClosingFileRow): StepRow | undefined =>
    steps.find(({ id }) => id === milestoneId);
  return { steps, files: files.filter((file) => seesFilesOn(participant, stepOf(file))) };
}
