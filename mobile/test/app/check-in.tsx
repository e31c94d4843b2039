import { endpointPath } from '@open-house/contract/core/client';
import { messagesApi } from '@open-house/contract/messages/endpoints';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { cast, renderApp } from '../render-app';
import { choose, press, sees, type } from '../steps';

const viewfinder = () => screen.findByTestId('viewfinder');
const attendeesOf = async ({ agent, event }) =>
  (await agent.call(visitsApi.attendees, { eventId: event.id })).items;

async function holdUpToCamera(text) {
  const { onScan } = (await viewfinder()).props;
  act(() => {
    for (let frame = 0; frame < 30; frame += 1) onScan(text);
  });
}

/** Gives the function that lets them go. */
function holdRequests() {
  const { fetch } = globalThis;
  const held = [];
  const spy = jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation((...args) => new Promise((go) => held.push(go)).then(() => fetch(...args)));
  return () => {
    spy.mockRestore();
    for (const go of held) go();
  };
}

/** Fails those whose address has this path. Gives the function that lets them through again. */
function dropRequests(path) {
  const { fetch } = globalThis;
  const spy = jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation((url, request) =>
      url.match(path) ? Promise.reject(new TypeError('No signal')) : fetch(url, request),
    );
  return () => spy.mockRestore();
}

test('thirty scans make one anonymous visit, after a refused code, and its feedback outlasts a restart', async () => {
  const openHouse = await cast.openHouse();
  const buyer = await cast.buyer({ preapproved: true });
  const device = await renderApp(buyer, '/buyer/scan');

  await holdUpToCamera(`${openHouse.event.checkInUrl}-stale`);
  await sees(/That code doesn't match/);
  await press('Scan or type the code');

  await holdUpToCamera(openHouse.event.checkInUrl);
  await press('Check in anonymously');
  await sees(`You're checked in as Buyer #${buyer.anonCode}`);

  choose('Overall', '5 stars');
  await type('Comment (optional)', 'Written on the stairs');
  screen.unmount();

  await renderApp(null, '/buyer/history', device);
  await sees('Finish your feedback');
  const signalReturns = holdRequests();
  await press('Finish your feedback');
  await sees(/This is your draft/).finally(signalReturns);
  choose('Condition', '3 stars');
  choose('The price seems', 'High');
  choose('Your interest', 'Maybe');
  await press('Send feedback');
  await sees('Edit feedback');
  expect([...device.storage.items.keys()].join()).not.toContain('feedback-draft');

  expect(await attendeesOf(openHouse)).toMatchObject([
    {
      label: `Buyer #${buyer.anonCode}`,
      profileSnapshot: { preapproved: true },
      feedback: {
        overall: 5,
        condition: 3,
        priceOpinion: 'high',
        comment: 'Written on the stairs',
      },
    },
  ]);
});

test('a denied camera falls back to the typed code, and a returning signal shares no answer', async () => {
  const openHouse = await cast.openHouse();
  await renderApp(await cast.buyer({ preapproved: true }), '/buyer/scan');
  fireEvent(await viewfinder(), 'blocked', 'denied');
  fireEvent.changeText(screen.getByLabelText('Check-in code'), openHouse.event.checkInCode);
  const signalReturns = holdRequests();
  await press('Continue');
  await sees(/With no signal we couldn't tell/);
  signalReturns();
  await sees('12 Elm Street');
  await press('Check in anonymously');
  await sees(/You're checked in/);
  expect((await attendeesOf(openHouse)).map(({ profileSnapshot }) => profileSnapshot)).toEqual([
    {},
  ]);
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

test('an edit begun before the earlier feedback has loaded keeps what it did not change', async () => {
  const openHouse = await cast.openHouse();
  const buyer = await cast.buyer();
  await cast.checkIn(buyer, openHouse.event);
  const { comment } = await cast.feedback(buyer, openHouse.event, { overall: 4 });
  const device = await renderApp(buyer, '/buyer/scan');
  await viewfinder();
  screen.unmount();

  const signalReturns = holdRequests();
  await renderApp(null, `/feedback?eventId=${openHouse.event.id}`, device);
  await sees(/This replaces it/);
  choose('Overall', '2 stars');
  signalReturns();
  await screen.findByDisplayValue(comment);
  await sees(/This is your draft/);
  const elsewhere = { comment: 'Reworded on a laptop.' };
  await cast.feedback(buyer, openHouse.event, { overall: 4, ...elsewhere });
  await screen.findByDisplayValue(elsewhere.comment);
  await press('Send feedback');
  await waitFor(async () =>
    expect(await attendeesOf(openHouse)).toMatchObject([
      { feedback: { overall: 2, ...elsewhere } },
    ]),
  );
});

test('with no signal, an edit starts from the feedback that the history shows', async () => {
  const openHouse = await cast.openHouse();
  const buyer = await cast.buyer();
  await cast.checkIn(buyer, openHouse.event);
  const { comment } = await cast.feedback(buyer, openHouse.event, { overall: 4 });
  await renderApp(buyer, '/buyer/history');
  await sees('Edit feedback');

  const signalReturns = dropRequests(`/events/${openHouse.event.id}`);
  await press('Edit feedback');
  await screen.findByDisplayValue(comment).finally(signalReturns);
  choose('Overall', '2 stars');
  await press('Send feedback');
  await waitFor(async () =>
    expect(await attendeesOf(openHouse)).toMatchObject([{ feedback: { overall: 2, comment } }]),
  );
});

test('feedback that went out just before the signal did is what an edit starts from, after a restart too', async () => {
  const { event } = await cast.openHouse();
  const buyer = await cast.buyer();
  await cast.checkIn(buyer, event);
  const device = await renderApp(buyer, '/buyer/history');
  await press('Leave feedback');
  await type('Comment (optional)', 'Sent from the porch');
  choose('Overall', '5 stars');
  choose('Condition', '3 stars');
  choose('The price seems', 'High');
  choose('Your interest', 'Maybe');

  const signalReturns = dropRequests(/doorstep|history/);
  try {
    await press('Send feedback');
    await waitFor(() =>
      expect(device.storage.items.get(`account:${buyer.id}:queries`)).toContain('from the porch'),
    );
    await waitFor(() =>
      expect([...device.storage.items.keys()].join()).not.toMatch(/draft|outbox/),
    );
    screen.unmount();
    await renderApp(null, '/buyer/history', device);
    await press('Leave feedback');
    await screen.findByDisplayValue('Sent from the porch');
  } finally {
    signalReturns();
  }
});

test('a draft begun before its visit is known is found from the history', async () => {
  const { event } = await cast.openHouse();
  const buyer = await cast.buyer();
  await cast.checkIn(buyer, event);
  const signalReturns = dropRequests(`/events/${event.id}`);
  const device = await renderApp(buyer, `/feedback?eventId=${event.id}`);
  await type('Comment (optional)', 'Written in the cellar');
  screen.unmount();
  signalReturns();

  await renderApp(null, '/buyer/history', device);
  await press('Finish your feedback');
  await screen.findByDisplayValue('Written in the cellar');
});

test('a question to the host waits for its check-in', async () => {
  const { agent, event } = await cast.openHouse();
  await renderApp(await cast.buyer(), '/buyer/scan');
  await holdUpToCamera(event.checkInUrl);
  const signalReturns = dropRequests(endpointPath(visitsApi.checkIn, { eventId: event.id }));
  await press('Check in anonymously');
  await press('Ask the host');
  await type('Message', 'Is the cellar dry?');
  await press('Send');
  await sees('Waiting for a signal').finally(signalReturns);

  await waitFor(async () =>
    expect((await agent.call(messagesApi.inbox)).items).toMatchObject([
      { lastMessage: { text: 'Is the cellar dry?' } },
    ]),
  );
  await screen.findByRole('button', { name: 'Conversation settings' });
});
