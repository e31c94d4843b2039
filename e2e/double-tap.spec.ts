import { eventsApi } from '@open-house/contract/events/endpoints';
import { expect, sees, test } from './support/fixtures';

/** Each press carries its own time, so that a busy machine cannot stretch the gap between two. */
const PRESS_WITH = {
  async finger(browser, spot, timestamp) {
    for (const [type, touchPoints] of [
      ['touchStart', [spot]],
      ['touchEnd', []],
    ])
      await browser.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
  },
  async mouse(browser, spot, timestamp, clickCount) {
    for (const type of ['mousePressed', 'mouseReleased'])
      await browser.send('Input.dispatchMouseEvent', {
        type,
        ...spot,
        button: 'left',
        clickCount,
        timestamp,
      });
  },
};

for (const [pointer, press] of Object.entries(PRESS_WITH)) {
  const tag = pointer === 'finger' ? '' : ' @variant';
  test(`a double tap by ${pointer} on RSVP does not press the Cancel that takes its place${tag}`, async ({
    cast,
    open,
  }) => {
    const { id: eventId } = (await cast.openHouse()).event;
    const buyer = await cast.buyer();
    const page = await open(buyer, `/events/${eventId}`, { hasTouch: pointer === 'finger' });
    const sent = [];
    page.on('request', (request) => request.url().endsWith('/rsvp') && sent.push(request.method()));
    const rsvp = page.getByRole('button', { name: 'RSVP', exact: true });
    await rsvp.click({ trial: true });
    const { x, y, width, height } = await rsvp.boundingBox();
    const spot = { x: x + width - 30, y: y + height / 2 };
    const browser = await page.context().newCDPSession(page);
    const start = Date.now() / 1000;

    await press(browser, spot, start, 1);
    await sees(page, 'See you there');
    await press(browser, spot, start + 0.2, 2);
    expect((await buyer.call(eventsApi.get, { eventId })).hasRsvp).toBe(true);

    await press(browser, spot, start + 1, 1);
    await expect(rsvp).toBeVisible();
    await expect.poll(() => sent).toEqual(['PUT', 'DELETE']);
  });
}
