import { closingsApi } from '@open-house/contract/closings/endpoints';
import { complianceApi } from '@open-house/contract/compliance/endpoints';
import { waitFor } from '@testing-library/react-native';
import { cast, renderApp } from '../../../test/render-app';
import { press, sees } from '../../../test/steps';

test('an agent accepts an offer, ticks a step and records a correction', async () => {
  const { agent, listing } = await cast.openHouse();
  await renderApp(agent, `/listings/${listing.id}/closing`);
  await press('Offer accepted');
  await press('Home inspection', 'checkbox');
  await press('Update');
  await press('Add a correction');
  await press('Changed loan product', 'radio');
  await press('Save');
  await sees('Closing tracker');

  const { closing } = await agent.call(closingsApi.ofListing, { listingId: listing.id });
  expect(closing.milestones[0]).toMatchObject({ title: 'Home inspection', done: true });
  expect(closing.mortgage.corrections).toEqual([{ reason: 'product' }]);
});

test('a PDF over 20 MB is refused before it is sent, and a notice is marked as posted', async () => {
  const { agent, listing } = await cast.openHouse();
  const { picker } = await renderApp(agent, `/listings/${listing.id}/disclosures`);
  picker.chooseDocument.mockResolvedValue([{ name: 'scan.pdf', bytes: 21 * 1024 * 1024 }]);
  await press(/Agency notice on display/, 'link');
  await press('Attach a PDF');
  await sees(/That file is over 20 MB/);

  await press('Mark as posted');
  await press('Add to the record');
  await waitFor(async () => {
    const { items } = await agent.call(complianceApi.checklist, { listingId: listing.id });
    expect(items.filter(({ delivered }) => delivered)).toMatchObject([{ status: 'posted' }]);
  });
});
