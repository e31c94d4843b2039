import { formatMoment } from '@open-house/contract/core/time';
import { announce, type Audience } from '../../live/announce';
import type { Context } from '../../services';
import { findBuyerProfile } from '../buyers/profiles';
import { notify } from '../notifications/notify';
import type { TourRow } from './tables';
import { readViewers } from './viewers';

/** It names no home and no person, so it stays fit to read whatever becomes of its reader. */
export async function tell(
  context: Context,
  { id, kind, buyerId, start, timeZone, cancelledAt }: TourRow,
  title: string,
  audience?: Audience,
): Promise<void> {
  const readers = audience ?? (await readViewers(context, id));
  // A buyer's agent can read the buyer's own plan, but is not coming.
  const onlooker =
    kind === 'open_houses' && buyerId ? await findBuyerProfile(context, buyerId) : null;
  await notify(
    context,
    readers.filter((userId) => ![context.caller?.id, onlooker?.agentId].includes(userId)),
    {
      type: 'tour_changed',
      title,
      body: `The tour of ${formatMoment(start, timeZone)}`,
      route: cancelledAt ? '/tours' : `/tours/${id}`,
      data: {},
    },
  );
}

export async function announceTour(
  context: Context,
  tourId: string,
  stopIds?: string[],
): Promise<void> {
  await announce(context, 'tours', await readViewers(context, tourId, stopIds));
}
