import which from 'which';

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

export const CHROMIUM = {
  executablePath,
  // Every other name fails to resolve, so no test can reach an outside address.
  args: [
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    '--no-proxy-server',
    '--disable-gpu',
  ],
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  // Neither UTC nor Eastern, so a time shown in the browser's zone is caught.
  timezoneId: 'America/Los_Angeles',
  serviceWorkers: 'block',
};
