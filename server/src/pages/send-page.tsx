import type { FastifyReply, FastifyRequest } from 'fastify';
import type { VNode } from 'preact';
import { renderToString } from 'preact-render-to-string';
import { toApiError } from '../http/errors';
import { LinkButton } from './parts';
import { ShortPage } from './short-page';

export function sendPage(response: FastifyReply, page: VNode): FastifyReply {
  return response
    .type('text/html; charset=utf-8')
    .headers({
      // Not `no-store`: Back must bring a filled form up again when the signal failed on sending.
      'cache-control': response.getHeader('cache-control') ?? 'private, no-cache',
      // Several pages have a secret in their address.
      'referrer-policy': 'no-referrer',
    })
    .send(`<!doctype html>${renderToString(page)}`);
}

export function sendErrorPage(
  error: unknown,
  request: FastifyRequest,
  response: FastifyReply,
): FastifyReply {
  const { status, message } = toApiError(error);
  if (status >= 500) request.log.error({ err: error }, 'page failed');
  const wasForm = request.method === 'POST';
  const title = wasForm ? "That wasn't saved" : "This page didn't open";
  return sendPage(
    response.status(status),
    <ShortPage title={title}>
      <p class="muted">{message}</p>
      {wasForm ? (
        <p>Use your browser's Back button to return to what you entered.</p>
      ) : (
        <LinkButton kind="secondary" href="/" label="Go to Open House" />
      )}
    </ShortPage>,
  );
}
