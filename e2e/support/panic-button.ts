import { setTimeout as sleep } from 'node:timers/promises';

export const panicButton = (within) => within.getByRole('button', { name: /^Panic button/ });

/** A real touch, by a finger that slides a little. */
export async function hold(page, milliseconds) {
  await panicButton(page).hover();
  const { x, y } = await panicButton(page).boundingBox();
  const screen = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    screen.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', { x: x + 100, y: y + 20 });
  await Promise.all([touch('touchMove', { x: x + 125, y: y + 28 }), sleep(milliseconds)]);
  await touch('touchEnd');
}
