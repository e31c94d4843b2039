import { uploadPhoto } from './pictures.test-data';

export const scene = async ({ agent }) => ({
  params: { photoId: await uploadPhoto(agent), size: 'small' },
});
