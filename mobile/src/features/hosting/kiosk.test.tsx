import { visitsApi } from '@open-house/contract/visits/endpoints';
import { screen } from '@testing-library/react-native';
import { cast, renderApp } from '../../../test/render-app';
import { choose, press, sees, type } from '../../../test/steps';

test('the kiosk takes a guest, outlasts a relaunch, and its PIN leads back to the console', async () => {
  const { agent, event } = await cast.openHouse();
  const device = await renderApp(agent, `/events/${event.id}/console`);
  await press('Kiosk');
  await type('Choose a PIN', '4711');
  await press('Start kiosk');

  await press('Sign in here');
  await press('With my name', 'radio');
  await type('Name', 'Gus Guest');
  choose('Are you working with an agent?', 'No');
  await press('Sign in');
  await sees("You're signed in");
  expect((await agent.call(visitsApi.attendees, { eventId: event.id })).items).toHaveLength(1);

  screen.unmount();
  await renderApp(null, '/', device);
  await press('Leave kiosk');
  expect(screen.queryByText('Gus Guest')).toBeNull();
  await type('PIN', '4711');
  await press('Unlock');
  await sees('Gus Guest');
});
