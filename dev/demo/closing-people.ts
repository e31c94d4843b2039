import { closingFilesApi } from '@open-house/contract/closing-files/endpoints';
import { closingLinksApi } from '@open-house/contract/closing-links/endpoints';
import { closingsApi } from '@open-house/contract/closings/endpoints';
import { usualClosingDay } from '@open-house/contract/closings/usual-steps';
import { addDays } from '@open-house/contract/core/days';
import { dayOf } from '@open-house/contract/core/time';
import type { Demo } from './demo';
import { samplePdf } from './sample-pdf';

export async function addClosingPeople({ people, homes }: Demo, closingId: string): Promise<void> {
  const { agent, listing } = homes.inContract;
  const { acceptedOn, closingOn } = await agent.call(closingsApi.get, { closingId });
  const beforeClosing = (days: number) => ({
    due: addDays(closingOn, -days),
    followsClosing: true,
  });
  for (const step of [
    { title: 'Deposit with the offer', amount: '1000', due: acceptedOn },
    { title: 'Deposit with the agreement', amount: '35000', due: addDays(acceptedOn, 12) },
    { title: 'Order the payoff letter', owner: 'seller', isPrivate: true, ...beforeClosing(14) },
    { title: 'Smoke alarm inspection', time: '09:30', ...beforeClosing(9) },
  ] as const)
    await agent.call(closingsApi.addStep, { closingId, ...step });

  for (const { id: milestoneId, title, amount } of (
    await agent.call(closingsApi.get, { closingId })
  ).milestones) {
    const step = { closingId, milestoneId };
    if (amount === '1000') await agent.call(closingsApi.tickStep, { ...step, done: true });
    if (title === 'Closing')
      await agent.call(closingsApi.editStep, { ...step, title, time: '10:00' });
    if (title === 'Purchase and sale agreement') {
      const file = await samplePdf('Draft agreement', listing);
      const { id: closingFileId } = await agent.call(closingFilesApi.attach, { ...step, file });
      await agent.call(closingFilesApi.share, { closingId, closingFileId, isShared: true });
    }
  }

  await agent.call(closingLinksApi.invite, {
    closingId,
    role: 'seller_attorney',
    recipient: 'Ruth Abrams',
    sendTo: 'attorney@demo.test',
  });
  await people.buyerAgent.call(closingLinksApi.invite, {
    closingId,
    role: 'lender',
    recipient: 'Owen Tran',
    sendTo: 'lender@demo.test',
  });
}

export async function addPurchase({ people, now }: Demo): Promise<void> {
  const acceptedOn = addDays(dayOf(now, 'America/New_York'), -2);
  await people.buyerAgent.call(closingsApi.startPurchase, {
    address: '8 Quarry Road',
    city: 'Concord',
    state: 'NH',
    zip: '03301',
    price: '410000',
    buyerName: 'Dana and Eli Foster',
    acceptedOn,
    closingOn: usualClosingDay('NH', acceptedOn),
    financed: true,
  });
}
