import { notificationsApi } from '@open-house/contract/notifications/endpoints';
import { act, screen, waitFor } from '@testing-library/react-native';
import { fakeDevice } from '../fake-device';
import { fakePush } from '../fake-push';
import { cast, renderApp } from '../render-app';
import { press, sees, seesTitle } from '../steps';

async function newClientNotice(agent, displayName) {
  await cast.buyer({ displayName, agentCode: agent.agentCode });
  return (await agent.call(notificationsApi.list)).items[0];
}

test('permission is asked for only on a press, and the token is then registered', async () => {
  const requests = jest.spyOn(globalThis, 'fetch');
  const { push } = await renderApp(await cast.buyer(), '/settings/notifications');
  await sees('Turn on notifications');
  expect(push.askPermission).not.toHaveBeenCalled();
  expect(push.token).not.toHaveBeenCalled();

  await press('Turn on notifications');
  const body = JSON.stringify({ token: await push.token() });
  await waitFor(() =>
    expect(requests).toHaveBeenCalledWith(
      expect.stringContaining(notificationsApi.registerPushToken.path),
      expect.objectContaining({ body }),
    ),
  );
  requests.mockRestore();
});

test("a refusal leads to the phone's settings, and registers nothing", async () => {
  const device = { ...fakeDevice(), push: fakePush({ answer: 'denied' }) };
  await renderApp(await cast.buyer(), '/settings/notifications', device);
  await press('Turn on notifications');
  await screen.findByRole('button', { name: 'Open phone settings' });
  expect(device.push.token).not.toHaveBeenCalled();
});

test('a tap on a system notification opens its subject, from a cold start and while running', async () => {
  const agent = await cast.agent();
  const first = await newClientNotice(agent, 'Priya Shah');
  const second = await newClientNotice(agent, 'Omar Haddad');
  const device = fakeDevice();

  device.push.tap(first);
  await renderApp(agent, '/', device);
  await seesTitle('Priya Shah');

  act(() => device.push.tap(second));
  await seesTitle('Omar Haddad');
  await waitFor(async () => {
    const { items } = await agent.call(notificationsApi.list);
    expect(items.filter(({ readAt }) => readAt).map(({ id }) => id)).toEqual([second.id, first.id]);
  });
});

test('signing out makes the device give up its token', async () => {
  const { push } = await renderApp(await cast.buyer(), '/buyer/account');
  await sees('Sign out');
  expect(push.forget).not.toHaveBeenCalled();
  await press('Sign out');
  await waitFor(() => expect(push.forget).toHaveBeenCalled());
});
