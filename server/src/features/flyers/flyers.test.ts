import { flyersApi } from '@open-house/contract/flyers/endpoints';
import { extractText } from 'unpdf';
import { expect, test } from 'vitest';
import { useTestServer } from '../../../test/test-server';
import { uploadPicture } from '../brands/picture.test-data';

const { cast } = useTestServer();

async function flyerBy({ call }, { id }) {
  const { bytes } = await call(flyersApi.print, { listingId: id });
  const { text, totalPages } = await extractText(bytes, { mergePages: true });
  expect(totalPages).toBe(1);
  return text.replace(/\s+/g, ' ');
}

test.each([0, 1, 5])(
  'with %i photos and a long description it is one page, with open houses and no showing',
  async (count) => {
    const agent = await cast.agent();
    const photos = await Promise.all(Array.from({ length: count }, () => uploadPicture(agent)));
    const listing = await cast.listing(agent, {
      photos,
      description: 'Sunny rooms.\n'.repeat(250),
    });
    await cast.event(agent, listing, { start: '2037-03-08T17:00:00.000Z' });
    await cast.event(agent, listing, { start: '2037-03-07T17:00:00.000Z', type: 'private' });
    const text = await flyerBy(agent, listing);
    for (const words of [
      '12 Elm Street',
      '$500,000',
      '3 bd',
      'Open Sun, Mar 8',
      'Sunny rooms.',
      'Alex Agent',
    ])
      expect(text).toContain(words);
    expect(text).not.toContain('Mar 7');
  },
);

test("a co-agent's bears their name and credits the lead agent, whose name a seller's bears", async () => {
  const { agent, listing, seller } = await cast.openHouse();
  expect(await flyerBy(await cast.coAgent(agent, listing), listing)).toMatch(
    /Presented by Cam Coagent.*Listed by Alex Agent/,
  );
  expect(await flyerBy(seller, listing)).toContain('Presented by Alex Agent');
});
