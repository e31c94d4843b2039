import { closingFilesApi } from '@open-house/contract/closing-files/endpoints';
import { PREPARERS } from '../../../test/world';
import { scene as closingScene } from '../closings/scene.test-data';
import { readablePdf } from '../compliance/scene.test-data';

export async function scene(world) {
  const { agent } = world;
  const { allowed, params } = await closingScene(world);
  const { id: closingFileId } = await agent.call(closingFilesApi.attach, {
    ...params,
    file: readablePdf,
  });
  await agent.call(closingFilesApi.share, { ...params, closingFileId, isShared: true });
  return { allowed: { ...allowed, fileKeeper: PREPARERS }, params: { ...params, closingFileId } };
}
