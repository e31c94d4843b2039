import { object } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { refusal } from '../core/errors';
import { reply } from '../core/reply';

const MAX_PHOTO_MEGABYTES = 10;

export const NOT_A_PICTURE = refusal(
  422,
  'not_a_picture',
  "That file isn't a picture that we can read. Use a JPEG, PNG, WebP or HEIC.",
);
export const TOO_MANY_PIXELS = refusal(
  422,
  'too_many_pixels',
  "That picture's dimensions are too large. Choose a smaller one.",
);
export const PHOTO_GONE = refusal(
  422,
  'photo_gone',
  'One of the photos has expired. Remove it and add it again.',
);

export const photosApi = defineEndpoints({
  upload: {
    method: 'POST',
    path: '/photos',
    summary: 'Store a photo, upright and without its location. Use it within two days.',
    access: 'agentOrAssistant',
    upload: { maxMegabytes: MAX_PHOTO_MEGABYTES },
    output: object({ id: reply.text }),
  },
  get: {
    method: 'GET',
    path: '/photos/:photoId/:size',
    summary: 'A photo, `small` or `large`. It never changes.',
    access: 'anyone',
    download: 'image/jpeg',
  },
});
