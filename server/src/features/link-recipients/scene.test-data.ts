import { scene as closingScene } from '../closing-links/scene.test-data';
import { scene as offerScene } from '../offers/scene.test-data';

export async function scene(world) {
  await offerScene(world);
  const { allowed, params } = await closingScene(world);
  return {
    allowed,
    params,
    inputs: { forHome: { audience: 'buyers_agents' }, forClosing: { role: 'lender' } },
  };
}
