import { refuse } from '@open-house/contract/core/errors';
import { links } from '@open-house/contract/core/links';
import {
  NOT_YOUR_OPEN_HOUSE,
  standingCodesApi,
} from '@open-house/contract/standing-codes/endpoints';
import { randomToken } from '../../access/codes';
import { verifiedAgent, type SignedIn } from '../../access/roles';
import { idsOf } from '../../db/any-of';
import { defineFeature } from '../../http/feature';
import { announce } from '../../live/announce';
import { definePages } from '../../pages/define-pages';
import type { Context } from '../../services';
import { runTask } from '../../tasks/run-task';
import { eventHost } from '../events/access';
import { isComing } from '../events/read-events';
import { standingPage } from './standing-page';
import { standingSign } from './tasks';

/** An agent's code is drawn when they first ask for it. */
async function readOwnCode(
  { db, now, publicUrl, caller: { id: agentId } }: Context & SignedIn,
  { replace = false } = {},
): Promise<{ url: string; eventIds: string[] }> {
  const drawn = { agentId, token: randomToken() };
  const { token } = await db
    .insertInto('standingCodes')
    .values(drawn)
    .onConflict((conflict) => conflict.column('agentId').doUpdateSet(replace ? drawn : { agentId }))
    .returning('token')
    .executeTakeFirstOrThrow();
  const events = await db
    .selectFrom('standingDoors')
    .innerJoin('events', 'events.id', 'standingDoors.eventId')
    .select('id')
    .where('agentId', '=', agentId)
    .where(isComing(now))
    .execute();
  return { url: publicUrl + links.standingCode(token), eventIds: idsOf(events) };
}

export const standingCodes = defineFeature(standingCodesApi, {
  access: { verifiedAgent, eventHost },
  handlers: {
    mine: (context) => readOwnCode(context),

    async replace(context) {
      const code = await readOwnCode(context, { replace: true });
      await announce(context, 'events', [context.caller.id]);
      return code;
    },

    async sign(context) {
      const { url } = await readOwnCode(context);
      return runTask(context, standingSign, { agentId: context.caller.id, url });
    },

    async switchFor(context) {
      const { db, event, caller, input } = context;
      if (event.type !== 'open_house' || event.hostId !== caller.id) refuse(NOT_YOUR_OPEN_HOUSE);
      const door = { agentId: caller.id, eventId: event.id };
      const change = input.isOn
        ? db
            .insertInto('standingDoors')
            .values(door)
            .onConflict((conflict) => conflict.doNothing())
        : db.deleteFrom('standingDoors').where((eb) => eb.and(door));
      await change.execute();
      await announce(context, 'events', [caller.id]);
    },
  },
  tasks: [standingSign],
  pages: definePages(standingPage),
});
