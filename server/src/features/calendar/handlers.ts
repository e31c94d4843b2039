import { calendarApi, type CalendarOwner } from '@open-house/contract/calendar/endpoints';
import { NOT_ALLOWED, refuse } from '@open-house/contract/core/errors';
import { dayOf } from '@open-house/contract/core/time';
import { consumerAgentOrAssistant, type SignedIn } from '../../access/roles';
import { on } from '../../domain-events';
import { defineFeature } from '../../http/feature';
import { runTask } from '../../tasks/run-task';
import { accountReclaimed } from '../accounts/domain-events';
import { listingPreparer } from '../listings/access';
import { EASTERN } from '../listings/time-zone';
import { findClashes } from './clashes';
import { eventEntries, requestEntries } from './event-entries';
import { calendarSubscriber, endAddresses, findAddress, replaceAddress } from './feed';
import { readCalendar } from './read-calendar';
import { feedWriting } from './tasks';

const WEEK_DAYS = 7;

function ownerOf({ caller, input }: SignedIn & { input: { whose?: CalendarOwner | null } }): {
  userId: string;
  teamId: string | null;
} {
  const teamId = input.whose === 'team' ? (caller.teamId ?? refuse(NOT_ALLOWED)) : null;
  return { userId: caller.id, teamId };
}

export const calendar = defineFeature(calendarApi, {
  access: { consumerAgentOrAssistant, listingPreparer, calendarSubscriber },
  handlers: {
    async entries(context) {
      const { now, caller, input } = context;
      const whose = { reader: caller, teamId: ownerOf(context).teamId };
      const from = input.from ?? dayOf(now, EASTERN);
      return { entries: await readCalendar(context, whose, from, input.days ?? WEEK_DAYS) };
    },

    clashes: async (context) => ({ clashes: await findClashes(context, context.input) }),

    address: async (context) => ({ url: await findAddress(context, ownerOf(context)) }),
    replaceAddress: async (context) => ({ url: await replaceAddress(context, ownerOf(context)) }),
    async endAddress(context) {
      await endAddresses(context, ownerOf(context));
      return { url: null };
    },

    feed(context) {
      context.response.header('cache-control', 'no-store');
      return runTask(context, feedWriting, { reader: context.reader, teamId: context.teamId });
    },
  },
  tasks: [feedWriting],
  subscriptions: [
    eventEntries,
    requestEntries,
    // Whoever had the account before may have kept the address.
    on(accountReclaimed, (context, { user }) => endAddresses(context, { userId: user.id })),
  ],
});
