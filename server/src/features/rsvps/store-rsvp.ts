import type { Context } from '../../services';

interface Rsvp {
  eventId: string;
  buyerId: string;
  cancelled: boolean;
}

/** A buyer has one RSVP to an event, however often they change their mind. */
export async function storeRsvp({ db, now }: Context, rsvp: Rsvp): Promise<void> {
  await db
    .insertInto('rsvps')
    .values({ ...rsvp, createdAt: now })
    .onConflict((conflict) =>
      conflict
        .columns(['eventId', 'buyerId'])
        .doUpdateSet({ cancelled: rsvp.cancelled, changedAt: now }),
    )
    .execute();
}
