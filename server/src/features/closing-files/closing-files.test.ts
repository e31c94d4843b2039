import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { closingFilesApi } from '@open-house/contract/closing-files/endpoints';
import { closingsApi } from '@open-house/contract/closings/endpoints';
import { NOT_ALLOWED, NOT_FOUND } from '@open-house/contract/core/errors';
import { beforeEach, expect, test } from 'vitest';
import { overtake } from '../../../test/overtake';
import { expectRefusal, useTestServer } from '../../../test/test-server';
import { pdfOf } from '../../files/pdf.test-data';
import { closingWithBothSides, joinAsBuyer } from '../closings/closing.test-data';

const { server, cast } = useTestServer();

let agent, seller, buyer, rep, closingId, act, inspection;
beforeEach(async () => {
  const closing = await closingWithBothSides(server, cast);
  ({ agent, seller, buyer, rep, closingId, act } = closing);
  inspection = await closing.stepNamed('Home inspection');
});

async function attach(person, name) {
  const { id } = await act(person, closingFilesApi.attach, {
    ...inspection,
    file: pdfOf(name, name),
  });
  return { closingFileId: id };
}
const share = (person, file) => act(person, closingFilesApi.share, { ...file, isShared: true });
const namesFor = async (person) =>
  (await act(person, closingFilesApi.list)).files.map(({ name }) => name);

test("a file is its side's alone until that side shares it", async () => {
  const payoff = await attach(seller, 'payoff.pdf');
  expect(await attach(seller, 'payoff.pdf')).toEqual(payoff);
  const report = await attach(rep, 'report.pdf');
  expect([await namesFor(agent), await namesFor(buyer)]).toEqual([['payoff.pdf'], ['report.pdf']]);
  await expectRefusal(act(rep, closingFilesApi.download, payoff), NOT_FOUND);
  await expectRefusal(share(rep, payoff), NOT_FOUND);
  await expectRefusal(share(buyer, report), NOT_ALLOWED);

  await share(rep, report);
  expect((await act(seller, closingFilesApi.download, report)).name).toBe('report.pdf');
  await expectRefusal(act(agent, closingFilesApi.remove, report), NOT_ALLOWED);
});

test('it outlasts its step, and can be removed even after the closing has ended', async () => {
  const report = await attach(buyer, 'report.pdf');
  await act(agent, closingsApi.removeStep, inspection);
  await act(agent, closingsApi.finish);
  expect(await namesFor(rep)).toEqual(['report.pdf']);
  await act(buyer, closingFilesApi.remove, report);
  expect(await namesFor(rep)).toEqual([]);
});

test("the next buyer sees none of the last one's, and the selling side keeps what it was shown", async () => {
  await attach(buyer, 'pay-stub.pdf');
  await share(buyer, await attach(buyer, 'report.pdf'));
  await share(agent, await attach(agent, 'agreement.pdf'));
  await act(agent, closingsApi.removeBuyer);
  const next = await cast.buyer();
  await joinAsBuyer(next, agent, closingId);
  expect([await namesFor(next), await namesFor(seller)]).toEqual([
    [],
    ['agreement.pdf', 'report.pdf'],
  ]);
});

test('a buyer who is removed while their file uploads leaves nothing for the next one', async () => {
  const remove = (db) =>
    db
      .with('locked', () =>
        db.updateTable('closings').set({ price: null }).where('id', '=', closingId).returning('id'),
      )
      .updateTable('closingParties')
      .set({ leftAt: server.clock.now() })
      .where('closingId', '=', closingId);
  await expectRefusal(
    overtake(server, () => attach(buyer, 'pay-stub.pdf'), remove),
    NOT_ALLOWED,
  );
});

test("a seller's unshared files go with their account", async () => {
  await attach(seller, 'payoff.pdf');
  await share(seller, await attach(seller, 'deed.pdf'));
  await seller.call(accountsApi.deleteAccount);
  expect(await namesFor(agent)).toEqual(['deed.pdf']);
});
