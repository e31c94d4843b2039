import { resolve } from 'node:path';
import { bundleModule, bundleServer } from './server';
import { buildWebApp } from './web-app';

await bundleServer(resolve('server/dist'));
await bundleModule('deploy/senders.ts', resolve('deploy/dist'));
await buildWebApp();
console.log('Built. Start it with npm start.');
