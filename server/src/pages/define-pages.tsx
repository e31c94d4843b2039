import compress from '@fastify/compress';
import formbody from '@fastify/formbody';
import { ApiError, NOT_ALLOWED, refuse } from '@open-house/contract/core/errors';
import type { FastifyInstance, FastifyReply, FastifyRequest, onRequestHookHandler } from 'fastify';
import type { VNode } from 'preact';
import type { AccessRequest } from '../access/rule';
import { readAccessRequest } from '../http/read-request';
import type { Services } from '../services';
import { FormContext, type FormValues } from './form';
import { sendErrorPage, sendPage } from './send-page';

const MAX_FORM_BYTES = 100_000;
const SENT_WHOLE_BYTES = 32_768;

export interface PageContext extends AccessRequest {
  query: Readonly<Record<string, unknown>>;
  /** What the page's form sent. Absent when the page was only opened. */
  form?: FormValues;
  /** For headers and cookies only. */
  response: FastifyReply;
}

export interface PageRoute {
  /** Such as `links.ecard(':agentCode')`. */
  path: string;
  /** Gives the document, or an address to go to in its place. A refusal becomes an error page. */
  show: (context: PageContext) => VNode | Promise<VNode | string>;
  /**
   * Takes the page's form, and gives the address to go on to. On a refusal the page is shown again,
   * with what was typed and each error by its field.
   */
  submit?: (context: PageContext, form: FormValues) => Promise<VNode | string>;
  /** A mail provider posts to it, from any site and in any encoding. Its fields mean nothing. */
  takesAnyPost?: boolean;
  /** A multipart post reaches `submit` with no fields, and it streams the file with `withUpload`. */
  takesFile?: boolean;
}

/** A blank field counts as left out. */
function parseForm(body: string): FormValues {
  // A browser sends each new line as two characters, which would count double against a limit.
  const fields = new URLSearchParams(body.replaceAll('%0D%0A', '%0A'));
  return Object.fromEntries([...fields].filter(([, value]) => value !== ''));
}

const readAsForm: onRequestHookHandler = (request, _, done) => {
  request.headers['content-type'] = 'application/x-www-form-urlencoded';
  done();
};

async function answer(
  { show, submit, takesAnyPost }: PageRoute,
  context: PageContext,
): Promise<VNode | string> {
  const { form, response } = context;
  if (!submit || !form) return show(context);
  if (!takesAnyPost && response.request.headers['sec-fetch-site'] === 'cross-site')
    refuse(NOT_ALLOWED);
  try {
    return await submit(context, form);
  } catch (refusal) {
    if (!(refusal instanceof ApiError)) throw refusal;
    const page = await show(context);
    if (typeof page === 'string') return page;
    response.status(refusal.status);
    return <FormContext.Provider value={{ values: form, refusal }}>{page}</FormContext.Provider>;
  }
}

/** Gives a feature's `pages`. Form posts and HTML errors stay inside it, away from the API. */
export function definePages(
  ...routes: PageRoute[]
): (app: FastifyInstance, services: Services) => void {
  return (app, services) =>
    void app.register(async (pages) => {
      pages
        .setErrorHandler(sendErrorPage)
        .removeContentTypeParser(['application/json', 'text/plain']);
      await pages.register(formbody, { parser: parseForm, bodyLimit: MAX_FORM_BYTES });
      await pages.register(compress, {
        globalDecompression: false,
        syncThreshold: SENT_WHOLE_BYTES,
      });
      for (const route of routes) {
        pages.route({
          method: route.submit ? ['GET', 'POST'] : 'GET',
          url: route.path,
          schema: { hide: true },
          onRequest: route.takesAnyPost ? [readAsForm] : [],
          async handler(request: FastifyRequest, response) {
            const page = await answer(route, {
              query: request.query as PageContext['query'],
              form:
                route.takesFile && request.isMultipart()
                  ? {}
                  : (request.body as FormValues | undefined),
              response,
              ...(await readAccessRequest(services, request)),
            });
            return typeof page === 'string'
              ? response.redirect(page, 303)
              : sendPage(response, page);
          },
        });
      }
    });
}
