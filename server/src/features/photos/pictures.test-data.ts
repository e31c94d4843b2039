import { readFile } from 'node:fs/promises';
import { photosApi } from '@open-house/contract/photos/endpoints';
import sharp from 'sharp';

export const plainPicture = (background = 'teal', width = 300, height = 200) =>
  sharp({ create: { width, height, channels: 3, background } });

export const readHeic = () => readFile(new URL('sky-over-grass.test-data.heic', import.meta.url));

export async function uploadPhoto(agent, bytes) {
  const file = new File([bytes ?? (await plainPicture().jpeg().toBuffer())], 'photo.jpg');
  return (await agent.call(photosApi.upload, { file })).id;
}
