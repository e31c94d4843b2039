import { sql } from 'kysely';
import { calendarSource } from '../calendar/sources';
import { covers, findAgreements } from './read-agreements';

export const agreementEntries = calendarSource(async (context, { reader, teamId, span }) => {
  if (teamId) return [];
  const isAgent = reader.role === 'agent';
  const ending = await findAgreements(
    context,
    sql`${isAgent ? sql`agreement.agent_id = ${reader.id}` : covers(reader.id)}
      and ends_on between ${span.start}::date and ${span.end}::date`,
  );
  return ending
    .filter(({ isLinked }) => isLinked)
    .map(({ id, endsOn, buyerId, buyerName, agentName }) => ({
      id,
      kind: 'deadline',
      title: 'Buyer agreement ends',
      detail: `With ${isAgent ? buyerName : agentName}`,
      when: endsOn,
      home: null,
      route: isAgent ? `/agreements?buyerId=${buyerId}` : '/agreements',
    }));
});
