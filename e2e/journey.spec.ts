import { grantAdmin } from '../server/src/features/accounts/grant-admin';
import {
  choose,
  expect,
  follow,
  sees,
  shown,
  tap,
  testAlone as test,
  type,
} from './support/fixtures';
import { fillFeedback, qrCodeOn, signUp } from './support/steps';

const ADDRESS = '48 Linden Street';

async function joinAsBuyer(page, name) {
  const email = await signUp(page, 'Buyer', name);
  await follow(page, /^No agent/, 'radio');
  await tap(page, 'Continue');
  await choose(page, 'Preapproved for a loan?', 'Yes');
  await tap(page, 'Save');
  return email;
}

test('from an empty database, by tapping alone: an agent opens the doors, and an anonymous visit reaches host and seller live', async ({
  server,
  open,
}) => {
  const [host, admin, seller] = await Promise.all([open(null), open(null), open(null)]);

  await test.step('an agent applies and is verified', async () => {
    await signUp(host, 'Agent', 'Maya Okafor');
    await choose(host, 'State', 'MA');
    await type(host, 'License number', '9541373');
    await type(host, 'Listing-service member ID', 'MA20417');
    await type(host, 'Brokerage', 'Harbor & Elm Realty');
    await type(host, 'Work phone', '617 555 0112');
    await tap(host, 'Submit for verification');
    await tap(host, 'Done');
    await tap(host, 'Listings', 'tab');
    await sees(host, 'Verification required');

    const email = await joinAsBuyer(admin, 'Avery Stone');
    await sees(admin, 'No homes match; widen your filters.');
    // The one step with no screen: only an operator's command makes an admin.
    await grantAdmin(server.db, email);
    await admin.reload();
    await tap(admin, 'Account', 'tab');
    await follow(admin, /^Admin/);
    await follow(admin, /^Verification queue/);
    await tap(admin.getByRole('group', { name: 'Maya Okafor' }), 'Verify');
  });

  await test.step('the agent lists a home and links its seller', async () => {
    await tap(host, 'New listing');
    await type(host, 'Street address', ADDRESS);
    await type(host, 'City', 'Cambridge');
    await type(host, 'ZIP', '02139');
    await type(host, 'Price', '$850,000');
    await tap(host, 'Publish listing');
    await tap(host, 'Invite a seller');
    const code = await shown(host, /^[A-Z\d]{8}$/).textContent();

    await signUp(seller, 'Seller', 'Helen Walsh');
    await tap(seller, 'Enter my invitation code');
    await type(seller, 'Invitation code', code);
    await tap(seller, 'Link my home');
    await expect(seller.getByRole('group', { name: 'Visit' })).toHaveText('0Visits');
  });

  const reloads = [];
  for (const page of [host, seller]) page.on('load', () => reloads.push(page.url()));

  await test.step('the doors open, and a buyer finds the home, scans and leaves feedback', async () => {
    await tap(host, 'Schedule an event');
    await tap(host, 'Start now');
    const camera = await qrCodeOn(host).screenshot({
      style: '[data-sonner-toaster] { display: none }',
    });

    const buyer = await open(null, '/', { camera });
    await joinAsBuyer(buyer, 'Priya Shah');
    await type(buyer, 'Place or address', 'camb');
    await tap(buyer, 'Cambridge, MA', 'link');
    await follow(buyer, ADDRESS);
    await sees(buyer, /^Live$/);
    await tap(buyer, 'Back');
    await tap(buyer, 'Check in', 'tab');
    await tap(buyer, 'Check in anonymously');
    await expect(host.getByRole('article', { name: /^Buyer #/ })).toContainText('Preapproved');
    await expect(seller.getByRole('group', { name: 'Visit' })).toHaveText('1Visit');
    await fillFeedback(buyer, { stars: 5, comment: 'We loved the porch.' });
  });

  await expect(seller.getByRole('group', { name: 'Overall' })).toHaveText('5.0Overall');
  await tap(seller, 'Visitors and feedback', 'link');
  for (const page of [host, seller]) {
    await expect(page.getByRole('article', { name: /^Buyer #/ })).toContainText('loved the porch');
    await expect(page.locator('body')).not.toContainText(/Priya|Shah/);
  }
  expect(reloads).toEqual([]);
});
