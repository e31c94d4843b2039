import { links } from '@open-house/contract/core/links';
import { DAY, later, MINUTE } from '@open-house/contract/core/time';
import { fromWallClock } from '@open-house/contract/core/wall-clock';
import { spanFrom } from '@open-house/contract/events/span';
import { expect, shown, test } from './support/fixtures';

/** Runs in the page. */
function linesTaken(element, words) {
  const texts = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
  let at = -1;
  while (at < 0) at = texts.nextNode().data.replace(/\s/g, ' ').indexOf(words);
  const range = new Range();
  range.setStart(texts.currentNode, at);
  range.setEnd(texts.currentNode, at + words.length);
  return new Set([...range.getClientRects()].map(({ top }) => top)).size;
}

test("on the smallest phone, an event's hours stay on one line, in the app and on its page", async ({
  server,
  cast,
  open,
}) => {
  const agent = await cast.agent();
  const day = later(server.clock.now(), 2 * DAY).slice(0, 10);
  const start = fromWallClock(`${day}T10:00`, 'America/New_York');
  const { id } = await cast.event(agent, await cast.listing(agent), spanFrom(start, 150 * MINUTE));
  const page = await open(agent, `/events/${id}`, { viewport: { width: 320, height: 640 } });
  const hours = '10 AM–12:30 PM';
  expect(await shown(page, hours).first().evaluate(linesTaken, hours)).toBe(1);
  await page.goto(links.invitation(id));
  expect(await shown(page, hours).first().evaluate(linesTaken, hours)).toBe(1);
});

test("at a desk, a new account's first button follows its form", async ({ cast, open }) => {
  const page = await open(await cast.signUp('buyer', 'Noor Newcomer'), '/onboarding', {
    viewport: { width: 1440, height: 900 },
  });
  const form = await page.getByRole('radiogroup').boundingBox();
  const button = await page.getByRole('button', { name: 'Continue' }).boundingBox();
  expect(button.y - (form.y + form.height)).toBeLessThan(100);
});
