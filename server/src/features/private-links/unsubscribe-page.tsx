// One-click unsubscribe, by RFC 8058.
import type { PageRoute } from '../../pages/define-pages';
import { Form } from '../../pages/form';
import { Layout } from '../../pages/layout';
import { linkPage, type LinkPageContext } from './link-page';
import type { LinkPurpose } from './purpose';

export const unsubscribeHeaders = (url: string): Record<string, string> => ({
  'List-Unsubscribe': `<${url}>`,
  'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
});

interface Mailing {
  /** Such as "emails about this home". */
  what: string;
  stop: (context: LinkPageContext) => Promise<void>;
}

export function unsubscribePage(purpose: LinkPurpose, { what, stop }: Mailing): PageRoute {
  const page = linkPage(purpose, {
    show: () => (
      <Layout title="Unsubscribe">
        <h1 style="margin-top:48px">Stop {what}?</h1>
        <Form submitLabel="Unsubscribe" />
      </Layout>
    ),
    async submit(context) {
      await stop(context);
      return (
        <Layout title="Unsubscribed">
          <h1 style="margin-top:48px">You're unsubscribed</h1>
          <p class="muted">You'll get no more {what}.</p>
        </Layout>
      );
    },
  });
  return { ...page, takesAnyPost: true };
}
