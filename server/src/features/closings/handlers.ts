import { closingsApi } from '@open-house/contract/closings/endpoints';
import { disclosureDeadlines } from '@open-house/contract/closings/mortgage-clock';
import { anyone, consumer, consumerOrVerifiedAgent, verifiedAgent } from '../../access/roles';
import { calendarFile } from '../../calendar/calendar-file';
import { defineFeature } from '../../http/feature';
import { listingAgent, listingSide } from '../listings/access';
import { closingAgent, closingParty } from './access';
import { inviteBuyer, joinSale, removeBuyer } from './buyer-invites';
import { acceptOffer, fallThrough, finishSale, moveSale } from './lifecycle';
import { saveMortgage } from './mortgage';
import { findLatestClosing, pageOfClosings, pageOfDueSteps, readClosing } from './read-closings';
import { milestoneReminders } from './reminders';
import { changeSale } from './sale';
import { addStep, editStep, milestonesOf, removeStep, tickStep } from './steps';

export const closings = defineFeature(closingsApi, {
  access: {
    anyone,
    consumer,
    verifiedAgent,
    consumerOrVerifiedAgent,
    listingAgent,
    listingSide,
    closingAgent,
    closingParty,
  },
  handlers: {
    dates: ({ input }) => disclosureDeadlines(input.closing),
    ofListing: async (context) => ({
      listing: context.listing,
      closing: await findLatestClosing(context, context.listing.id),
    }),
    get: (context) => readClosing(context, context.sale.id),
    mine: (context) => pageOfClosings(context, context.input.cursor),
    dueSteps: (context) => pageOfDueSteps(context, context.input.cursor),

    async calendar(context) {
      const { sale, publicUrl } = context;
      const entries = (await milestonesOf(context, sale)).map(({ id, title, due }) => ({
        id,
        title: `${title}: ${sale.address}`,
        day: due,
        url: `${publicUrl}/closings/${sale.id}`,
      }));
      return calendarFile(context, `Closing on ${sale.address}`, entries);
    },

    acceptOffer,
    move: (request) => changeSale(request, moveSale),
    saveMortgage: (request) => changeSale(request, saveMortgage),
    finish: (request) => changeSale(request, finishSale),
    fallThrough: (request) => changeSale(request, fallThrough),

    addStep: (request) => changeSale(request, addStep),
    editStep: (request) => changeSale(request, editStep),
    tickStep: (request) => changeSale(request, tickStep),
    removeStep: (request) => changeSale(request, removeStep),

    inviteBuyer: (request) => changeSale(request, inviteBuyer),
    join: joinSale,
    removeBuyer: (request) => changeSale(request, removeBuyer),
  },
  jobs: [milestoneReminders],
});
