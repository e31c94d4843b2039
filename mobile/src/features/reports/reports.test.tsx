import { reportsApi } from '@open-house/contract/reports/endpoints';
import { waitFor } from '@testing-library/react-native';
import { cast, renderApp } from '../../../test/render-app';
import { press, sees } from '../../../test/steps';

test("a seller sees the dashboard's figures, and hands a report's PDF to the share sheet", async () => {
  const { agent, seller, listing, event } = await cast.openHouse();
  const buyer = await cast.buyer();
  await cast.checkIn(buyer, event);
  await cast.feedback(buyer, event, { overall: 5 });
  await agent.call(reportsApi.send, { listingId: listing.id });

  const { sharing } = await renderApp(seller, '/seller');
  await sees('5.0');
  await press('Reports', 'tab');
  await press(/1 visit · Sent/, 'link');
  await press('Share as PDF');

  await waitFor(() => expect(sharing.shareFile).toHaveBeenCalled());
  const [[{ name, bytes }, mediaType]] = sharing.shareFile.mock.calls;
  expect(name).toMatch(/^Seller report for 12 Elm Street .*\.pdf$/);
  expect(String.fromCharCode(...bytes.slice(0, 4))).toBe('%PDF');
  expect(mediaType).toBe('application/pdf');
});
