import { visitsApi } from '@open-house/contract/visits/endpoints';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { cast, renderApp } from '../../../test/render-app';
import { choose, press, sees } from '../../../test/steps';

const viewfinder = () => screen.findByTestId('viewfinder');
const attendeesOf = async ({ agent, event }) =>
  (await agent.call(visitsApi.attendees, { eventId: event.id })).items;

async function holdUpToCamera(text) {
  const { onScan } = (await viewfinder()).props;
  act(() => {
    for (let frame = 0; frame < 30; frame += 1) onScan(text);
  });
}

test('thirty scans make one anonymous visit, after a refused code, and feedback follows', async () => {
  const openHouse = await cast.openHouse();
  const buyer = await cast.buyer({ preapproved: true });
  await renderApp(buyer, '/buyer/scan');

  await holdUpToCamera(`${openHouse.event.checkInUrl}-stale`);
  await sees(/That code doesn't match/);
  await press('Scan or type the code');

  await holdUpToCamera(openHouse.event.checkInUrl);
  await press('Check in anonymously');
  await sees(`You're checked in as Buyer #${buyer.anonCode}`);

  choose('Overall', '5 stars');
  choose('Condition', '3 stars');
  choose('The price seems', 'High');
  choose('Your interest', 'Maybe');
  await press('Send feedback');
  await viewfinder();

  expect(await attendeesOf(openHouse)).toMatchObject([
    {
      label: `Buyer #${buyer.anonCode}`,
      profileSnapshot: { preapproved: true },
      feedback: { overall: 5, condition: 3, priceOpinion: 'high' },
    },
  ]);
});

test('a denied camera falls back to the typed code', async () => {
  const openHouse = await cast.openHouse();
  await renderApp(await cast.buyer(), '/buyer/scan');
  fireEvent(await viewfinder(), 'blocked', 'denied');
  fireEvent.changeText(screen.getByLabelText('Check-in code'), openHouse.event.checkInCode);
  await press('Continue');
  await press('Check in anonymously');
  await sees(/You're checked in/);
  expect(await attendeesOf(openHouse)).toHaveLength(1);
});

test('"I\'m here" refuses an approximate position and takes an exact one', async () => {
  const place = { lat: 25 + Math.random() * 20, lng: -80 + Math.random() * 10 };
  const openHouse = await cast.openHouse(place);
  const { location } = await renderApp(await cast.buyer(), '/buyer/scan');

  location.current.mockResolvedValue({ ...place, accuracyMeters: 3000 });
  await press("I'm here");
  await sees(/only approximate/);

  location.current.mockResolvedValue({ ...place, accuracyMeters: 10 });
  await press("I'm here");
  await press('Check in anonymously');
  await sees(/You're checked in/);
  expect(await attendeesOf(openHouse)).toHaveLength(1);
});
