import { eventConsoleApi } from '@open-house/contract/event-console/endpoints';

export async function followUp({ agent, event: { id: eventId } }) {
  for (const { id: visitId } of (await agent.call(eventConsoleApi.people, { eventId })).items)
    await agent.call(eventConsoleApi.mark, { eventId, visitId, isStarred: true, note: 'Keen.' });
}
