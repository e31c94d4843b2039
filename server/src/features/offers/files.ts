import { refuse } from '@open-house/contract/core/errors';
import { DAY } from '@open-house/contract/core/time';
import { MAX_OFFER_FILES, TOO_MANY_OFFER_FILES } from '@open-house/contract/offers/offer';
import { rateLimit, type RateLimit } from '../../access/rate-limit';
import { tidyPdfName } from '../../files/pdf-name';
import { requirePdf } from '../../files/require-pdf';
import { removeUnusedFiles } from '../../files/store/prune-files';
import type { Upload } from '../../http/read-upload';
import { changeOffer, type OfferRequest } from './access';
import { record } from './record';

const UPLOADS: RateLimit = { name: 'offer-files', tries: 50, per: DAY };

/** The same PDF again gives the first. */
export async function attachFile(request: OfferRequest, file: Upload): Promise<{ id: string }> {
  const own = { offerId: request.offer.id, actor: request.actor };
  await rateLimit(request, UPLOADS, `${own.offerId}:${own.actor}`);
  await requirePdf(request, file);
  return changeOffer(request, async (context) => {
    const { db, now } = context;
    const { fileId, sha256 } = file;
    const attached = await db
      .selectFrom('offerFiles')
      .select(['id', 'sha256'])
      .where((eb) => eb.and(own))
      .execute();
    const earlier = attached.find((other) => other.sha256 === sha256);
    if (earlier) return earlier;
    if (attached.length >= MAX_OFFER_FILES) refuse(TOO_MANY_OFFER_FILES);
    const name = tidyPdfName(file.name);
    await record(context, { kind: 'attached', note: name });
    return db
      .insertInto('offerFiles')
      .values({ ...own, fileId, sha256, name, attachedAt: now })
      .returning('id')
      .executeTakeFirstOrThrow();
  });
}

/** Only a file that this side attached. The history keeps its name. */
export function detachFile(request: OfferRequest, id: string): Promise<void> {
  return changeOffer(request, async (context) => {
    const { db, offer, actor } = context;
    const removed = await db
      .deleteFrom('offerFiles')
      .where((eb) => eb.and({ id, offerId: offer.id, actor }))
      .returning(['fileId', 'name'])
      .executeTakeFirst();
    if (!removed) return;
    await removeUnusedFiles(context, [removed.fileId]);
    await record(context, { kind: 'detached', note: removed.name });
  });
}
