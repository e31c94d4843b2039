import { expect, sees, shown, tap, test } from './support/fixtures';

/** What a 375 by 667 phone has left under its status bar and above its keyboard. */
const ABOVE_KEYBOARD = { width: 375, height: 387 };

test('a tab left open stops showing someone who signed out in another', async ({ cast, open }) => {
  const forgotten = await open(await cast.buyer(), '/buyer/account');
  await sees(forgotten, 'Bea Buyer');
  const other = await forgotten.context().newPage();
  await other.goto('/buyer/account');
  await tap(other, 'Sign out');
  await sees(other, 'Come on in.');

  // Playwright keeps every tab visible, so coming back to one has to be announced.
  await forgotten.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await sees(forgotten, 'Come on in.');
  await expect(shown(forgotten, 'Bea Buyer')).toHaveCount(0);
});

test('with the keyboard up, the field, Submit and the panic button all fit, in a sheet too', async ({
  cast,
  open,
}) => {
  const { agent, event } = await cast.openHouse();
  const host = await open(agent, `/events/${event.id}/console`, { viewport: ABOVE_KEYBOARD });

  async function expectInReach(within, label, submit) {
    await tap(within, submit);
    await sees(within, 'Check the fields marked above.');
    const field = within.getByLabel(label, { exact: true });
    await field.evaluate((input) => input.scrollIntoView({ block: 'center' }));
    const buttons = [submit, /^Panic button/].map((name) => within.getByRole('button', { name }));
    for (const control of [field, ...buttons]) await expect(control).toBeInViewport({ ratio: 1 });
  }

  await tap(host, 'Kiosk');
  await expectInReach(host.getByRole('dialog'), 'Choose a PIN', 'Start kiosk');
  await tap(host, 'Close');
  await tap(host, 'Add guest');
  await host.getByRole('radio', { name: /With .*name/ }).click();
  await expectInReach(host, 'Name', 'Sign in guest');
});
