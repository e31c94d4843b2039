import { photosApi } from '@open-house/contract/photos/endpoints';
import sharp from 'sharp';

export async function uploadPicture({ call }) {
  const create = { width: 600, height: 400, channels: 3, background: 'teal' };
  const file = new File([await sharp({ create }).jpeg().toBuffer()], 'picture.jpg');
  return (await call(photosApi.upload, { file })).id;
}
