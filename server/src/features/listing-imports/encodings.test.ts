import { NOT_UTF8 } from '@open-house/contract/core/encodings';
import { listingImportsApi } from '@open-house/contract/listing-imports/endpoints';
import { expect, test } from 'vitest';
import { expectRefusal, useTestServer } from '../../../test/test-server';

const { server, cast } = useTestServer();

const textOf = (description) =>
  `Address,City,State,ZIP,Price,Type,Status,Description\r\n5 Ash Court,Salem,MA,01970,500000,Condo,Active,${description}`;

test.each([
  ['windows-1252', Buffer.from(textOf('Zo\xEB\x92s porch'), 'latin1')],
  ['utf-16le', Buffer.from(`\uFEFF${textOf('Zoë’s porch')}`, 'utf16le')],
])('a file in %s is refused until its encoding is chosen', async (encoding, bytes) => {
  const [agent, file] = [await cast.agent(), new File([bytes], 'homes.csv')];
  await expectRefusal(agent.call(listingImportsApi.preview, { file }), NOT_UTF8);
  const { uploadId } = await agent.call(listingImportsApi.preview, { file, encoding });
  await agent.call(listingImportsApi.runUploaded, { uploadId, encoding });
  const saved = server.db
    .selectFrom('listings')
    .select('description')
    .where('agentId', '=', agent.id);
  expect(await saved.execute()).toEqual([{ description: 'Zoë’s porch' }]);
});
