import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { WRONG_CODE } from '@open-house/contract/visits/check-in-rules';
import type { Doorstep } from '@open-house/contract/visits/visit';
import { isSameToken } from '../../access/codes';
import type { Context } from '../../services';
import { doorAgentOf, readDoorForm } from '../door-questions/door-form';
import { maySeeEvent, type EventGrant } from '../events/access';
import { readEvent } from '../events/read-events';
import { readMeetings } from '../parties/meetings';
import { findOwnVisit } from './owners';

export async function readDoorstep(
  context: Context & EventGrant,
  qrToken?: string | null,
): Promise<Doorstep> {
  const { db, event, caller } = context;
  if (qrToken && !isSameToken(qrToken, event.qrToken)) refuse(WRONG_CODE);
  const visit = await findOwnVisit(context, event.id, caller.id);
  if (!qrToken && !visit && !(await maySeeEvent(context, event, caller))) refuse(NOT_FOUND);

  const [shown, meetings, form, feedback] = await Promise.all([
    readEvent(context, event.id, caller),
    readMeetings(context, caller.id, event.listingId),
    readDoorForm(context, doorAgentOf(event)),
    visit &&
      db.selectFrom('feedback').selectAll().where('visitId', '=', visit.id).executeTakeFirst(),
  ]);
  return {
    event: shown,
    form,
    visit: visit ?? null,
    feedback: feedback ?? null,
    ...meetings,
  };
}
