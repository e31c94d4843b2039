import { visitsApi } from '@open-house/contract/visits/endpoints';
import { SENDING_DELAY_MS } from '@open-house/contract/visits/original-time';
import { expect, expectAccessible, sees, shown, tap, test, type } from './support/fixtures';
import { fillFeedback, openInstalled, typeDoorCode } from './support/steps';

const attendeesOf = async ({ agent, event }) =>
  (await agent.call(visitsApi.attendees, { eventId: event.id })).items;
const now = () => new Date().toISOString();

test('acceptance 10: feedback made offline survives a restart, and is stored with its original time', async ({
  cast,
  open,
}) => {
  const openHouse = await cast.openHouse();
  const phone = await openInstalled(open, await cast.buyer({ preapproved: true }), '/buyer/scan');
  await phone.context().setOffline(true);
  await phone.reload();
  await sees(phone, 'Offline');

  await typeDoorCode(phone, 'AAAAAA');
  await sees(phone, 'your answers start held back');
  await tap(phone, 'Check in anonymously');
  await sees(phone, 'Check-in saved on this phone');
  await tap(phone, 'Later');
  await tap(phone, 'History', 'tab');
  await tap(phone, 'Leave feedback');
  const before = now();
  await fillFeedback(phone, { stars: 5, comment: 'No signal in the cellar.' });
  await sees(phone, 'Offline · 2 waiting to send');
  const after = now();
  await phone.reload();
  await sees(phone, 'Offline · 2 waiting to send');
  await expect.poll(() => Date.now() - Date.parse(after)).toBeGreaterThan(SENDING_DELAY_MS);

  // The code was mistyped, which only the server can know. Neither entry is lost for it.
  await phone.context().setOffline(false);
  await shown(phone, '1 entry not accepted').click();
  await sees(phone, 'Code AAAAAA');
  await sees(phone, 'No signal in the cellar.');
  await expectAccessible(phone);
  await tap(phone, 'Correct the code');
  await expect(phone.getByLabel('Check-in code').filter({ visible: true })).toHaveValue('AAAAAA');
  await type(phone, 'Check-in code', openHouse.event.checkInCode);
  await tap(phone, 'Continue');
  await sees(phone, 'Everything is sent');

  const [{ checkedInAt, feedback }] = await attendeesOf(openHouse);
  expect(feedback).toMatchObject({ overall: 5, comment: 'No signal in the cellar.' });
  const times = [checkedInAt, before, feedback.createdAt, after];
  expect(times).toEqual(times.toSorted());
});

test('anonymous feedback made offline never joins an earlier check-in by name unasked', async ({
  cast,
  open,
}) => {
  const [openHouse, buyer] = await Promise.all([cast.openHouse(), cast.buyer()]);
  await cast.checkIn(buyer, openHouse.event, { anonymous: false });
  const phone = await open(buyer, '/buyer/scan');
  await phone.route('**/api/check-in-codes/**', (route) => route.abort());
  await typeDoorCode(phone, openHouse.event.checkInCode);
  await tap(phone, 'Check in anonymously');
  await fillFeedback(phone, { comment: 'It smells damp.' });
  await sees(phone, '2 waiting to send');

  await phone.unrouteAll();
  await phone.goto('/outbox');
  await sees(phone, 'Already checked in');
  await sees(phone, 'Nobody has seen this.');
  await tap(phone, 'Dismiss');
  await tap(phone.getByRole('dialog'), 'Dismiss');
  await tap(phone, 'Send anyway');
  await sees(phone, 'will see your name');
  expect(await attendeesOf(openHouse)).toMatchObject([{ feedback: null }]);
  await tap(phone, 'Send feedback');
  await sees(phone, 'Everything is sent');
  expect(await attendeesOf(openHouse)).toMatchObject([
    { feedback: { comment: 'It smells damp.' } },
  ]);
});

test('on a weak signal, a lost reply makes one visit and a request cut by a restart is sent again', async ({
  cast,
  open,
}) => {
  const openHouse = await cast.openHouse();
  const buyer = await cast.buyer();
  const { id, qrToken } = openHouse.event;
  const phone = await open(buyer, `/check-in?eventId=${id}&qrToken=${qrToken}`);

  await phone.route('**/api/events/*/visits', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await tap(phone, 'Check in anonymously');
  await sees(phone, `You're checked in as Buyer #${buyer.anonCode}`);

  let isHanging = true;
  await phone.route('**/api/events/*/feedback', (route) => isHanging || route.continue());
  await fillFeedback(phone);
  await sees(phone, '1 waiting to send');
  expect(await attendeesOf(openHouse)).toMatchObject([{ feedback: null }]);
  const restartedAt = now();
  isHanging = false;
  await phone.reload();

  await expect.poll(() => attendeesOf(openHouse)).toMatchObject([{ feedback: { overall: 4 } }]);
  expect((await attendeesOf(openHouse))[0].feedback.createdAt < restartedAt).toBe(true);
  await expect(shown(phone, /waiting to send|not accepted/)).toHaveCount(0);
});

test('the comment and its button stay in reach with the keyboard up, and typed text is not lost', async ({
  cast,
  open,
}) => {
  const { event } = await cast.openHouse();
  const phone = await open(await cast.buyer(), '/buyer/scan');
  await typeDoorCode(phone, event.checkInCode);
  await tap(phone, 'Check in anonymously');
  await type(phone, 'Comment (optional)', 'Half a thought');

  // What a keyboard leaves of a small phone.
  await phone.setViewportSize({ width: 320, height: 300 });
  const comment = phone.getByLabel('Comment (optional)');
  await comment.scrollIntoViewIfNeeded();
  await expect(comment).toBeInViewport({ ratio: 0.9 });
  await expect(phone.getByRole('button', { name: 'Send feedback' })).toBeInViewport({ ratio: 1 });

  await tap(phone, 'Later');
  await sees(phone, 'Kept as a draft');
  await tap(phone, 'Finish your feedback');
  await expect(comment).toHaveValue('Half a thought');
});
