import { doorQuestionsApi } from '@open-house/contract/door-questions/endpoints';

export async function scene({ agent }) {
  await agent.call(doorQuestionsApi.save, { questions: [{ prompt: 'What do you need most?' }] });
  return { inputs: { save: { namedFirst: true } } };
}
