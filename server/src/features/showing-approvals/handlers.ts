import { NOT_ALLOWED, refuse } from '@open-house/contract/core/errors';
import { onePage } from '@open-house/contract/core/reply';
import { showingApprovalsApi } from '@open-house/contract/showing-approvals/endpoints';
import type { SellersShowing } from '@open-house/contract/showing-approvals/sellers-showing';
import { signedIn } from '../../access/roles';
import { param, type AccessRequest } from '../../access/rule';
import { on } from '../../domain-events';
import { defineFeature } from '../../http/feature';
import { definePages } from '../../pages/define-pages';
import type { Context } from '../../services';
import { listingCoordinator } from '../listings/access';
import { partOf } from '../parties/parties';
import type { RequestGrant } from '../showings/access';
import { confirm, decline, suggest } from '../showings/answers';
import type { Step } from '../showings/change-request';
import { showingsChanged } from '../showings/domain-events';
import { loadRequest } from '../showings/read-requests';
import { approvalsPage, suggestionPage } from './approval-pages';
import { readSellersShowings, shownToSellers } from './sellers-view';
import { sellerMessage, tellSellers } from './tell-sellers';

async function approvingSeller(request: AccessRequest): Promise<RequestGrant> {
  const { caller } = signedIn(request);
  const showingRequest = await loadRequest(request, param(request, 'requestId'));
  const isAllowed = showingRequest.approval === 'sellers' && partOf(showingRequest, caller, 'sell');
  return isAllowed ? { caller, showingRequest } : refuse(NOT_ALLOWED);
}

function answer<Given>(
  step: Step<Given>,
): (context: Context & RequestGrant & { input: Given }) => Promise<SellersShowing> {
  return async (context) =>
    shownToSellers(await step(context, context.showingRequest, context.input));
}

export const showingApprovals = defineFeature(showingApprovalsApi, {
  access: { listingCoordinator, approvingSeller },
  handlers: {
    list: async (context) => onePage(await readSellersShowings(context, context.listing.id)),
    approve: answer(confirm),
    suggest: answer(suggest),
    decline: answer(decline),
  },
  jobs: [sellerMessage],
  subscriptions: [on(showingsChanged, tellSellers)],
  pages: definePages(approvalsPage, suggestionPage),
});
