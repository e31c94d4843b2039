import { listingDetailsApi } from '@open-house/contract/listing-details/endpoints';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import { csvOf, openHouse } from '../server/src/features/listing-imports/files.test-data';
import { expect, expectAccessible, sees, tap, test } from './support/fixtures';
import { pickFiles } from './support/steps';

const pickFile = (page, content) =>
  pickFiles(page, 'Choose a file', {
    name: 'export.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });

async function answer(page, question, option) {
  await page.getByRole('link', { name: question }).first().click();
  await page.getByRole('radio', { name: option }).click();
}

const home = (Address, Wanted, cells) => ({ Address, Wanted, 'List Price': undefined, ...cells });

test('an agent corrects an import in its preview, and a second file keeps their edit until they say', async ({
  cast,
  open,
  server,
}) => {
  const agent = await cast.agent();
  const page = await open(agent, '/import-listings');
  let filesSent = 0;
  page.on('request', (request) => {
    if (request.headers()['content-type']?.startsWith('multipart/')) filesSent += 1;
  });
  await pickFile(page, 'Address,Price\n');
  await sees(page, 'That file has no rows.');

  const nextYear = new Date().getFullYear() + 1;
  await pickFile(
    page,
    csvOf(
      home('5 Ash Court', '$610,000', openHouse(`June-14-${nextYear} 01:00 PM`, '3 PM')),
      // A known ZIP would give the state away.
      home('7 Ash Court', '$640,000', { Status: 'CS', State: '', Zip: '02198' }),
      home('Space 12', '$40,000', { 'Property Type': 'Parking' }),
    ),
  );
  await expect(page.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();
  await answer(page, /^Price/, 'Wanted');
  await answer(page, 'No state', 'Massachusetts');
  await answer(page, 'Status “CS”', 'Under offer');
  await sees(page, '$640,000 · 3 bd · 2 ba · Under offer');
  await sees(page, new RegExp(`Open house \\w+, Jun 14, ${nextYear} · 1–3\\sPM`));
  await expectAccessible(page);
  await tap(page, 'Import 2 listings');
  await sees(page, 'Import finished');
  await expect(page.getByRole('group', { name: 'Skipped rows' })).toContainText(
    'A parking space, not a home.Row 4',
  );
  expect(filesSent).toBe(2);
  await tap(page, 'See your listings');
  await sees(page, '7 Ash Court');

  const { items } = await agent.call(listingsApi.mine, { matching: '5 Ash' });
  const listingId = items[0].id;
  await agent.call(listingsApi.update, { listingId, price: '599000' });
  await page.goto('/import-listings');
  await pickFile(page, 'MLS #;Price\n7301001;610000\n7301002;625000\n');
  await sees(page, 'Price stays $599,000. The file says $610,000.');
  await sees(page, 'Price: $640,000 → $625,000');
  // As after an hour: the app sends the file again by itself.
  await server.db.deleteFrom('importUploads').where('agentId', '=', agent.id).execute();
  await page.getByRole('switch', { name: 'Replace my edits' }).click();
  await tap(page, 'Import 2 listings');
  await sees(page, 'Import finished');
  expect(await agent.call(listingDetailsApi.get, { listingId })).toMatchObject({ price: '610000' });
});
