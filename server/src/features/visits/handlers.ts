import { visitsApi } from '@open-house/contract/visits/endpoints';
import { consumer } from '../../access/roles';
import { on } from '../../domain-events';
import { defineFeature } from '../../http/feature';
import { accountDeleted } from '../accounts/domain-events';
import { eventHost, eventSide } from '../events/access';
import { listingSide, shopper } from '../listings/access';
import { readMeetings } from '../parties/meetings';
import { presentOrFormerHost, visitor, visitorWithCode } from './access';
import { addGuest } from './add-guest';
import { pageOfAttendees, viewerOf } from './attendees';
import { checkInBuyer } from './check-in';
import { COMMENTS_FIRST } from './comments';
import { readDoorstep } from './doorstep';
import { forgetVisitor } from './forget-visitor';
import { setLeftOut } from './leave-out';
import { findNearestDoor } from './nearest-door';
import { meetingsAtVisits } from './owners';

export const visits = defineFeature(visitsApi, {
  access: {
    consumer,
    shopper,
    visitor,
    visitorWithCode,
    presentOrFormerHost,
    eventHost,
    eventSide,
    listingSide,
  },
  handlers: {
    doorstep: (context) => readDoorstep(context, context.input.qrToken),
    doorstepByCode: (context) => readDoorstep(context, context.event.qrToken),
    meetings: (context) => readMeetings(context, context.caller.id, context.listing.id),
    nearestDoor: (context) => findNearestDoor(context, context.caller.id, context.input),

    checkIn: (context) => checkInBuyer(context, context.input, context.input),
    checkInByCode: (context) =>
      checkInBuyer(context, context.input, { qrToken: context.event.qrToken }),

    addGuest: (context) => addGuest(context, context.input),
    leaveOut: (context) => setLeftOut(context, context.params.visitId, context.input.leftOut),

    attendees: (context) =>
      pageOfAttendees(
        context,
        { eventId: context.event.id },
        viewerOf(context),
        context.input.cursor,
      ),
    visitors: (context) =>
      pageOfAttendees(
        context,
        { listingId: context.listing.id },
        viewerOf(context),
        context.input.cursor,
        { rank: context.input.commentsFirst ? COMMENTS_FIRST : undefined },
      ),
  },
  subscriptions: [
    ...meetingsAtVisits,
    on(accountDeleted, (context, { user }) => forgetVisitor(context, user.id)),
  ],
});
