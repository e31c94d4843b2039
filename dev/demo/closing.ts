import { addBusinessDays } from '@open-house/contract/closings/business-days';
import { closingsApi } from '@open-house/contract/closings/endpoints';
import { newMortgage } from '@open-house/contract/closings/mortgage';
import { complianceApi } from '@open-house/contract/compliance/endpoints';
import type { ComplianceItem } from '@open-house/contract/compliance/item';
import { STAGES, type Stage } from '@open-house/contract/compliance/rule';
import { addDays, weekdayOf, type Day } from '@open-house/contract/core/days';
import { DAY, dayOf, HOUR, later } from '@open-house/contract/core/time';
import { valuesOf } from '@open-house/contract/core/words';
import { packetsApi } from '@open-house/contract/packets/endpoints';
import { fitsPacket } from '@open-house/contract/packets/packet';
import type { Person } from '../people';
import { addClosingPeople, addPurchase } from './closing-people';
import type { Demo, DemoHome } from './demo';
import { samplePdf } from './sample-pdf';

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
  await agent.call(complianceApi.attach, {
    disclosureId: id,
    file: await samplePdf(title, listing),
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
    price: listing.price,
  });
  clock.advance(HOUR);
  await people.buyer.call(
    closingsApi.join,
    await agent.call(closingsApi.inviteBuyer, { closingId }),
  );
  await doPaperwork(demo, acceptedOn);
  await addClosingPeople(demo, closingId);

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

async function sendPacket(home: DemoHome): Promise<void> {
  await home.agent.call(packetsApi.send, {
    listingId: home.listing.id,
    recipient: 'Paula Reyes',
    sendTo: 'outside-agent@demo.test',
    documentIds: (await itemsOf(home)).filter(fitsPacket).map(({ documentId }) => documentId),
  });
}

export async function addClosing(demo: Demo): Promise<void> {
  await acceptOffer(demo);
  await addPurchase(demo);
  await deliverToVisitors(demo);
  await sendPacket(demo.homes.showcase);
}
