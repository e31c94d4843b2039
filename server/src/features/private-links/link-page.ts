import type { VNode } from 'preact';
import type { PageContext, PageRoute } from '../../pages/define-pages';
import type { FormValues } from '../../pages/form';
import { linkHolder, type PrivateLink } from './open-link';
import type { LinkPurpose } from './purpose';

export interface LinkPageContext extends PageContext {
  link: PrivateLink;
}

interface LinkPage extends Pick<PageRoute, 'takesFile'> {
  /** For a further page under the link's address, such as `/reports/:reportId`. */
  subpath?: string;
  /** It must change nothing, since mail scanners open links. */
  show: (context: LinkPageContext) => ReturnType<PageRoute['show']>;
  submit?: (context: LinkPageContext, form: FormValues) => Promise<VNode | string>;
}

/** A route for `definePages` that only a working link of this purpose reaches. */
export function linkPage(
  purpose: LinkPurpose,
  { subpath = '', takesFile, show, submit }: LinkPage,
): PageRoute {
  async function admit(context: PageContext): Promise<LinkPageContext> {
    context.response.header('x-robots-tag', 'noindex, nofollow');
    // A form stays in its browser's history, so that Back brings up what a lost signal did not send.
    if (!submit) context.response.header('cache-control', 'no-store');
    // The link acts, and not whoever happens to be signed in on this browser.
    return { ...context, ...(await linkHolder(purpose)(context)), caller: null };
  }
  return {
    path: purpose.path(':linkToken') + subpath,
    takesFile,
    show: async (context) => show(await admit(context)),
    submit: submit && (async (context, form) => submit(await admit(context), form)),
  };
}
