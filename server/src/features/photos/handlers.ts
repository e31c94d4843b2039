import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { HOUR, later } from '@open-house/contract/core/time';
import { photosApi } from '@open-house/contract/photos/endpoints';
import { anyone, verifiedAgent } from '../../access/roles';
import { rateLimit, type RateLimit } from '../../access/rate-limit';
import { defineFeature } from '../../http/feature';
import { developPhoto } from './develop';
import { FIRST_REVIEW_AFTER, prunePhotos } from './prune';
import { readPhoto } from './read-photo';

const UPLOADS: RateLimit = { name: 'photo-upload', tries: 1000, per: HOUR };

export const photos = defineFeature(photosApi, {
  access: { anyone, verifiedAgent },
  handlers: {
    async upload(context) {
      const { db, now, caller, file } = context;
      await rateLimit(context, UPLOADS, caller.id);
      return db
        .insertInto('photos')
        .values({ ...(await developPhoto(file.bytes)), reviewAt: later(now, FIRST_REVIEW_AFTER) })
        .returning('id')
        .executeTakeFirstOrThrow();
    },

    async get(context) {
      const { photoId, size } = context.params;
      if (size !== 'small' && size !== 'large') refuse(NOT_FOUND);
      const bytes = (await readPhoto(context, photoId, size)) ?? refuse(NOT_FOUND);
      context.response.header('cache-control', 'public, max-age=31536000, immutable');
      return { name: `${photoId}.jpg`, bytes };
    },
  },
  jobs: [prunePhotos],
});
