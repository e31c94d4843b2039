import { DAY, later } from '@open-house/contract/core/time';
import { toWallClock } from '@open-house/contract/core/wall-clock';
import { offerLinksApi } from '@open-house/contract/offer-links/endpoints';
import { offersApi } from '@open-house/contract/offers/endpoints';
import { pdfOf } from '../server/src/files/pdf.test-data';
import { expect, expectAccessible, follow, sees, shown, tap, test, type } from './support/fixtures';
import { download, pickFiles } from './support/steps';

const inTwoDays = ({ timeZone }) => toWallClock(later(new Date().toISOString(), 2 * DAY), timeZone);
const signedPdf = async () => ({
  name: 'signed.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from(await pdfOf('Signed').arrayBuffer()),
});
const press = (page, words) => shown(page, words).first().click();

test("an agent prices the sale and calls for offers, and a buyer's agent sends one", async ({
  cast,
  open,
}) => {
  const owner = await cast.agent();
  const listing = await cast.listing(owner);
  const agent = await open(owner, `/listings/${listing.id}/manage`);
  await follow(agent, 'Net sheet');
  await press(agent, 'Listing commission');
  await type(agent, 'Your figure', '2.5');
  await tap(agent, 'Save');
  await sees(agent, '$485,220');
  await tap(agent, 'Confirm the county');
  await type(agent, 'County', 'barnstable');
  await tap(agent, 'Confirm');
  await sees(agent, 'Barnstable County');
  await type(agent, 'Sale price', '600k');
  await sees(agent, '$581,112');
  await expectAccessible(agent);

  await agent.goBack();
  await tap(agent, 'Offers', 'link');
  await follow(agent, 'Call for offers');
  await type(agent, 'Offers are due', inTwoDays(listing));
  await type(agent, 'Instructions (optional)', 'Include proof of funds.');
  await tap(agent, 'Announce the deadline');
  await sees(agent, 'No open offers');

  const rep = await open(await cast.agent({ displayName: 'Robin Rep' }), `/listings/${listing.id}`);
  await sees(rep, 'Include proof of funds.');
  await tap(rep, 'Send an offer');
  await press(rep, "A client who isn't on the app");
  await sees(rep, '760 CMR 74.00');
  await type(rep, "Buyer's name", 'Omar Haddad');
  await type(rep, 'Price', '510,000');
  await expectAccessible(rep);
  await tap(rep, 'Send the offer');
  await pickFiles(rep, 'Attach a PDF', await signedPdf());

  await follow(agent, 'Offer A');
  await sees(agent, 'signed.pdf');
  await press(agent, 'Record a counter');
  await type(agent, 'Price', '520000');
  await tap(agent, 'Record the counter');
  await sees(rep, 'Price: $520,000 (was $510,000)');
  await follow(rep, "Enter the buyer's revision");
  await tap(rep, 'Send the revision');
  await sees(agent, 'Net to seller, at $520,000');
});

test('the seller compares, the winner falls through, and the backup is one tap away', async ({
  cast,
  open,
}) => {
  const house = await cast.openHouse();
  const listingId = house.listing.id;
  await house.agent.call(offersApi.send, {
    listingId,
    buyerName: 'Ann Ames',
    price: '520000',
    credits: '20000',
  });
  const { url } = await house.agent.call(offerLinksApi.share, { listingId, recipient: 'Olga' });
  const outsider = await open(null, url, { javaScriptEnabled: false });
  await type(outsider, 'Your name', 'Olga Outside');
  await type(outsider, 'Your email or mobile number', '617 555 0188');
  await type(outsider, "Buyer's name", 'Lin Chen');
  await type(outsider, 'Price', '$505,000');
  await tap(outsider, 'Send the offer');
  await outsider.getByLabel('PDF, up to').setInputFiles(await signedPdf());
  await tap(outsider, 'Attach it');
  await sees(outsider, 'PDF attached');

  const seller = await open(house.seller, '/seller');
  await follow(seller, 'Offers and net sheet');
  await expect(seller.getByRole('columnheader', { name: 'Offer B' })).toContainText(
    'Highest net$502,697.20',
  );
  await expectAccessible(seller);
  expect((await download(seller, 'Comparison as a PDF', 'link')).name).toBe(
    'Offers on 12 Elm Street.pdf',
  );

  const agent = await open(house.agent, `/listings/${listingId}/offers`);
  await tap(agent, 'Ask for best and final');
  await type(agent, 'Answer by', inTwoDays(house.listing));
  await tap(agent, 'Ask them');
  await follow(agent, /Offer B.*Best and final asked/);
  await press(agent, 'Keep as a backup');
  await tap(agent, 'Keep it');
  await sees(agent, 'Kept as a backup');
  await agent.goBack();
  await follow(agent, 'Offer A');
  await tap(agent, 'Record acceptance');
  await tap(agent, 'Start the closing');
  await press(agent, 'The sale fell through');
  await tap(agent, 'End it and stay under offer');
  await tap(agent, 'Accept Offer B');
  await sees(agent, 'Lin Chen');
  await outsider.reload();
  await sees(outsider, 'Accepted');
});
