import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { PASSWORD } from '../../dev/people';
import { expect, choose, follow, sees, shown, tap, type } from './fixtures';

export async function typeShownCode(page) {
  const [code] = (await shown(page, 'your code is').textContent()).match(/\d{6}/);
  await type(page, 'Code', code);
}

/** From the Welcome screen. With no role, it keeps the one on offer. Gives the new account's email. */
export async function signUp(page, role, name) {
  const email = `${randomUUID()}@example.test`;
  await tap(page, 'Create account');
  if (role) await follow(page, new RegExp(`^${role}`), 'radio');
  await type(page, 'Full name', name);
  await type(page, 'Email', email);
  await type(page, 'Password', PASSWORD);
  await tap(page, 'Create account');
  await tap(page, 'Email me a code');
  await typeShownCode(page);
  await tap(page, 'Confirm email');
  return email;
}

export async function signIn(page, { email }) {
  await tap(page, 'Sign in');
  await type(page, 'Email', email);
  await type(page, 'Password', PASSWORD);
  await tap(page, 'Sign in');
}

export const qrCodeOn = (page) => page.getByRole('img', { name: 'Check-in QR code' });

export const KIOSK_PIN = '4711';

export async function startKiosk(page) {
  await tap(page, 'Kiosk');
  await type(page, 'Choose a PIN', KIOSK_PIN);
  await tap(page, 'Start kiosk');
  await sees(page, 'Sign in here');
}

export async function pickFiles(page, button, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, button)]);
  await chooser.setFiles(files);
}

/** Presses a control, and gives the file that it saves. */
export async function download(page, name, role) {
  const [file] = await Promise.all([page.waitForEvent('download'), tap(page, name, role)]);
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

export async function fillFeedback(page, { stars = 4, comment } = {}) {
  await choose(page, 'Overall', `${stars} stars`);
  await choose(page, 'Condition', '4 stars');
  await choose(page, 'The price seems', 'Fair');
  await choose(page, 'Your interest', 'Strong');
  if (comment) await type(page, 'Comment (optional)', comment);
  await tap(page, 'Send feedback');
}

/** With no camera, the check-in tab asks for the code. */
export async function typeDoorCode(page, code) {
  await tap(page, 'Check in', 'tab');
  await type(page, 'Check-in code', code);
  await tap(page, 'Continue');
}

/** Fills what the form of a new listing requires. */
export async function typeHome(page, address) {
  const home = { 'Street address': address, City: 'Cambridge', ZIP: '02139', Price: '$500,000' };
  for (const [label, text] of Object.entries(home)) await type(page, label, text);
}

/** The app as it is once installed: its service worker holds every screen. */
export async function openInstalled(open, person, path) {
  const page = await open(person, path, { serviceWorkers: 'allow' });
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller !== null), {
      timeout: 60_000,
    })
    .toBe(true);
  return page;
}
