import { array, object } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { choice, CHOOSE_ONE, day, REQUIRED, text, wholeNumber, yesNo } from '../core/fields';
import { reply } from '../core/reply';
import { valuesOf } from '../core/words';
import { linkRequest, newLink } from '../private-links/private-link';
import { DAYS_OFFERED, freeTimes } from './free-times';
import { hoursInput } from './hours';
import { APPROVALS, MAX_WEEKLY_BLOCKS, showingRules } from './rules';

const PICK_A_DAY = 'Pick at least one day.';

export const showingLength = wholeNumber(5, 480);

export const weeklyBlockInput = hoursInput.shape({
  weekdays: array(wholeNumber(0, 6).required(REQUIRED))
    .required(PICK_A_DAY)
    .min(1, PICK_A_DAY)
    .max(7, 'Pick each day once.'),
});

export const APPROVAL_LINK_PURPOSE = 'showing-approvals';

export const showingRulesApi = defineEndpoints({
  get: {
    method: 'GET',
    path: '/listings/:listingId/showing-rules',
    summary: "A home's rules for showings, without its entry code",
    access: 'listingCoordinator',
    output: showingRules,
    topics: ['requests'],
  },
  save: {
    method: 'PUT',
    path: '/listings/:listingId/showing-rules',
    summary: 'Change them. A rule left out stays, and null clears hours, instructions or the code.',
    access: 'listingPreparer',
    input: object({
      approval: choice(valuesOf(APPROVALS)).nonNullable(CHOOSE_ONE),
      noticeHours: wholeNumber(0, 168).nonNullable(REQUIRED),
      hours: hoursInput.nullable().optional().default(undefined),
      minutes: showingLength.nonNullable(REQUIRED),
      allowsOverlap: yesNo.nonNullable(REQUIRED),
      instructions: text(1000),
      entryCode: text(100),
    }),
    output: showingRules,
    topics: ['requests'],
  },
  saveWeeklyBlocks: {
    method: 'PUT',
    path: '/listings/:listingId/weekly-blocks',
    summary: 'Set the times that are blocked every week. Showings that are booked stay.',
    access: 'listingCoordinator',
    input: object({
      weeklyBlocks: array(weeklyBlockInput)
        .required(REQUIRED)
        .max(MAX_WEEKLY_BLOCKS, `A home can have ${MAX_WEEKLY_BLOCKS} weekly blocked times.`),
    }),
    output: object({ coversShowing: reply.flag }),
    topics: ['requests'],
  },
  freeTimes: {
    method: 'GET',
    path: '/listings/:listingId/free-times',
    summary: `When a home can be shown, on ${DAYS_OFFERED} days from today or from the day given`,
    access: 'signedInViewer',
    input: object({ from: day }),
    output: freeTimes,
    topics: ['requests', 'events'],
  },
  shareApprovalLink: {
    method: 'POST',
    path: '/listings/:listingId/approval-links',
    summary:
      'Issue the private link by which a seller with no account follows and approves showings',
    access: 'listingAgent',
    input: linkRequest,
    output: newLink,
    topics: ['private-links'],
  },
});
