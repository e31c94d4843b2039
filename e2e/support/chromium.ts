import which from 'which';
import { ROOMY_HEAP } from '../../build/roomy-heap';

const NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
];

const executablePath =
  process.env.CHROMIUM_PATH ||
  NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
if (!executablePath) throw new Error('Install Chromium, or set CHROMIUM_PATH to it.');

const DISABLED_FEATURES = [
  // Even headless, each new context would spend about a second drawing an address bar's menus.
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
  // Each context has one page, so a renderer kept ready for a second would never be used.
  'SpareRendererForSitePerProcess',
  // This switch replaces Playwright's, which keeps these off for a quiet and steady browser.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export const CHROMIUM = {
  executablePath,
  // Every other name fails to resolve, so no test can reach an outside address.
  args: [
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    '--no-proxy-server',
    '--disable-gpu',
    `--disable-features=${DISABLED_FEATURES.join()}`,
  ],
};

// A test's page lives for seconds: too short to repay an optimizing compiler or a small heap.
const SHORT_LIVED = ['--no-turbofan', '--no-maglev', ...ROOMY_HEAP, '--initial-old-space-size=256'];

/** The benchmark measures the plain `CHROMIUM`. */
export const TEST_CHROMIUM = {
  ...CHROMIUM,
  args: [...CHROMIUM.args, `--js-flags=${SHORT_LIVED.join(' ')}`],
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  // Neither UTC nor Eastern, so a time shown in the browser's zone is caught.
  timezoneId: 'America/Los_Angeles',
  serviceWorkers: 'block',
};
