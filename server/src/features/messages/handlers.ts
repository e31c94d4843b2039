import { refuse } from '@open-house/contract/core/errors';
import { messagesApi } from '@open-house/contract/messages/endpoints';
import { NO_AGENT_TO_ASK } from '@open-house/contract/messages/thread';
import { consumer, consumerOrVerifiedAgent } from '../../access/roles';
import { on } from '../../domain-events';
import { defineFeature } from '../../http/feature';
import { accountDeleted } from '../accounts/domain-events';
import { buyersAgent } from '../buyers/access';
import { findBuyerProfile } from '../buyers/profiles';
import { householdStarted } from '../households/domain-events';
import { listingSide } from '../listings/access';
import { visitRemoved, visitsUntied } from '../visits/domain-events';
import {
  agentOfEitherSide,
  attachmentReader,
  threadReader,
  threadVisitor,
  visitorOrHost,
} from './access';
import { postFile } from './attachments';
import { eraseAccountsMessages, eraseVisitorsName, eraseVisitsThread } from './erase';
import { countUnread, pageOfThreads, readThread } from './inbox';
import { pageOfMessages } from './log';
import { meetingsInThreads } from './meetings';
import { hideReportedMessage, reportMessage } from './moderation';
import {
  openAgentsThread,
  openHouseholdThread,
  openThread,
  openVisitThread,
  passThreadsToHousehold,
} from './open-thread';
import { postMessage } from './post-message';
import { findReader, markRead, setBlocked, setMuted } from './reader-choices';
import { previewName, shareName } from './share-name';
import { messagePhoto } from './tasks';
import { messagesInTimeline } from './timeline';

export const messages = defineFeature(messagesApi, {
  access: {
    consumer,
    consumerOrVerifiedAgent,
    buyersAgent,
    listingSide,
    agentOfEitherSide,
    visitorOrHost,
    threadReader,
    threadVisitor,
    photoReader: attachmentReader('photo'),
    pdfReader: attachmentReader('pdf'),
  },
  handlers: {
    inbox: (context) => pageOfThreads(context, context.caller.id, context.input.cursor),
    unread: (context) => countUnread(context, context.caller.id),

    async openWithAgent(context) {
      const buyerId = context.caller.id;
      const agentId = (await findBuyerProfile(context, buyerId))?.agentId;
      return openHouseholdThread(context, buyerId, agentId ?? refuse(NO_AGENT_TO_ASK));
    },
    openWithClient: (context) => openHouseholdThread(context, context.client.id, context.caller.id),
    openWithSellers: (context) =>
      openThread(context, { kind: 'sellers', listingId: context.listing.id }),
    openBetweenAgents: (context) => openAgentsThread(context, context.between, context.caller.id),
    openAboutVisit: (context) => openVisitThread(context, context.visit, context.personId),

    get: (context) => readThread(context, context.conversation),
    async list(context) {
      const { conversation, input } = context;
      // Read first, so that a page is never older than the revision that it claims.
      const revision = (await findReader(context, conversation))?.revision ?? 0;
      return { revision, ...(await pageOfMessages(context, conversation, input)) };
    },

    send: (context) => postMessage(context, context.conversation, context.input),
    async sendAboutVisit(context) {
      const { visit, personId, input } = context;
      return postMessage(context, await openVisitThread(context, visit, personId), input);
    },
    sendFile: (context) => postFile(context, context.input),
    photo: ({ attachment }) => attachment,
    pdf: ({ attachment }) => attachment,

    markRead: (context) => markRead(context, context.conversation, context.input.position),
    mute: (context) => setMuted(context, context.conversation, context.input.isMuted),
    block: (context) => setBlocked(context, context.conversation, context.input),
    reportAbuse: (context) =>
      reportMessage(context, context.conversation, context.params.messageId),

    previewName: (context) => previewName(context, context.conversation),
    shareName: (context) => shareName(context, context.conversation, context.input),
  },
  tasks: [messagePhoto],
  subscriptions: [
    on(householdStarted, passThreadsToHousehold),
    on(accountDeleted, (context, { user }) => eraseAccountsMessages(context, user.id)),
    on(visitsUntied, (context, { visitIds }) => eraseVisitorsName(context, visitIds)),
    on(visitRemoved, (context, { visitId }) => eraseVisitsThread(context, visitId)),
    hideReportedMessage,
    messagesInTimeline,
    ...meetingsInThreads,
  ],
});
