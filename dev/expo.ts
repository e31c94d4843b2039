import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import proxy from '@fastify/http-proxy';
import type { WebApp } from '../server/src/http/web-app';
import { SetupError } from './databases';

const MOBILE = new URL('../mobile/', import.meta.url);
const EXPO_CLI = createRequire(MOBILE).resolve('expo/bin/cli');

export function runExpo(args: string[], env: NodeJS.ProcessEnv = {}): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: MOBILE,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

export async function exportWebApp(folder: string): Promise<void> {
  const [code] = (await once(
    runExpo(['export', '--platform', 'web', '--output-dir', folder]),
    'exit',
  )) as [number];
  if (code !== 0) throw new SetupError('Expo could not export the web app.');
}

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

export interface Bundler {
  port: number;
  /** Passes requests on to Expo, so that the web app and the API share one address. */
  webApp: WebApp;
  /** Resolves once the web app is compiled. */
  ready(): Promise<void>;
}

export async function startBundler(publicUrl: string, servesPhones: boolean): Promise<Bundler> {
  const port = await freePort();
  const upstream = `http://localhost:${port}`;
  const expo = runExpo(
    ['start', '--port', String(port), ...(servesPhones ? [] : ['--localhost'])],
    {
      EXPO_PUBLIC_SERVER_URL: publicUrl,
      EXPO_UNSTABLE_HEADLESS: '1',
      // Expo turns reloading off under CI.
      CI: undefined,
    },
  );
  process.once('exit', () => expo.kill());

  async function ready(): Promise<void> {
    while (expo.exitCode === null) {
      const page = await fetch(upstream).then(
        (response) => response.text(),
        () => '',
      );
      const [, bundle] = /<script src="([^"]+)"/.exec(page) ?? [];
      if (bundle) return void (await (await fetch(upstream + bundle)).arrayBuffer());
      await setTimeout(250);
    }
    throw new SetupError('Expo stopped before it was ready.');
  }

  const webApp: WebApp = async (app) => {
    await app.register(proxy, { upstream, websocket: true, httpMethods: ['GET'] });
  };
  return { port, webApp, ready };
}
