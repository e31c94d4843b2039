import { resolve } from 'node:path';
import { bundleModule, bundleServer } from './server';
import { exportWebApp, precompress } from './web-app';

const webApp = resolve('mobile/dist/web');

await bundleServer(resolve('server/dist'));
await bundleModule('deploy/senders.ts', resolve('deploy/dist'));
await exportWebApp(webApp);
await precompress(webApp);
console.log('Built. Start it with npm start.');
