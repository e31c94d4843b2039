import { expect, expectAccessible, follow, sees, tap, test } from './support/fixtures';

test('a crash shows a recovery screen, and reaches the admin with no id or name', async ({
  cast,
  open,
}) => {
  const { agent, event } = await cast.openHouse();
  const phone = await open(agent, `/events/${event.id}/console`);
  await phone.route('**/people', (request) => request.fulfill({ json: { items: [null] } }));
  const sent = phone.waitForResponse((reply) => reply.request().postData()?.includes('TypeError'));
  await cast.addGuest(agent, event);
  await sees(phone, 'Something went wrong');
  await expect(phone.getByRole('button', { name: /Panic button/ })).toBeVisible();
  await expectAccessible(phone);
  expect((await sent).request().postData()).not.toMatch(new RegExp(`${event.id}|${agent.id}|Alex`));
  expect(phone.faults.splice(0).join()).toContain('TypeError');
  await tap(phone, 'Start again');
  await expect(phone.getByRole('tab', { name: 'Today' })).toBeVisible();

  const admin = await open(await cast.admin(), '/admin');
  await follow(admin, 'Error log');
  await expect(
    admin.getByRole('article').filter({ hasText: '/events/[eventId]/console' }),
  ).toContainText('TypeError');
  await tap(admin, 'Back');
  await follow(admin, 'Screen views');
  await sees(admin, '/events/[eventId]/console');
});
