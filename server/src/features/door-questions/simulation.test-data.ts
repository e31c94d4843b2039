import { isAskedAnonymously } from '@open-house/contract/door-questions/door-question';
import { doorQuestionsApi } from '@open-house/contract/door-questions/endpoints';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import { liveEvents, verifiedAgents, where } from '../../../test/simulation/facts';

export const commands = {
  ask({ rows, pick, as, newText }) {
    const questions = [[], ['Yes', 'No']].map((choices) => ({
      prompt: newText('Question'),
      choices,
      required: pick([true, false, false]),
    }));
    return as(pick(verifiedAgents(rows)))(doorQuestionsApi.save, { questions });
  },

  answerAtKiosk(town) {
    const { rows, pick, as, newId } = town;
    const { id: eventId, hostId } = pick(liveEvents(town));
    return as(hostId)(visitsApi.addGuest, {
      id: newId(),
      eventId,
      anonymous: pick([true, false]),
      guestName: 'Gus Guest',
      represented: false,
      kind: pick(['buyer', 'neighbor', 'agent', 'agent_with_clients']),
      doorAnswers: [{ questionId: pick(rows.doorQuestions).id, answer: 'Yes' }],
    });
  },
};

export const invariants = {
  'an anonymous visit answers only optional questions with fixed answers': ({ rows }) =>
    where(rows.visits, { anonymous: true })
      .flatMap(({ doorAnswers }) => doorAnswers)
      .filter(
        ({ question }) => !where(rows.doorQuestions, { prompt: question }).some(isAskedAnonymously),
      ),
};
