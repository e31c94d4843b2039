import { doorApi } from '@open-house/contract/door/endpoints';

export async function evening({ facts, lookalike, guestPage }) {
  if (facts.claimsVisit) await lookalike.call(doorApi.claim, { guestToken: guestPage.guestToken });
}
