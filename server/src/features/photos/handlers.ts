import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { HOUR } from '@open-house/contract/core/time';
import { photosApi } from '@open-house/contract/photos/endpoints';
import { anyone, agentOrAssistant } from '../../access/roles';
import { rateLimit, type RateLimit } from '../../access/rate-limit';
import { defineFeature } from '../../http/feature';
import { runTask } from '../../tasks/run-task';
import { prunePhotos } from './prune';
import { findPhotoFile } from './read-photo';
import { photoUpload } from './tasks';

const UPLOADS: RateLimit = { name: 'photo-upload', tries: 1000, per: HOUR };

export const photos = defineFeature(photosApi, {
  access: { anyone, agentOrAssistant },
  handlers: {
    async upload(context) {
      await rateLimit(context, UPLOADS, context.caller.id);
      return runTask(context, photoUpload, { file: context.file });
    },

    async get(context) {
      const { photoId, size } = context.params;
      if (size !== 'small' && size !== 'large') refuse(NOT_FOUND);
      const fileId = (await findPhotoFile(context, photoId, size)) ?? refuse(NOT_FOUND);
      context.response.header('cache-control', 'public, max-age=31536000, immutable');
      return { name: `${photoId}.jpg`, fileId };
    },
  },
  jobs: [prunePhotos],
  tasks: [photoUpload],
});
