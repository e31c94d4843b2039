import { MEGABYTE } from '@open-house/contract/core/file-size';
import { OutboundError, type OutboundReply } from '../../outbound/send-request';
import { isAtFeed, refusalIn, sendPaced, sendToFeed } from './connection';
import type { FeedContext } from './resource';

const LIMITS = { deadlineMs: 20_000, maxReplyBytes: 20 * MEGABYTE };
const MOST_REDIRECTS = 3;
const MLS_GRID_HOST = /^https:\/\/[\w.-]+\.mlsgrid\.com\//;

function request({ feed, sendRequest }: FeedContext, url: string): Promise<OutboundReply> {
  const isOwn = isAtFeed(feed, url);
  // MLS Grid wants its token as the User-Agent. No other host may see it.
  const takesToken = feed.kind === 'mlsgrid' && (isOwn || MLS_GRID_HOST.test(url));
  const download = {
    url,
    headers: { 'user-agent': takesToken ? feed.token : 'OpenHouse' },
    ...LIMITS,
  };
  if (!isOwn && !takesToken) return sendRequest(download);
  return sendPaced(feed, isOwn ? sendToFeed : sendRequest, download);
}

/** A host that is down may be back any day. One that refuses is less likely to relent. */
export type Setback = 'down' | 'refused';

/** Each redirect is judged as the first address was. Rejects when the host asks for fewer requests. */
export async function downloadPhoto(
  context: FeedContext,
  url: string,
  redirects = 0,
): Promise<Buffer | 'unusable' | Setback> {
  try {
    const reply = await request(context, url);
    const {
      status,
      headers: { location },
    } = reply;
    if (status === 200) return reply.body;
    if (status === 429) throw refusalIn(reply, context.now);
    if (status >= 500) return 'down';
    if (status >= 400) return status === 404 || status === 410 ? 'unusable' : 'refused';
    if (!location || !URL.canParse(location, url) || redirects === MOST_REDIRECTS)
      return 'unusable';
    return await downloadPhoto(context, new URL(location, url).href, redirects + 1);
  } catch (error) {
    if (!(error instanceof OutboundError)) throw error;
    return error.code === 'not_public' || error.code === 'too_large' ? 'unusable' : 'down';
  }
}
