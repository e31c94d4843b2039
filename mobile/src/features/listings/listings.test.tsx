import { links } from '@open-house/contract/core/links';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { cast, renderApp } from '../../../test/render-app';
import { press, sees } from '../../../test/steps';

test('an agent lists a home, pinned only by an exact position', async () => {
  const agent = await cast.agent();
  const { location } = await renderApp(agent, '/listings/new');
  const typed = { 'Street address': '4 Quince Way', City: 'Salem', ZIP: '01970', Price: '725k' };
  for (const [label, text] of Object.entries(typed))
    fireEvent.changeText(await screen.findByLabelText(label), text);

  await press('Take photo');
  await sees(/Camera access is off/);

  location.current.mockResolvedValue({ lat: 42, lng: -70, accuracyMetres: 3000 });
  await press("I'm at the property");
  await sees(/too rough to pin/);
  location.current.mockResolvedValue({ lat: 42.52, lng: -70.89, accuracyMetres: 8 });
  await press("I'm at the property");
  await sees(/pinned where you are standing/);

  await press('Save listing');
  await sees('Invite the seller');
  expect((await agent.call(listingsApi.mine)).items).toMatchObject([
    { zip: '01970', price: '725000', lat: 42.52, status: 'active' },
  ]);
});

test('a buyer runs a search from its link, opens a home and shares it', async () => {
  const city = `Town ${Math.random()}`;
  const listing = await cast.listing(await cast.agent(), { city, address: '8 Larch Close' });
  const device = await renderApp(await cast.buyer(), `/buyer?city=${encodeURIComponent(city)}`);
  fireEvent.press(await screen.findByText(/8 Larch Close/));
  await press('Share');
  const link = device.serverUrl + links.sharedListing(listing.id);
  await waitFor(() => expect(device.sharing.shareText).toHaveBeenCalledWith(link));
});
