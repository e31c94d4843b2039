import { enqueueEach, type Job } from '../../jobs/job';
import type { Context } from '../../services';
import type { News } from '../closings/domain-events';
import { loadClosing } from '../closings/guarded-closing';
import { sendNews, type LinkNews } from '../private-links/send-news';
import { findParticipant, hasWorkingLink } from './access';
import { participantsOf } from './participants';
import type { ParticipantRow } from './tables';
import { seesStep } from './their-part';

// Only a link's hash is kept, so no later message can hold its address.
const FOOTER =
  'Your private link to this closing has the rest. To stop these, ask whoever sent it.';

export const tellParticipant: Job<LinkNews & { participantId: string }> = {
  name: 'tell-closing-participant',
  maxAttempts: 8,
  async run(context, { participantId, ...news }) {
    const participant = await findParticipant(context, participantId);
    if (!participant?.sendTo) return;
    const closing = await loadClosing(context, participant.closingId);
    if (!(await hasWorkingLink(context, { closing, participant }))) return;
    await sendNews(context, participant.sendTo, news, `\n${FOOTER}`);
  },
};

/** They hear when any step that they see moves, and are reminded only of their own. */
function concerns(
  participant: ParticipantRow,
  { closing, step, only, type, aboutUserId }: News,
): boolean {
  if (participant.closingId !== closing.id || only === 'keepers' || aboutUserId) return false;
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
