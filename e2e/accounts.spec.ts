import { randomInt, randomUUID } from 'node:crypto';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import { PASSWORD } from '../dev/people';
import { provePhone } from '../server/src/features/accounts/codes.test-data';
import {
  choose,
  expect,
  expectAccessible,
  follow,
  sees,
  shown,
  tap,
  test,
  type,
} from './support/fixtures';
import { signUp, typeShownCode } from './support/steps';

const ABOVE_A_SHEET = [10, 10];

async function resetOnScreen(page, email) {
  await tap(page, 'Sign in');
  await type(page, 'Email', email);
  await tap(page, 'Forgot your password?');
  await sees(page, "We'll email you a code");
  await tap(page, 'Email me a code');
  await typeShownCode(page);
  await type(page, 'New password', 'a new password');
  await tap(page, 'Save and sign in');
}

test('an agent signs up, is rejected, applies again, is verified and is unlocked live', async ({
  cast,
  open,
}) => {
  const name = `Morgan Castellanos-Whitfield ${randomInt(1000)}`;
  const admin = await open(await cast.admin(), '/buyer/account');
  await follow(admin, /^Admin/);
  await sees(admin, 'MA, CT, RI');
  await follow(admin, 'Verification queue');

  const phone = await open(null);
  await sees(phone, 'Free for buyers and sellers');
  // With the server's list out of reach, the built-in one is offered.
  await phone.route('**/api/settings/agent_regions', (request) => request.abort());
  await signUp(phone, 'Agent', name);
  await choose(phone, 'State', 'VT');
  await type(phone, 'License number', '0820134');
  await type(phone, 'Listing-service member ID', 'VT2210');
  await type(phone, 'Brokerage', 'Green Mountain Homes');
  await type(phone, 'Work phone', '802 555 0133');
  await tap(phone, 'Submit for verification');
  await sees(phone, "We're checking your license");

  const application = admin.getByRole('group', { name });
  await expect(application).toContainText('0820134');
  await tap(application, 'Reject');
  await type(admin, 'Reason', 'That number is a digit short.');
  await admin.mouse.click(...ABOVE_A_SHEET);
  await tap(admin, 'Send rejection');
  await sees(phone.getByRole('main'), 'That number is a digit short.');
  await expectAccessible(phone);

  await tap(phone, 'Apply again');
  await type(phone, 'License number', '08201345');
  await tap(phone, 'Submit for verification');
  await tap(phone, 'Done');
  await tap(phone, 'More', 'tab');
  await sees(phone, 'Pending');
  await follow(phone, 'Seller reports');
  await sees(phone, 'Verification required');

  await expect(application).toContainText('08201345');
  await tap(application, 'Verify');
  await expect(shown(phone, 'Verification required')).toHaveCount(0);

  await tap(admin, 'Back');
  await follow(admin, 'Agent regions');
  await tap(admin, 'Wyoming', 'checkbox');
  await tap(admin, 'Save regions');
  await sees(admin, 'FL, WY');

  await tap(phone, 'Back');
  await sees(phone, /^Verified$/);
  await follow(admin, /^People/);
  await type(admin, 'Search people', name.toLowerCase());
  await follow(admin, name);
  await choose(admin, 'Role', 'Seller');
  await sees(admin, 'A listing that no team or co-agent takes over is withdrawn');
  await expectAccessible(admin);
  await tap(admin, 'Change role');
  await expect(phone.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
});

test('a buyer joins by phone, sees an agent before linking, and in the end deletes the account', async ({
  cast,
  open,
}) => {
  const { agent: host, event } = await cast.openHouse();
  const { agentCode } = await cast.agent({ displayName: 'Daniel Reyes' });
  const attendees = async () => (await host.call(visitsApi.attendees, { eventId: event.id })).items;
  const phone = await open(null, `/check-in?eventId=${event.id}&qrToken=${event.qrToken}`);
  await tap(phone, 'Create account');
  await sees(phone, 'Use a phone number');
  await tap(phone, 'Use a phone number');
  await sees(phone, /you agree to get it by text .* STOP to opt out/);
  await type(phone, 'Mobile number', `(413) 555-${randomInt(1000, 10_000)}`);
  await tap(phone, 'Text me a code');
  await typeShownCode(phone);
  await expectAccessible(phone);
  await tap(phone, 'Continue');
  await follow(phone, /^Buyer/, 'radio');
  await type(phone, 'Full name', 'Priya Shah');
  await tap(phone, 'Create account');

  await tap(phone, 'Continue');
  await sees(phone, 'Choose one.');
  await follow(phone, 'I have an agent code', 'radio');
  await type(phone, 'Agent code', 'AAAAAA');
  await tap(phone, 'Find my agent');
  await sees(phone, 'No verified agent has that code.');
  await type(phone, 'Agent code', agentCode.toLowerCase());
  await expect(phone.getByRole('alert')).toHaveCount(0);
  await tap(phone, 'Find my agent');
  await sees(phone, 'Daniel Reyes');
  await sees(phone, 'Your favorites, likes, dislikes and notes');
  await expectAccessible(phone);
  await phone.context().setOffline(true);
  await tap(phone, 'Link this agent');
  await sees(phone.getByRole('dialog'), 'This needs a connection.');
  await phone.context().setOffline(false);
  await tap(phone, 'Link this agent');
  await choose(phone, 'Preapproved for a loan?', 'Yes');
  await type(phone, 'Down payment', '60k');
  await tap(phone, 'Save');

  await tap(phone, 'With my name', 'radio');
  await tap(phone, 'Check in with my name');
  await tap(phone, 'Later');
  const visit = {
    profileSnapshot: { preapproved: true, downPayment: '60000' },
    buyerAgent: { name: 'Daniel Reyes' },
  };
  await expect.poll(attendees).toMatchObject([{ ...visit, label: 'Priya Shah' }]);

  await tap(phone, 'Account', 'tab');
  await sees(phone, '2 of 5 questions answered');
  await follow(phone, 'Anonymous code');
  const firstCode = await shown(phone, 'Buyer #').textContent();
  await tap(phone, 'Take a new code');
  await tap(phone, 'Change my code');
  await expect(shown(phone, 'Buyer #')).not.toHaveText(firstCode);
  await tap(phone, 'Back');

  await follow(phone, /^Your agent/);
  await sees(phone, 'What they see');
  await tap(phone, 'End the link');
  await tap(phone, 'End link');
  await follow(phone, 'Your agent No agent');
  await follow(phone, "My agent isn't on the app", 'radio');
  await type(phone, "Agent's name", 'Nora Quinn');
  await type(phone, "Agent's phone", '781-555-0164');
  await tap(phone, 'Save');
  await sees(phone, 'Nora Quinn');

  await follow(phone, /^Settings/);
  await follow(phone, 'Delete account');
  await sees(phone, "stays in the broker's record");
  await tap(phone, 'Delete my account');
  await tap(phone, 'Delete for good');
  await sees(phone, 'Free for buyers and sellers');
  expect(await attendees()).toMatchObject([{ ...visit, label: 'Former user' }]);
});

test('a seller signs up, proves a number, edits their details and starts buying', async ({
  open,
}) => {
  const email = `${randomUUID()}@example.test`;
  const phone = await open(null);
  await signUp(phone, 'Seller', 'Helen Walsh');
  await sees(phone, 'Hear what buyers think');
  await expectAccessible(phone);
  await tap(phone, "I don't have one yet");
  await tap(phone, 'Account', 'tab');
  await sees(phone, 'Link a home');

  await follow(phone, 'Switch to buying');
  await follow(phone, /^No agent/, 'radio');
  await tap(phone, 'Continue');
  await tap(phone, 'Skip for now');
  await expect(phone.getByRole('tab', { name: 'Check in' })).toBeVisible();
  await tap(phone, 'Account', 'tab');
  await follow(phone, /^Settings/);

  await follow(phone, /^Name/);
  await type(phone, 'Full name', 'Helen Walsh-Ortiz');
  const leaving = phone.goBack();
  await sees(phone, 'Discard your changes?');
  await tap(phone, 'Not now');
  // She moves on before a slow save is answered, which must not close her next screen.
  const slowSave = new Promise((hold) =>
    phone.route('**/api/me', (route) =>
      route.request().method() === 'PATCH' ? hold(route) : route.continue(),
    ),
  );
  await tap(phone, 'Save');
  const request = await slowSave;
  await tap(phone, 'Back');
  await leaving;
  await follow(phone, 'Email and password');
  await request.continue();
  await expect(phone.getByText('Helen Walsh-Ortiz').first()).toBeAttached();
  await type(phone, 'Email', email);
  await type(phone, 'Current password', PASSWORD);
  await tap(phone, 'Save');
  await sees(phone, 'Is this address yours?');
  await tap(phone, 'Not now');
  await sees(phone, 'becomes your email once you confirm it');
  await tap(phone, 'Confirm my email');
  await tap(phone, 'Email me a code');
  await typeShownCode(phone);
  await expectAccessible(phone);
  await tap(phone, 'Confirm email');
  await follow(phone, /^Phone number/);
  await type(phone, 'Mobile number', '508.555.0121');
  await tap(phone, 'Text me a code');
  await typeShownCode(phone);
  await tap(phone, 'Confirm number');
  await sees(phone, 'Helen Walsh-Ortiz');
  await sees(phone, '(508) 555-0121');

  await tap(phone, 'Sign out');
  await resetOnScreen(phone, email.toUpperCase());
  await expect(phone.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
});

test('a reset through an unproved address asks about each link before it works again', async ({
  cast,
  open,
}) => {
  const { agentCode } = await cast.agent({ displayName: 'Daniel Reyes' });
  const maker = await cast.buyer({ agentCode });
  await provePhone(maker, '508-555-0134');
  const phone = await open(null);
  await resetOnScreen(phone, maker.email);
  await sees(phone, 'someone else could have set up this account');
  await expectAccessible(phone);
  await tap(phone.getByRole('group', { name: '(508) 555-0134' }), 'Remove');
  await tap(phone, 'Decide later');
  await tap(phone, 'Account', 'tab');
  await sees(phone, 'No agent');

  await tap(phone, 'Review them');
  await tap(phone.getByRole('group', { name: 'Daniel Reyes' }), 'Turn back on');
  await tap(phone, 'Continue');
  await sees(phone, 'Daniel Reyes');
  await follow(phone, /^Settings/);
  await sees(phone, 'Add one to sign in by text');
});

test('with no sender, phone sign-in and password reset are not offered @variant', async ({
  server,
  open,
}) => {
  const { channels } = server.codeSender;
  server.codeSender.channels = [];
  try {
    const phone = await open(null, '/phone-sign-in');
    await sees(phone, 'Not available here');
    await tap(phone, 'Back');
    await tap(phone, 'Sign in');
    await sees(phone, 'Welcome back');
    await expect(shown(phone, /phone number|Forgot/)).toHaveCount(0);
  } finally {
    server.codeSender.channels = channels;
  }
});
