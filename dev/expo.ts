import { setTimeout } from 'node:timers/promises';
import { startExpo } from '../build/expo-cli';
import type { WebApp } from '../server/src/http/web-app';
import { freePort } from './free-port';
import { proxyTo } from './proxy';
import { SetupError } from './setup-error';

interface Bundler {
  port: number;
  /** Passes requests on to Expo, so that the web app and the API share one address. */
  webApp: WebApp;
  /** Resolves once the web app is compiled. */
  ready(): Promise<void>;
}

export async function startBundler(publicUrl: string, servesPhones: boolean): Promise<Bundler> {
  const port = await freePort();
  const upstream = `http://localhost:${port}`;
  const expo = startExpo(
    ['start', '--port', String(port), ...(servesPhones ? [] : ['--localhost'])],
    {
      EXPO_PUBLIC_SERVER_URL: publicUrl,
      EXPO_UNSTABLE_HEADLESS: '1',
      // Otherwise each `import()` is compiled apart, and only once a person is waiting for it.
      EXPO_NO_METRO_LAZY: '1',
      // Expo turns reloading off under CI.
      CI: undefined,
    },
  );
  expo.stdout.resume();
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

  return { port, webApp: proxyTo(upstream), ready };
}
