import { links } from '@open-house/contract/core/links';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import {
  choose,
  expect,
  expectAccessible,
  follow,
  sees,
  tap,
  test,
  type,
} from './support/fixtures';
import { fillFeedback, signIn } from './support/steps';

const NO_SCRIPT = { javaScriptEnabled: false };
const HAS_AGENT = 'Are you working with an agent?';
const MARKUP = `"'></textarea><img id=injected src=x>&amp;`;

test('with no JavaScript a guest signs in anonymously in three taps, leaves feedback and keeps the visit', async ({
  cast,
  open,
}) => {
  const { agent, event } = await cast.openHouse();
  const host = await open(agent, `/events/${event.id}/console`);
  const phone = await open(null, event.checkInUrl, NO_SCRIPT);
  const { responseBodySize } = await (await phone.reload()).request().sizes();
  expect(responseBodySize).toBeLessThan(14_000);

  await tap(phone, 'Anonymously', 'radio');
  await choose(phone, HAS_AGENT, 'No');
  await expect(phone.getByRole('textbox')).toHaveCount(0);
  await tap(phone, 'Sign in');
  const label = await phone.getByText(/^Buyer #/).textContent();
  await fillFeedback(phone, { stars: 5, comment: 'Great porch' });
  await expect(host.getByRole('article', { name: label })).toContainText('Great porch');
  await expect(host.getByRole('group', { name: 'Overall' })).toContainText('5.0');

  await phone.goto(event.checkInUrl);
  await sees(phone, 'Already checked in');
  const claimLink = phone.getByRole('link', { name: 'Add this visit to my account' });
  const laptop = await open(await cast.buyer(), await claimLink.getAttribute('href'));
  await sees(laptop, '12 Elm Street');
  await tap(laptop, 'Add to my history');
  await sees(laptop, 'Great porch');
  await expect(host.getByRole('article')).toHaveCount(1);
  await expect(host.locator('body')).not.toContainText('Bea Buyer');
});

test('an account in the browser that a guest used is asked about each visit, and takes only its own', async ({
  cast,
  open,
}) => {
  const [own, borrowed] = [await cast.openHouse(), await cast.openHouse({ address: '9 Oak Lane' })];
  const phone = await open(null, '/door');
  for (const { event } of [own, borrowed]) {
    await phone.goto(event.checkInUrl);
    await tap(phone, 'Anonymously', 'radio');
    await choose(phone, HAS_AGENT, 'No');
    await tap(phone, 'Sign in');
    await sees(phone, "You're checked in");
  }
  await phone.goto('/welcome');
  await signIn(phone, await cast.buyer());
  const question = phone.getByRole('dialog', { name: 'Was this you?' });
  await sees(question, '9 Oak Lane');
  await tap(question, 'No, someone else');
  await sees(question, '12 Elm Street');
  await tap(question, 'Yes, add to my history');
  await sees(phone, 'This visit is in your history.');

  await phone.goto('/buyer/history');
  await sees(phone, '12 Elm Street');
  await expect(phone.locator('body')).not.toContainText('9 Oak Lane');
});

test('markup in every field stays text, survives a refusal, and hidden fields are not stored', async ({
  cast,
  open,
}) => {
  const { agent, event } = await cast.openHouse();
  const phone = await open(null, event.checkInUrl, NO_SCRIPT);
  const fillAllShown = async () => {
    for (const field of await phone.getByRole('textbox').all()) await field.fill(MARKUP);
  };

  await tap(phone, 'With my name', 'radio');
  await phone.getByText('About your search').click();
  await choose(phone, HAS_AGENT, 'No');
  await expect(phone.getByRole('checkbox', { name: 'The agent may text me' })).not.toBeChecked();
  await fillAllShown();
  await choose(phone, HAS_AGENT, 'Yes');
  await expect(phone.getByLabel('Phone (optional)', { exact: true })).toBeHidden();
  await fillAllShown();
  await tap(phone, 'Sign in');

  await sees(phone, 'Enter a phone number with its area code.');
  await expect(phone.locator('input.input')).toHaveCount(7);
  for (const field of await phone.locator('input.input').all())
    await expect(field).toHaveValue(MARKUP);
  await expect(phone.locator('#injected')).toHaveCount(0);

  await type(phone, "Agent's phone (optional)", '781 555 0164');
  await type(phone, 'Down payment', '$60,000');
  await type(phone, 'Months searching', '');
  await tap(phone, 'Sign in');
  await fillFeedback(phone, { comment: MARKUP });
  await sees(phone, `“${MARKUP}”`);
  await expect(phone.locator('#injected')).toHaveCount(0);
  expect((await agent.call(visitsApi.attendees, { eventId: event.id })).items).toMatchObject([
    { label: MARKUP, phone: null, buyerAgent: { name: MARKUP }, feedback: { comment: MARKUP } },
  ]);
});

test('the pages lead to one another, and each is accessible', async ({ cast, open }) => {
  const { listing, event } = await cast.openHouse();
  const phone = await open(null, links.sharedListing(listing.id));
  await expectAccessible(phone);
  await follow(phone, 'Happening now');
  await sees(phone, 'Open house at 12 Elm Street');
  await expectAccessible(phone);

  await phone.goto('/door');
  await expectAccessible(phone);
  await type(phone, 'Check-in code', event.checkInCode);
  await tap(phone, 'Continue');
  await tap(phone, 'With my name', 'radio');
  await choose(phone, HAS_AGENT, 'No');
  await tap(phone, 'Sign in');
  await sees(phone, 'Check the fields marked below.');
  await expectAccessible(phone);

  await tap(phone, 'Anonymously', 'radio');
  await tap(phone, 'Sign in');
  await sees(phone, "You're checked in");
  await expectAccessible(phone);
});
