import { favoritesApi } from '@open-house/contract/favorites/endpoints';
import { rsvpsApi } from '@open-house/contract/rsvps/endpoints';
import { extractText } from 'unpdf';
import {
  choose,
  expect,
  expectAccessible,
  follow,
  sees,
  tap,
  test,
  type,
} from './support/fixtures';
import { download, fillFeedback, typeDoorCode } from './support/steps';

const figure = (page, name) => page.getByRole('group', { name });

async function sharedPdf(page) {
  const { bytes } = await download(page, 'Share as PDF');
  return (await extractText(new Uint8Array(bytes), { mergePages: true })).text;
}

test("acceptance 7: ratings of 4 and 5 show on the seller's open dashboard as 4.5 and 2 visits", async ({
  cast,
  open,
}) => {
  const { seller, listing, event } = await cast.openHouse();
  const page = await open(seller);
  await expect(figure(page, 'Overall')).toHaveText('—Overall');

  const named = await cast.buyer({ displayName: 'Noor Aziz', preapproved: false });
  await named.call(favoritesApi.add, { listingId: listing.id });
  await expect(figure(page, 'Favorite')).toHaveText('1Favorite');
  await named.call(rsvpsApi.save, { eventId: event.id });
  await expect(figure(page, 'RSVP')).toHaveText('1RSVP');
  await cast.checkIn(named, event, { anonymous: false });
  await cast.feedback(named, event, { overall: 4, priceOpinion: 'high' });

  const anonymous = await cast.buyer({ displayName: 'Priya Shah', preapproved: true });
  const phone = await open(anonymous);
  await typeDoorCode(phone, event.checkInCode);
  await tap(phone, 'Check in anonymously');
  await fillFeedback(phone, { stars: 5, comment: 'Wonderful light' });

  await expect(figure(page, 'Overall')).toHaveText('4.5Overall');
  await expect(figure(page, 'Visits')).toHaveText('2Visits');
  await expect(figure(page, 'Preapproved')).toHaveText('50%Preapproved1 of 2 who answered');
  await expect(figure(page, 'Price opinion')).toContainText('Low 0%Fair 50%High 50%');
  await expect(page.getByRole('img', { name: '1 RSVP · 2 visits' })).toBeVisible();

  await tap(page, 'Visitors and feedback', 'link');
  const visitor = page.getByRole('article', { name: `Buyer #${anonymous.anonCode}` });
  await expect(visitor).toContainText(/Wonderful light.*Preapproved/);
  await cast.feedback(anonymous, event, { comment: 'We are making an offer' });
  await expect(visitor).toContainText('We are making an offer');
  await expect(page.locator('body')).not.toContainText('Priya');
  await choose(page, 'Show', 'Charts');
  await sees(page, '1 of 1 preapproved visitor says the price is fair');
  await expectAccessible(page);
});

test('an agent previews, shares and sends a report, and the seller keeps it as it was sent', async ({
  cast,
  open,
}) => {
  const { agent, seller, listing, event } = await cast.openHouse();
  const { agentCode } = await cast.agent({ displayName: 'Daniel Reyes' });
  const buyer = await cast.buyer({ displayName: 'Linh Nguyễn', preapproved: true, agentCode });
  await cast.checkIn(buyer, event, { anonymous: false });
  await cast.feedback(buyer, event, { priceOpinion: 'high', interest: 'strong' });
  for (const guestName of ['Gil', 'Gus', 'Guy']) await cast.addGuest(agent, event, { guestName });
  const sellersPhone = await open(seller, '/seller/reports');
  await sees(sellersPhone, 'No reports yet');

  const page = await open(agent, '/report-builder');
  await follow(page, listing.address);
  await sees(page, '1 of 1 preapproved visitor says the price is high');
  await sees(page, '1 visit · 1 with strong interest');
  await type(page, 'Your note (optional)', 'Time to talk price.');
  await expect(figure(page, "Agent's note")).toContainText('Time to talk price.');
  await choose(page, 'Date range', 'Choose dates');
  await type(page, 'Last day', '2020-01-31');
  await sees(page, "The last day can't be before the first.");
  await type(page, 'First day', '2020-01-01');
  await sees(page, 'Nobody visited on these days.');
  await choose(page, 'Date range', 'Last 7 days');
  await expect(page.getByRole('article')).toHaveCount(3);
  await tap(page, 'Show more');
  await sees(page, 'Linh Nguyễn');
  expect(await sharedPdf(page)).toMatch(/Time to talk price.*Linh Nguyễn/s);
  await tap(page, 'Send to seller');
  await sees(page, 'Report sent to the seller.');

  await cast.addGuest(agent, event);
  const report = sellersPhone.getByRole('link', { name: listing.address });
  await expect(report).toContainText('4 visits');
  await report.click();
  await sees(sellersPhone, 'Time to talk price.');
  await expect(figure(sellersPhone, 'Visits')).toHaveText('4Visits');
  expect(await sharedPdf(sellersPhone)).toContain('Daniel Reyes');

  await tap(page, 'Back');
  await follow(page, listing.address);
  await tap(page, 'History');
  await sees(page, /4 visits · Sent/);
});
