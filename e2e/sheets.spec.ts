import { guardedOpenHouse, raise } from '../server/src/features/safety/safety.test-data';
import { expect, expectAccessible, sees, tap, test, type } from './support/fixtures';
import { slideFingers } from './support/touch';

/** Other tests ask for reduced motion, in which a sheet neither slides nor fades. */
const IN_MOTION = { reducedMotion: 'no-preference' };

const dragDown = (sheet) => slideFingers(sheet.getByRole('heading').first(), { to: [0, 280] });

test('a drag or a tap outside closes a sheet, unless something has been typed', async ({
  cast,
  open,
}) => {
  const phone = await open(await cast.agent(), '/safety', { hasTouch: true, ...IN_MOTION });
  const sheet = phone.getByRole('dialog');
  const strayMoves = [() => dragDown(sheet), () => phone.touchscreen.tap(200, 10)];
  for (const move of strayMoves) {
    await tap(phone, 'Add a contact');
    await expectAccessible(phone);
    await move();
    await expect(sheet).toHaveCount(0);
  }

  await tap(phone, 'Add a contact');
  await type(sheet, 'Name', 'Lee');
  await type(sheet, 'Mobile number', '(617) 555-0177');
  for (const move of strayMoves) await move();
  await tap(sheet, 'Save contact');
  await sees(phone, 'Text only');
});

test('at a desk a sheet is a dialog, which keeps the focus and gives it back', async ({
  cast,
  open,
}) => {
  const desk = await open(await cast.agent(), '/safety', {
    viewport: { width: 768, height: 800 },
    ...IN_MOTION,
  });
  const opener = desk.getByRole('button', { name: 'Add a contact' });
  await opener.press('Enter');
  const dialog = desk.getByRole('dialog', { name: /contact/ });
  const { x, y, width, height } = await dialog.boundingBox();
  expect([x + width / 2, y + height / 2]).toEqual([384, 400]);

  for (let presses = 0; presses < 7; presses++) {
    await desk.keyboard.press('Tab');
    await expect(dialog.locator(':focus')).toHaveCount(1);
  }
  await desk.keyboard.press('Escape');
  await expect(dialog).toHaveCount(0);
  await expect(opener).toBeFocused();
});

test('a safety alert opens on top of a sheet, which comes back as it was left', async ({
  cast,
  open,
}) => {
  const { agent, event, dana } = await guardedOpenHouse(cast);
  const contact = await open(dana, '/', { hasTouch: true, ...IN_MOTION });
  await tap(contact, 'Filters');
  const field = contact.getByRole('dialog').getByLabel('Minimum price');
  await field.fill('450');
  const condo = contact.getByRole('dialog').getByRole('radio', { name: 'Condo' });
  await condo.tap();

  await raise(agent, event);
  await sees(contact, 'Alex Agent needs help');
  await tap(contact, 'Call 911');
  await expect(contact.getByRole('dialog')).toHaveCount(0);

  await tap(contact, 'Back');
  await expect(field).toHaveValue(/450/);
  await expect(condo).toBeChecked();
});

test('a safety alert withdraws a question that was waiting for an answer', async ({
  cast,
  open,
}) => {
  const { agent, event, dana } = await guardedOpenHouse(cast);
  const contact = await open(dana, '/anonymous-code', IN_MOTION);
  await contact.getByRole('button', { name: /new code/ }).click();
  await expect(contact.getByRole('dialog')).toBeVisible();

  await raise(agent, event);
  await tap(contact, 'Call 911');
  await expect(contact.getByRole('dialog')).toHaveCount(0);
});
