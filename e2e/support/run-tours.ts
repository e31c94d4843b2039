// Opens every screen, in Chromium and under both phone presets.
// To run one tour, name it; any further flags go to its runner: `web -g buyer`, `native -t buyer`.
import { dropDatabase } from '../../dev/databases';
import { createTestDatabase, serveTestDatabase } from '../../server/test/test-database';
import { runJest, runPlaywright } from './test-runners';
import { seedTour } from './tour-scene';

const TOURS = {
  web: (flags, env) => runPlaywright(['test', '--config', 'e2e/tour.config.ts', ...flags], env),
  async native(flags, env) {
    const server = await serveTestDatabase(await createTestDatabase(env.TOUR_TEMPLATE_URL));
    return runJest([...flags, '--testMatch', '**/*.tour.tsx'], {
      ...env,
      TEST_SERVER_URL: server.url,
    }).finally(server.close);
  },
};

const [only, ...flags] = process.argv.slice(2);
if (only && !(only in TOURS)) throw new Error(`Name a tour first: web or native, not ${only}.`);

const templateUrl = await createTestDatabase();
try {
  const scene = await seedTour(templateUrl);
  const env = { TOUR_TEMPLATE_URL: templateUrl, TOUR_SCENE: JSON.stringify(scene) };
  for (const name of only ? [only] : Object.keys(TOURS))
    if ((await TOURS[name](flags, env)) !== 0) process.exitCode = 1;
} finally {
  await dropDatabase(templateUrl);
}
