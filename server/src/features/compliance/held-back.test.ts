import { ANSWER_ANYWAY } from '@open-house/contract/compliance/held-back';
import { expect, test } from 'vitest';
import { useTestServer } from '../../../test/test-server';
import { browserOf } from '../door/browser.test-data';

const { server, cast } = useTestServer();

const PROFILE = {
  firstTime: true,
  preapproved: true,
  downPayment: '90000',
  monthsSearching: 2,
  closeWindow: '0-3',
};

test.each([
  ['RI', { firstTime: true }],
  ['FL', { firstTime: true }],
  ['MA', PROFILE],
])('in %s a check-in shares %j, unless the visitor chooses more', async (state, shared) => {
  const { event } = await cast.openHouse({ state });
  const sharedBy = async (choices) =>
    (await cast.checkIn(await cast.buyer(PROFILE), event, choices)).profileSnapshot;
  expect([await sharedBy({}), await sharedBy({ answers: PROFILE })]).toEqual([shared, PROFILE]);
});

test("Rhode Island's door page gives the reason before it asks about money", async () => {
  const { event } = await cast.openHouse({ state: 'RI' });
  const [asked, folded] = (await browserOf(server).open(event.checkInUrl)).html.split(
    ANSWER_ANYWAY,
  );
  expect(asked).toContain('start held back');
  expect(asked).not.toContain('answers.downPayment');
  expect(folded).toContain('answers.downPayment');
});
