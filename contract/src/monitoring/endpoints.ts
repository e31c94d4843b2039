import { array, object, type InferType } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { choice, CHOOSE_ONE, REQUIRED, text } from '../core/fields';
import { pageInput, reply } from '../core/reply';
import { valuesOf } from '../core/words';
import { MAX_FRAMES, MAX_MESSAGE_LENGTH } from './scrub';

export const MAX_BATCH_ENTRIES = 50;
export const LOG_DAYS = 30;

export const PLATFORMS = { ios: 'iOS', android: 'Android', web: 'Web' };
export type AppPlatform = keyof typeof PLATFORMS;

const TOO_MANY = 'Send fewer at a time.';

/** `/listings/[listingId]/edit`. Ids, codes and tokens all have a digit or a capital, so none fits. */
const routePattern = text(120)
  .matches(/^\/$|^(\/([a-z+_-]+|\[[a-zA-Z]+\]))+$/, 'Send a route pattern, not an address.')
  .required(REQUIRED);

/** A screen view, or with `error` a fault on that screen. */
const logEntry = object({
  route: routePattern,
  error: object({
    message: text(MAX_MESSAGE_LENGTH).required(REQUIRED),
    frames: array(text(200).required(REQUIRED)).max(MAX_FRAMES, TOO_MANY).required(REQUIRED),
  })
    .default(undefined)
    .optional(),
});
export type LogEntry = InferType<typeof logEntry>;

const loggedError = object({
  id: reply.text,
  platform: reply.oneOf(valuesOf(PLATFORMS)),
  route: reply.text,
  message: reply.text,
  frames: reply.list(reply.text),
  count: reply.number,
  lastSeenAt: reply.text,
});
export type LoggedError = InferType<typeof loggedError>;

export const monitoringApi = defineEndpoints({
  record: {
    method: 'POST',
    path: '/app-logs',
    summary: 'Record a batch of screen views and errors. Nothing says whose they are.',
    access: 'anyone',
    isEssential: true,
    input: object({
      platform: choice(valuesOf(PLATFORMS)).required(CHOOSE_ONE),
      entries: array(logEntry).max(MAX_BATCH_ENTRIES, TOO_MANY).required(REQUIRED),
    }),
  },
  errors: {
    method: 'GET',
    path: '/admin/errors',
    summary: "The app's errors, each with its count, the latest first",
    access: 'admin',
    input: pageInput,
    output: reply.page(loggedError),
    topics: ['admin'],
  },
  screenViews: {
    method: 'GET',
    path: '/admin/screen-views',
    summary: `The hundred screens most viewed in the last ${LOG_DAYS} days`,
    access: 'admin',
    output: object({ screens: reply.list(object({ route: reply.text, views: reply.number })) }),
  },
});
