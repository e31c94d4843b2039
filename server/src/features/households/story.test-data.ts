import { householdsApi } from '@open-house/contract/households/endpoints';
import { moveIn } from './household.test-data';

/** The seller shops with the suspect, and must not learn that way who is looking at their own home. */
export async function setUp({ seller, suspect }) {
  await seller.call(householdsApi.leave);
  await moveIn(seller, suspect);
}
