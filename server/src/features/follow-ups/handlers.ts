import { DELIVERY_KINDS } from '@open-house/contract/deliveries/endpoints';
import { followUpsApi } from '@open-house/contract/follow-ups/endpoints';
import { FOLLOW_UP_KINDS } from '@open-house/contract/follow-ups/follow-up';
import { verifiedAgent } from '../../access/roles';
import { on } from '../../domain-events';
import { defineFeature } from '../../http/feature';
import { definePages } from '../../pages/define-pages';
import { visitorFiled } from '../contacts/domain-events';
import { timelineSource } from '../contacts/timeline';
import { isAboutContact } from '../deliveries/queue';
import { unsubscribePage } from '../private-links/unsubscribe-page';
import { followUpSending, scheduleFollowUps } from './send-follow-up';
import { readTemplates, replyAddressOf, saveTemplate } from './templates';
import { UNSUBSCRIBE, unsubscribe } from './unsubscribe';

const sentEmails = timelineSource(async ({ db }, { contact, visits }) => {
  const sent = await db
    .selectFrom('deliveries')
    .select(['kind', 'at', 'visitId'])
    .where(isAboutContact(contact.id))
    .where('kind', 'in', FOLLOW_UP_KINDS)
    .where('state', '=', 'sent')
    .execute();
  return sent.map(({ kind, at, visitId }) => ({
    kind: 'email',
    at,
    title: `${DELIVERY_KINDS[kind]} sent`,
    lines: visits.filter(({ id }) => id === visitId).map(({ address }) => `About ${address}`),
    route: null,
  }));
});

export const followUps = defineFeature(followUpsApi, {
  access: { verifiedAgent },
  handlers: {
    templates: async (context) => ({
      templates: await readTemplates(context, context.caller.id),
      repliesGoTo: await replyAddressOf(context, context.caller.id),
    }),
    save: (context) => saveTemplate(context, context.caller.id, context.input),
  },
  jobs: [followUpSending],
  pages: definePages(
    unsubscribePage(UNSUBSCRIBE, {
      what: 'emails from this agent and their team',
      stop: (context) => unsubscribe(context, context.link.subjectId),
    }),
  ),
  subscriptions: [on(visitorFiled, scheduleFollowUps), sentEmails],
});
