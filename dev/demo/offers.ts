import { addBusinessDays } from '@open-house/contract/closings/business-days';
import { addDays, weekdayOf, type Day } from '@open-house/contract/core/days';
import { dayOf, HOUR, later, type Instant } from '@open-house/contract/core/time';
import { fromWallClock } from '@open-house/contract/core/wall-clock';
import { netSheetsApi } from '@open-house/contract/net-sheets/endpoints';
import { offerCallsApi } from '@open-house/contract/offer-calls/endpoints';
import { offersApi } from '@open-house/contract/offers/endpoints';
import type { Demo } from './demo';
import { samplePdf } from './sample-pdf';

const isWeekday = (day: Day): boolean => weekdayOf(day) % 6 !== 0;

/** Three offers on the showcase home, of which the highest does not leave the seller the most. */
export async function addOffers({
  homes: { showcase },
  people: { buyerAgent },
  clock,
  now,
}: Demo): Promise<void> {
  const { agent, listing } = showcase;
  const { id: listingId, timeZone } = listing;
  const today = dayOf(now, timeZone);
  const inWeekdays = (count: number): Day => addBusinessDays(today, count, isWeekday);
  const eveningIn = (days: number): Instant =>
    fromWallClock(`${addDays(today, days)}T17:00`, timeZone);

  clock.set(later(now, -20 * HOUR));
  await agent.call(netSheetsApi.confirmPlace, { listingId, county: 'Middlesex' });
  await agent.call(netSheetsApi.saveFigures, {
    listingId,
    listingCommission: '2.5%',
    buyerAgentPay: '2%',
    payoff: '312480.55',
    otherCosts: '1650',
  });
  await agent.call(offerCallsApi.save, {
    listingId,
    deadline: eveningIn(3),
    instructions: 'Include a pre-approval or proof of funds, and keep the offer open for 24 hours.',
  });

  const { id: offerId } = await buyerAgent.call(offersApi.send, {
    ...{ listingId, buyerName: 'Noel and Ida Brandt', price: '948000' },
    ...{
      buyerAgentPay: '2.5%',
      credits: '$12,000',
      financing: 'conventional',
      loanAmount: '758400',
    },
    ...{ firstDeposit: '1000', secondDeposit: '46400', secondDepositDue: inWeekdays(12) },
    ...{ inspectionBy: inWeekdays(8), mortgageBy: inWeekdays(25), appraisalBy: inWeekdays(18) },
    ...{ closingOn: inWeekdays(35), expiresAt: eveningIn(4) },
  });
  await buyerAgent.call(offersApi.attach, {
    offerId,
    file: await samplePdf('Offer to purchase', listing),
  });
  clock.set(later(now, -5 * HOUR));
  await agent.call(offersApi.answer, { offerId, status: 'presented' });
  await agent.call(offersApi.send, {
    ...{ listingId, buyerName: 'Corinne Vasseur', agentName: 'Theo Marsh', price: '935000' },
    ...{ buyerAgentPay: '2%', financing: 'cash', firstDeposit: '50000', waivesAppraisal: true },
    ...{ inspectionBy: inWeekdays(8), closingOn: inWeekdays(20), expiresAt: eveningIn(4) },
  });
  await agent.call(offersApi.send, {
    ...{ listingId, buyerName: 'Emeka Nwosu', agentName: 'Lena Fisk', price: '930000' },
    ...{
      escalationStep: '2000',
      escalationCap: '960000',
      buyerAgentPay: '2%',
      firstDeposit: '1000',
    },
    ...{ financing: 'conventional', loanAmount: '697500', mortgageBy: inWeekdays(25) },
    ...{ inspectionBy: inWeekdays(8), closingOn: inWeekdays(35), expiresAt: eveningIn(4) },
  });
}
