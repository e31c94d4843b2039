import {
  MAX_STEPS,
  SET_BY_THE_CLOSING,
  TOO_MANY_STEPS,
} from '@open-house/contract/closings/closing';
import { closingsApi } from '@open-house/contract/closings/endpoints';
import { newMortgage } from '@open-house/contract/closings/mortgage';
import { NOT_YET } from '@open-house/contract/core/days';
import { INVALID, NOT_FOUND } from '@open-house/contract/core/errors';
import { DAY } from '@open-house/contract/core/time';
import { beforeEach, expect, test } from 'vitest';
import { openLive } from '../../../test/live-client';
import { noticesOf } from '../../../test/notices';
import { expectRefusal, refusalsAmong, TEST_START, useTestServer } from '../../../test/test-server';
import { acceptOffer, closingUnderWay } from './closing.test-data';

const { server, cast } = useTestServer();

let agent, seller, closingId, read, change, timeline;
beforeEach(async () => {
  server.clock.set(TEST_START);
  ({ agent, seller, closingId, read, change, timeline } = await closingUnderWay(server, cast));
});

const idOf = async (title) => (await read()).milestones.find((step) => step.title === title).id;
const saveMortgage = (facts) =>
  change(closingsApi.saveMortgage, { ...newMortgage(true), ...facts });

test('anyone can ask for the disclosure dates of a closing', async () => {
  const ask = (closing) => cast.stranger.call(closingsApi.dates, { closing });
  expect(await ask('2027-01-04')).toEqual({ receiveBy: '2026-12-30', mailBy: '2026-12-26' });
  await expectRefusal(ask('2027-02-30'), INVALID);
});

test('steps are added, edited, ticked and removed, live, and only on their own closing', async () => {
  const live = await openLive(server, seller);
  const milestoneId = await idOf('Home inspection');
  await change(closingsApi.addStep, { title: 'Appraisal', due: '2037-03-20' });
  await change(closingsApi.editStep, { milestoneId, title: 'Radon test', due: '2037-03-09' });
  await change(closingsApi.tickStep, { milestoneId, done: true });
  await change(closingsApi.removeStep, {
    milestoneId: await idOf('Purchase and sale agreement'),
  });
  expect((await timeline()).slice(0, 2)).toEqual(['03-09 Radon test ✓', '03-20 Appraisal']);
  await expect
    .poll(() => live.messages)
    .toContainEqual({ type: 'changed', topic: 'closings', id: expect.any(String) });
  live.close();

  await expectRefusal(
    change(closingsApi.removeStep, { milestoneId: await idOf('Closing') }),
    SET_BY_THE_CLOSING,
  );
  const otherId = await acceptOffer(server, { agent, listing: await cast.listing(agent) });
  await expectRefusal(
    change(closingsApi.removeStep, { closingId: otherId, milestoneId }),
    NOT_FOUND,
  );
});

test("the closing and the lender's steps take any name and keep it, but no date or tick", async () => {
  const [closingStep, disclosureStep] = await Promise.all(
    ['Closing', 'Closing Disclosure to the buyer'].map(idOf),
  );
  await change(closingsApi.editStep, { milestoneId: closingStep, title: 'Settlement, 10 AM' });
  await change(closingsApi.editStep, { milestoneId: disclosureStep, title: 'CD from the bank' });
  await saveMortgage({ disclosure: { sentOn: '2037-03-01', method: 'hand' } });
  await change(closingsApi.move, { acceptedOn: '2037-03-01', closingOn: '2037-04-16' });
  expect((await timeline()).slice(3)).toEqual([
    '04-13 CD from the bank ✓',
    '04-15 Final walk-through',
    '04-16 Settlement, 10 AM',
  ]);

  for (const milestoneId of [closingStep, disclosureStep]) {
    for (const timing of [{ due: '2037-04-01' }, { followsClosing: false }])
      await expectRefusal(
        change(closingsApi.editStep, { milestoneId, title: 'Sooner', ...timing }),
        SET_BY_THE_CLOSING,
      );
    await expectRefusal(
      change(closingsApi.tickStep, { milestoneId, done: true }),
      SET_BY_THE_CLOSING,
    );
  }
});

test('a buyer who turns to cash loses the loan steps, and gets them back with a loan', async () => {
  const financed = await timeline();
  await saveMortgage({ financed: false });
  expect(await timeline()).toEqual(financed.filter((line) => !/Mortgage|Disclosure/.test(line)));
  await saveMortgage({ financed: true });
  expect(await timeline()).toEqual(financed);
});

test('a timeline holds a hundred steps', async () => {
  const room = MAX_STEPS - (await timeline()).length;
  const adding = Array.from({ length: room + 1 }, () =>
    change(closingsApi.addStep, { title: 'Call', due: '2037-03-20' }),
  );
  expect(await refusalsAmong(adding)).toEqual([TOO_MANY_STEPS.code]);
});

test('moving the closing moves what depends on it, and tells the others', async () => {
  await change(closingsApi.addStep, { title: 'Wire', due: '2037-04-10', followsClosing: true });
  await change(closingsApi.addStep, { title: 'Movers', due: '2037-04-06', followsClosing: true });
  await change(closingsApi.tickStep, { milestoneId: await idOf('Movers'), done: true });
  server.clock.advance(DAY);
  await change(closingsApi.move, { acceptedOn: '2037-03-01', closingOn: '2037-05-27' });
  expect((await timeline()).slice(2)).toEqual([
    '04-05 Mortgage commitment',
    '04-06 Movers ✓',
    '05-22 Closing Disclosure to the buyer',
    '05-25 Wire',
    '05-26 Final walk-through',
    '05-27 Closing',
  ]);
  expect((await noticesOf(server, seller, 'closing_changed')).at(-1)).toMatchObject({
    title: 'Closing on 12 Elm Street moved to Wed, May 27',
    body: 'It was Sun, Apr 12.',
    route: `/closings/${closingId}`,
  });
  expect(await noticesOf(server, agent, 'closing_changed')).toEqual([]);
  await expectRefusal(
    change(closingsApi.move, { acceptedOn: '2037-03-03', closingOn: '2037-05-27' }),
    NOT_YET,
  );
});

test("the loan's dates keep the lender's steps, and a restart warns the others once", async () => {
  const lenderSteps = async () =>
    (await timeline()).filter((line) => line.includes('to the buyer'));
  await saveMortgage({ appliedOn: '2037-03-01' });
  expect(await lenderSteps()).toEqual([
    '03-04 Loan Estimate to the buyer',
    '04-09 Closing Disclosure to the buyer',
  ]);
  await expect(saveMortgage({ estimateSentOn: '2037-03-02' })).rejects.toMatchObject({
    fields: { estimateSentOn: NOT_YET.message },
  });

  server.clock.advance(40 * DAY);
  const sent = {
    appliedOn: '2037-03-01',
    estimateSentOn: '2037-03-03',
    disclosure: { sentOn: '2037-04-06', method: 'hand' },
  };
  await saveMortgage(sent);
  expect(await lenderSteps()).toEqual([
    '03-04 Loan Estimate to the buyer ✓',
    '04-09 Closing Disclosure to the buyer ✓',
  ]);

  for (let time = 0; time < 2; time += 1)
    await saveMortgage({ ...sent, corrections: [{ reason: 'product' }] });
  expect((await lenderSteps())[1]).toBe('04-09 Closing Disclosure to the buyer');
  expect((await noticesOf(server, seller, 'closing_changed')).slice(1)).toMatchObject([
    {
      title: 'Closing at risk: 12 Elm Street',
      body: expect.stringContaining('first date that works is Tue, Apr 14'),
    },
  ]);

  await saveMortgage({ ...sent, financed: false });
  expect(await lenderSteps()).toEqual([]);
});

test('the dates export to a calendar as all-day entries', async () => {
  const calendar = Buffer.from(
    (await seller.call(closingsApi.calendar, { closingId })).bytes,
  ).toString();
  expect(
    calendar
      .match(/(?<=DTSTART;VALUE=DATE:2037)\d+/g)
      .sort()
      .join(' '),
  ).toBe('0308 0313 0405 0409 0411 0412');
  expect(calendar).toContain('SUMMARY:Home inspection: 12 Elm Street');
});
