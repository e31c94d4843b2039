import { enqueueEach, type Job } from '../../jobs/job';
import type { Context } from '../../services';
import type { News } from '../closings/domain-events';
import { loadClosing } from '../closings/guarded-closing';
import { sendNews, type LinkNews } from '../private-links/send-news';
import { findParticipant, hasWorkingLink } from './access';
import { latestAddress } from './link-address';
import { participantsOf } from './participants';
import type { ParticipantRow } from './tables';
import { seesStep } from './their-part';

const HOW_TO_STOP = 'To stop these, ask whoever sent you this link.';

export const tellParticipant: Job<LinkNews & { participantId: string }> = {
  name: 'tell-closing-participant',
  maxAttempts: 8,
  async run(context, { participantId, ...news }) {
    const participant = await findParticipant(context, participantId);
    if (!participant?.sendTo) return;
    const closing = await loadClosing(context, participant.closingId);
    if (!(await hasWorkingLink(context, { closing, participant }))) return;
    const url = await latestAddress(context, participantId);
    await sendNews(context, participant.sendTo, news, `${url}\n\n${HOW_TO_STOP}`);
  },
};

/** They hear when any step that they see moves, and are reminded only of their own. */
function concerns(
  participant: ParticipantRow,
  { closing, step, only, type, aboutUserId }: News,
): boolean {
  if (participant.closingId !== closing.id || (only && only !== 'owner') || aboutUserId)
    return false;
  if (!step) return true;
  const isForOwner = only === 'owner' || type === 'milestone_due' || type === 'milestone_overdue';
  return seesStep(participant, step) && (!isForOwner || step.owner === participant.role);
}

export async function tellParticipants(context: Context, news: News[]): Promise<void> {
  const participants = await participantsOf(context, ...news.map(({ closing }) => closing));
  const messages = participants.flatMap((participant) =>
    news
      .filter((item) => participant.sendTo && concerns(participant, item))
      .map(({ title, body }) => ({ participantId: participant.id, title, body })),
  );
  await enqueueEach(context, tellParticipant, messages);
}
