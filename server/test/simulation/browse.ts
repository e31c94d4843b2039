import { ApiError } from '@open-house/contract/core/errors';
import { browserOf } from '../../src/features/door/browser.test-data';

/** Opens a page for someone with no account, whom a secret's `readers` can name by `holderId`. */
export async function browse(town, holderId, url) {
  function see({ submit, ...page }, request) {
    const { status, html } = page;
    town.lastRequest = request;
    town.replies.push({ userId: holderId, request, text: html });
    if (status >= 400) throw new ApiError({ status, code: `page ${status}`, message: request });
    return {
      ...page,
      async submit(fields) {
        const posting = `A link's holder: POST ${page.url} ${JSON.stringify(fields)}`;
        town.log.push(`    ${posting}`);
        town.step.callers.push(holderId);
        return see(await submit(fields), posting);
      },
    };
  }
  return see(await browserOf(town.server).open(url), `A link's holder: GET ${url}`);
}
