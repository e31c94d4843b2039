import { randomUUID } from 'node:crypto';
import { links } from '@open-house/contract/core/links';
import { doorQuestionsApi } from '@open-house/contract/door-questions/endpoints';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { standingCodesApi } from '@open-house/contract/standing-codes/endpoints';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import { drawLogo } from '../dev/demo/pictures/logo';
import {
  choose,
  expect,
  expectAccessible,
  follow,
  outgoingLinks,
  sees,
  tap,
  test,
  type,
} from './support/fixtures';
import { download, pickFiles, startKiosk } from './support/steps';

const NO_SCRIPT = { javaScriptEnabled: false };
const HAS_AGENT = 'Are you working with an agent?';
const SOURCE = { prompt: 'How did you hear?', choices: ['A sign', 'Online'] };

const attendeesOf = async ({ call }, { id }) =>
  (await call(visitsApi.attendees, { eventId: id })).items;

async function pageMailedTo(server, email) {
  await expect.poll(() => server.messageSender.sentTo(email)).toHaveLength(1);
  return /Your page: (\S+)/.exec(server.messageSender.sentTo(email)[0].text)[1];
}

test('an agent sets a brand and plans a weekend, and a stranger RSVPs for Sunday by email', async ({
  server,
  cast,
  open,
}) => {
  const agent = await cast.agent();
  const listing = await cast.listing(agent);
  const page = await open(agent, '/agent/account');
  await follow(page, 'Your brand');
  await type(page, 'Color code', 'ffe600');
  await pickFiles(page, 'Choose logo', {
    name: 'logo.png',
    mimeType: 'image/png',
    buffer: await drawLogo(),
  });
  await sees(page, 'Remove logo');
  await expectAccessible(page);
  await tap(page, 'Save');
  await sees(page, 'Brand saved.');

  await page.goto(`/listings/${listing.id}/new-event`);
  await follow(page, 'Also on', 'checkbox');
  await page.getByRole('radio', { name: /^Sat/ }).last().click();
  await tap(page, 'Publish');
  expect((await download(page, 'Print a flyer', 'link')).name).toBe('Flyer for 12 Elm Street.pdf');

  const email = `${randomUUID()}@example.test`;
  const phone = await open(null, links.openHouses(listing.id));
  await expect(phone.getByRole('img', { name: 'Harbor Realty' })).toBeVisible();
  await expectAccessible(phone);
  await phone.getByRole('radio', { name: /^Sun/ }).click();
  await type(phone, 'Email', email);
  await tap(phone, 'RSVP');
  await sees(phone, 'Check your email');
  await phone.goto(await pageMailedTo(server, email));
  await tap(phone, 'Confirm my RSVP');
  await sees(phone, 'Your place is held');
  expect((await agent.call(eventsApi.ofListing, { listingId: listing.id })).items).toMatchObject([
    { rsvpCount: 0 },
    { rsvpCount: 1 },
  ]);
});

test("two people sign in on one phone by a standing code, and answer the agent's own question", async ({
  cast,
  open,
}) => {
  const { agent, event } = await cast.openHouse();
  const page = await open(agent, `/events/${event.id}`);
  await follow(page, 'Use my standing QR code', 'switch');
  await follow(page, 'Sign-in questions');
  await follow(page, 'With my name', 'switch');
  await tap(page, 'Add a question');
  await type(page, 'Question', 'Which street do you live on?');
  await type(page, 'Choices', 'Elm');
  await tap(page, 'Save question');
  await sees(page, 'Give at least two choices.');
  await type(page, 'Choices', '');
  await tap(page, 'Named visitors must answer', 'checkbox');
  await tap(page, 'Save question');
  await sees(page, 'Named visitors only');

  const phone = await open(null, (await agent.call(standingCodesApi.mine)).url, NO_SCRIPT);
  await type(phone, 'Name', 'Nell Neighbor');
  await phone.getByLabel('You are').selectOption('A neighbor');
  await phone.getByLabel('Party size').selectOption('2 people');
  await choose(phone, HAS_AGENT, 'No');
  await type(phone, 'Email (optional)', 'nell@example.test');
  await tap(phone, 'I have a home to sell', 'checkbox');
  await type(phone, 'Which street do you live on?', 'Oak Lane');
  await tap(phone, 'Sign in');

  await follow(phone, 'Sign in someone else');
  await tap(phone, 'Anonymously', 'radio');
  await phone.getByLabel('You are').selectOption('An agent, alone');
  await expect(phone.getByText(HAS_AGENT)).toBeHidden();
  await expect(phone.getByRole('textbox')).toHaveCount(0);
  await tap(phone, 'Sign in');
  await sees(phone, 'Guest 1 on this phone');
  expect(await attendeesOf(agent, event)).toMatchObject([
    { anonymous: true, kind: 'agent' },
    {
      kind: 'neighbor',
      partySize: 2,
      email: 'nell@example.test',
      emailConsent: false,
      hasHomeToSell: true,
      doorAnswers: [{ answer: 'Oak Lane' }],
    },
  ]);
});

test('the app and the kiosk ask the same, and the kiosk hands over a page without keeping the address', async ({
  server,
  cast,
  open,
}) => {
  const { agent, event } = await cast.openHouse();
  await agent.call(doorQuestionsApi.save, {
    questions: [SOURCE, { prompt: 'Why?', required: true }],
  });
  async function answer(page) {
    await tap(page, 'One more');
    await choose(page, `${SOURCE.prompt} (optional)`, 'Online');
  }
  const app = await open(
    await cast.buyer(),
    `/check-in?eventId=${event.id}&qrToken=${event.qrToken}`,
  );
  await answer(app);
  await sees(app.getByRole('group', { name: 'What the host will see' }), '2 people');
  await tap(app, 'Check in anonymously');

  const kiosk = await open(agent, `/events/${event.id}/console`);
  await startKiosk(kiosk);
  await tap(kiosk, 'Sign in here');
  await choose(kiosk, HAS_AGENT, 'No');
  await answer(kiosk);
  await tap(kiosk, 'Sign in');
  const [pass] = await Promise.all([
    kiosk.waitForResponse(/page-pass/),
    tap(kiosk, 'Get photos and details'),
  ]);
  const email = `${randomUUID()}@example.test`;
  await type(kiosk, 'Or have it emailed', email);
  await kiosk.route('**/page-email', (route) => route.abort(), { times: 1 });
  await tap(kiosk, 'Email me my page');
  await expect(kiosk.getByRole('alert')).toBeVisible();
  expect(JSON.stringify(await kiosk.context().storageState({ indexedDB: true }))).not.toContain(
    email,
  );
  await kiosk.getByLabel('Or have it emailed').press('Enter');
  await sees(kiosk, "It's on its way.");

  const phone = await open(null, (await pass.json()).url, NO_SCRIPT);
  await sees(phone, 'This code has been used');
  await phone.goto(await pageMailedTo(server, email));
  await sees(phone, 'know you only as');
  await tap(phone, 'Confirm my email');
  await sees(phone, 'Your email is confirmed');
  const said = {
    partySize: 2,
    email: null,
    doorAnswers: [{ question: SOURCE.prompt, answer: 'Online' }],
  };
  expect(await attendeesOf(agent, event)).toMatchObject([said, said]);
});

test('after an offer alert, an outside agent is one tap from a text', async ({ cast, open }) => {
  const { agent, listing, event } = await cast.openHouse();
  await cast.addGuest(agent, event, {
    represented: true,
    agentName: 'Nora Quinn',
    agentPhone: '781-555-0164',
  });
  const page = await open(agent, `/offer-alert?listingId=${listing.id}`);
  await follow(page, 'The seller agreed', 'checkbox');
  await tap(page, 'Send offer alert');
  await tap(page, 'Send now');
  await sees(page, 'Offer alert sent');
  await tap(page, 'Text Nora Quinn');
  await expect
    .poll(async () => (await outgoingLinks(page)).map(decodeURIComponent))
    .toEqual([expect.stringMatching(/^sms:.*7815550164.*An offer was made on 12 Elm Street/)]);
});

test("a kiosk's code opens a guest's page only while it is on show", async ({ cast, open }) => {
  const { agent, event } = await cast.openHouse();
  const kiosk = await open(agent, `/events/${event.id}/console`);
  await startKiosk(kiosk);
  async function scanNextGuestsCode() {
    await tap(kiosk, 'Sign in here');
    await choose(kiosk, HAS_AGENT, 'No');
    await tap(kiosk, 'Sign in');
    const [pass] = await Promise.all([
      kiosk.waitForResponse(/page-pass/),
      tap(kiosk, 'Get photos and details'),
    ]);
    return open(null, (await pass.json()).url, NO_SCRIPT);
  }
  const walkOn = () => Promise.all([kiosk.waitForResponse(/page-pass/), tap(kiosk, 'Done')]);

  const inTime = await scanNextGuestsCode();
  await tap(inTime, 'Open my page');
  await sees(inTime, 'know you only as');
  await walkOn();

  const tooLate = await scanNextGuestsCode();
  await walkOn();
  await tap(tooLate, 'Open my page');
  await sees(tooLate, 'This code has been used');
});
