import type { FileContent } from '@open-house/contract/core/endpoint';
import { HOUR } from '@open-house/contract/core/time';
import { offerComparisonsApi } from '@open-house/contract/offer-comparisons/endpoints';
import { rateLimit, type RateLimit } from '../../access/rate-limit';
import type { StoredFile } from '../../files/store/stored-files';
import { defineFeature } from '../../http/feature';
import { definePages } from '../../pages/define-pages';
import type { Context } from '../../services';
import { runTask } from '../../tasks/run-task';
import type { ListingRow } from '../listings/tables';
import { offersAnswerer, offersReader } from '../offers/access';
import { shareLink } from '../private-links/issue-link';
import { COMPARISON_LINK, comparisonLinkHolder } from './access';
import { comparisonPage } from './comparison-page';
import { comparisonPdf } from './tasks';

const COMPARISONS_MADE: RateLimit = { name: 'offer-comparisons', tries: 100, per: HOUR };

async function print(
  context: Context & { listing: ListingRow },
): Promise<FileContent | StoredFile> {
  const { listing } = context;
  await rateLimit(context, COMPARISONS_MADE, listing.id);
  return runTask(context, comparisonPdf, { listing });
}

/** The offers side by side outside the app: on paper, and for a seller with no account. */
export const offerComparisons = defineFeature(offerComparisonsApi, {
  access: { offersReader, offersAnswerer, comparisonLinkHolder },
  handlers: {
    pdf: print,
    pdfByLink: print,

    share(context) {
      const { id, address } = context.listing;
      const introduction = `See every offer on ${address}, and what each would leave you:`;
      return shareLink(context, COMPARISON_LINK, { subjectId: id, listingId: id, introduction });
    },
  },
  tasks: [comparisonPdf],
  pages: definePages(comparisonPage),
});
