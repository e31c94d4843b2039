const STEPS = 10;

/** Real touches, each from `[x, y]` to `[x, y]`, counted from the middle of an element. */
export async function slideFingers(element, ...fingers) {
  await element.hover();
  const { x, y, width, height } = await element.boundingBox();
  const screen = await element.page().context().newCDPSession(element.page());
  const touch = (type, touchPoints) =>
    screen.send('Input.dispatchTouchEvent', { type, touchPoints });
  for (let step = 0; step <= STEPS; step++) {
    const between = (from, to) => from + ((to - from) * step) / STEPS;
    await touch(
      step === 0 ? 'touchStart' : 'touchMove',
      fingers.map(({ from = [0, 0], to }, id) => ({
        id,
        x: x + width / 2 + between(from[0], to[0]),
        y: y + height / 2 + between(from[1], to[1]),
      })),
    );
  }
  await touch('touchEnd', []);
}
