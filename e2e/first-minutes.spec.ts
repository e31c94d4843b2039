import { DAY, later } from '@open-house/contract/core/time';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { EVENT_CANCELLED } from '@open-house/contract/events/event-rules';
import { householdsApi } from '@open-house/contract/households/endpoints';
import { choose, expect, follow, sees, tap, test, type } from './support/fixtures';
import { signIn, signUp } from './support/steps';

test('someone searches with no account, and their heart is kept through sign-up', async ({
  cast,
  open,
}) => {
  await cast.listing(await cast.agent(), {
    address: '8 Sloe Street',
    city: 'Arlington',
    zip: '02474',
  });
  const phone = await open(null);
  await sees(phone, 'Come on in.');
  await tap(phone, 'Browse homes');
  await type(phone, 'Place or address', 'Arlington, MA');
  await phone.keyboard.press('Enter');
  await expect(phone).toHaveURL(/city=Arlington/);
  const heart = phone.getByRole('article', { name: '8 Sloe Street' }).getByRole('checkbox');
  await heart.click();

  await signUp(phone, 'Buyer', 'Nia Newcomer');
  await follow(phone, /^No agent/, 'radio');
  await tap(phone, 'Continue');
  await tap(phone, 'Skip for now');
  await expect(phone).toHaveURL(/\/buyer\?/);
  await expect(phone.getByLabel('Place or address', { exact: true })).toHaveValue('Arlington, MA');
  await expect(heart).toBeChecked();
});

test('someone invited to a household is asked neither their role nor their agent', async ({
  cast,
  open,
}) => {
  const { agentCode } = await cast.agent({ displayName: 'Rita Moss' });
  const { url } = await (await cast.buyer({ agentCode })).call(householdsApi.invite);
  const phone = await open(null, url);
  await sees(phone, "You're invited to look for a home together.");
  await signUp(phone, null, 'Nia Newcomer');
  await tap(phone, 'Continue');
  await sees(phone, 'Rita Moss will be the agent for all of you.');
  await tap(phone, 'Join the household');
  await sees(phone, 'Leave the household');
  await phone.goto('/');
  await expect(phone).toHaveURL(/\/buyer$/);
});

test('an RSVP that led to signing in is made, or its refusal shown @variant', async ({
  server,
  cast,
  open,
}) => {
  const agent = await cast.agent();
  const start = later(server.clock.now(), DAY);
  const { id: eventId } = await cast.event(agent, await cast.listing(agent), { start });
  const [early, late] = [
    await open(null, `/events/${eventId}`),
    await open(null, `/events/${eventId}`),
  ];
  for (const phone of [early, late]) await tap(phone, 'RSVP');

  await signIn(early, await cast.buyer());
  await sees(early, "You're going");
  await agent.call(eventsApi.cancel, { eventId });
  await signIn(late, await cast.buyer());
  await expect(late.locator('[data-sonner-toaster]')).toContainText(EVENT_CANCELLED.message);
});

test('an agent licensed in another state is told that it is not served @variant', async ({
  cast,
  open,
}) => {
  const phone = await open(await cast.signUp('agent', 'Tex Ranger'));
  await choose(phone, 'State', 'Another state');
  await sees(phone, /^We can verify only agents licensed in Massachusetts, .*Florida/);
});
