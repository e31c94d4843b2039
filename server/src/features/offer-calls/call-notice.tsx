import { describeCall } from '@open-house/contract/offer-calls/endpoints';
import type { VNode } from 'preact';
import { Notice } from '../../pages/parts';
import type { Context } from '../../services';
import type { ListingRow } from '../listings/tables';
import { findOpenCall } from './calls';

/** A home's deadline and instructions, for any page about it. */
export async function callNotice(
  context: Context & { listing: ListingRow },
): Promise<VNode | null> {
  const { id, timeZone } = context.listing;
  const call = await findOpenCall(context, id);
  return call ? (
    <Notice tone="warning" title={describeCall(call, timeZone)}>
      {call.instructions}
    </Notice>
  ) : null;
}
