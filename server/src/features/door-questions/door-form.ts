import { USUAL_DOOR_FORM, type DoorForm } from '@open-house/contract/door-questions/door-question';
import { sql } from 'kysely';
import { lookUp } from '../../db/look-up';
import type { Context } from '../../services';
import type { GuardedEvent } from '../events/access';
import { whoMay } from '../parties/parties';

/** Whose questions and brand greet visitors: the one whose leads they are, so never an outside stand-in. */
export function doorAgentOf(event: GuardedEvent): string | null {
  return whoMay(event, 'host').find((id) => id === event.hostId) ?? event.agentId;
}

const findDoorForm = lookUp(
  (wanted) => sql<DoorForm & { id: string }>`
    select agent_id as id, named_first, to_json(array(
      select json_build_object('id', id, 'prompt', prompt, 'choices', choices, 'required', required)
      from door_questions where agent_id = door_settings.agent_id and position is not null
      order by position
    )) as questions
    from door_settings where agent_id = ${wanted}
  `,
);

export async function readDoorForm(context: Context, agentId: string | null): Promise<DoorForm> {
  return (agentId && (await findDoorForm(context, agentId))) || USUAL_DOOR_FORM;
}
