import type { DisclosureRecord } from '@open-house/contract/compliance/record';
import type { Context } from '../../services';
import type { ListingGrant } from '../listings/access';
import { reportViewerOf } from '../reports/access';
import { countAttendees } from '../visits/attendees';

/**
 * An agent who joined late must not learn an earlier visitor's code from what that visitor signed.
 * Every code is hidden from them, since hiding only some would say who had come before.
 */
export async function hideCodesFromLatecomer(
  context: Context & ListingGrant,
  records: DisclosureRecord[],
): Promise<DisclosureRecord[]> {
  const scope = { listingId: context.listing.id };
  const { onlyInTotals } = await countAttendees(context, scope, reportViewerOf(context));
  if (onlyInTotals === 0) return records;
  return records.map((record) =>
    record.kind === 'acknowledged' && record.happenedAt === null
      ? { ...record, person: 'An anonymous buyer' }
      : record,
  );
}
