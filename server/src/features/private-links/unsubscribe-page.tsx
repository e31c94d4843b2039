// One-click unsubscribe, by RFC 8058.
import type { PageRoute } from '../../pages/define-pages';
import { Form } from '../../pages/form';
import { ShortPage } from '../../pages/short-page';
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
      <ShortPage title={`Stop ${what}?`}>
        <Form submitLabel="Unsubscribe" />
      </ShortPage>
    ),
    async submit(context) {
      await stop(context);
      return (
        <ShortPage title="You're unsubscribed">
          <p class="muted">You'll get no more {what}.</p>
        </ShortPage>
      );
    },
  });
  return { ...page, takesAnyPost: true };
}
