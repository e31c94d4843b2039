import { addBusinessDays } from '@open-house/contract/closings/business-days';
import { closingsApi } from '@open-house/contract/closings/endpoints';
import { newMortgage } from '@open-house/contract/closings/mortgage';
import { complianceApi } from '@open-house/contract/compliance/endpoints';
import type { ComplianceItem } from '@open-house/contract/compliance/item';
import { STAGES, type Stage } from '@open-house/contract/compliance/rule';
import { addDays, weekdayOf, type Day } from '@open-house/contract/core/days';
import { DAY, dayOf, HOUR, later } from '@open-house/contract/core/time';
import { valuesOf } from '@open-house/contract/core/words';
import { formatAddress } from '@open-house/contract/listings/listing';
import { renderPdf } from '../../server/src/pdf/pdf';
import type { Person } from '../people';
import type { Demo, DemoHome } from './demo';

const ACCEPTED_DAYS_AGO = 9;
const THURSDAY = 4;

const isBefore = ({ stage }: ComplianceItem, other: Stage): boolean =>
  valuesOf(STAGES).indexOf(stage) < valuesOf(STAGES).indexOf(other);

async function itemsOf({ agent, listing }: DemoHome): Promise<ComplianceItem[]> {
  return (await agent.call(complianceApi.checklist, { listingId: listing.id })).items;
}

async function attachSample(
  { agent, listing }: DemoHome,
  { id, title }: ComplianceItem,
): Promise<void> {
  const bytes = await renderPdf({ title }, (pdf) => {
    pdf.write(title, { face: 'heading', size: 21 });
    pdf.write(formatAddress(listing), { color: 'muted' });
    pdf.addSpace(16);
    pdf.write('A sample for the demo. An agent would attach the real form here.');
  });
  await agent.call(complianceApi.attach, {
    disclosureId: id,
    file: new File([new Uint8Array(bytes)], `${title}.pdf`),
  });
}

async function acknowledgeAll(buyer: Person): Promise<void> {
  for (const { documentId, signature, status } of (await buyer.call(complianceApi.myCopies)).items)
    if (status === 'waiting')
      await buyer.call(complianceApi.acknowledge, { documentId, signature });
}

/** Paper up to the offer, the app for the contract, and the rest attached but still to deliver. */
async function doPaperwork(
  { homes: { inContract }, people: { buyer }, clock }: Demo,
  happenedOn: Day,
): Promise<void> {
  const { agent } = inContract;
  for (const item of await itemsOf(inContract)) {
    const { id: disclosureId, duty, stage } = item;
    if (duty === 'post') {
      await agent.call(complianceApi.recordPaper, { disclosureId, kind: 'posted', happenedOn });
    } else if (stage === 'at_referral' || stage === 'before_showing') {
      await agent.call(complianceApi.setApplicable, { disclosureId, applicable: false });
    } else if (isBefore(item, 'before_contract')) {
      await agent.call(complianceApi.recordPaper, {
        disclosureId,
        kind: 'signed_on_paper',
        person: buyer.displayName,
        happenedOn,
      });
    } else if (duty === 'sign') {
      await attachSample(inContract, item);
      if (isBefore(item, 'before_closing'))
        await agent.call(complianceApi.deliver, { disclosureId, to: 'buyer' });
    }
  }
  clock.advance(HOUR);
  await acknowledgeAll(buyer);
}

/** Nobody has ticked the inspection, so it is the one overdue step. */
async function acceptOffer(demo: Demo): Promise<void> {
  const { clock, now, people, homes } = demo;
  const { agent, listing } = homes.inContract;
  clock.set(later(now, -ACCEPTED_DAYS_AGO * DAY));
  const acceptedOn = dayOf(clock.now(), listing.timeZone);
  const { id: closingId } = await agent.call(closingsApi.acceptOffer, {
    listingId: listing.id,
    acceptedOn,
    closingOn: addDays(acceptedOn, 42 + THURSDAY - weekdayOf(acceptedOn)),
    financed: true,
  });
  clock.advance(HOUR);
  await people.buyer.call(
    closingsApi.join,
    await agent.call(closingsApi.inviteBuyer, { closingId }),
  );
  await doPaperwork(demo, acceptedOn);

  clock.set(now);
  await agent.call(closingsApi.saveMortgage, {
    closingId,
    ...newMortgage(true),
    appliedOn: addBusinessDays(acceptedOn, 1),
    estimateSentOn: addBusinessDays(acceptedOn, 2),
  });
}

/** Some visitors have acknowledged these. The demo buyer, who came anonymously, has yet to. */
async function deliverToVisitors({ homes: { showcase }, people, clock, now }: Demo): Promise<void> {
  clock.set(later(now, -DAY));
  for (const item of await itemsOf(showcase)) {
    if (item.stage !== 'before_contract') continue;
    await attachSample(showcase, item);
    await showcase.agent.call(complianceApi.deliver, { disclosureId: item.id, to: 'visitors' });
  }
  for (const visitor of people.otherBuyers.slice(0, 4)) {
    clock.advance(HOUR);
    await acknowledgeAll(visitor);
  }
}

export async function addClosing(demo: Demo): Promise<void> {
  await acceptOffer(demo);
  await deliverToVisitors(demo);
}
