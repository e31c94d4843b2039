import { formatDay } from '@open-house/contract/core/time';
import { fromWallClock } from '@open-house/contract/core/wall-clock';
import { comingDays } from '@open-house/contract/events/days';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import { waitFor } from '@testing-library/react-native';
import { cast, renderApp } from '../../../test/render-app';
import { press, sees } from '../../../test/steps';

test("a requested showing is confirmed live, and goes to the phone's calendar and maps", async () => {
  const agent = await cast.agent();
  const { id, timeZone } = await cast.listing(agent);
  const [, , day] = comingDays(new Date().toISOString(), timeZone, 3);
  const { sharing, otherApps } = await renderApp(
    await cast.buyer(),
    `/listings/${id}/request-showing`,
  );
  await press(formatDay(day, 'UTC'), 'radio');
  await press('2 PM', 'checkbox');
  await press('Send request');
  await sees('Waiting for the listing agent');

  const [request] = (await agent.call(showingsApi.inbox)).items;
  await agent.call(showingsApi.confirm, {
    requestId: request.id,
    slot: fromWallClock(`${day}T14:00`, timeZone),
  });
  await press('Directions');
  expect(otherApps.directions).toHaveBeenCalledWith('12 Elm Street, Cambridge, MA 02139');
  await press('Add to calendar');
  await waitFor(() =>
    expect(sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'Private showing at 12 Elm Street.ics' }),
      'text/calendar',
    ),
  );
});
