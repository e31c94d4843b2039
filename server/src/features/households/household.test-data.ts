import { householdsApi } from '@open-house/contract/households/endpoints';

export async function moveIn(joiner, inviter, choices = {}) {
  const { code } = await inviter.call(householdsApi.invite);
  return joiner.call(householdsApi.join, { code, ...choices });
}
