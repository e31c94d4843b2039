import { closingsApi } from '@open-house/contract/closings/endpoints';
import { newMortgage } from '@open-house/contract/closings/mortgage';
import { PAPER_ONLY } from '@open-house/contract/compliance/document';
import { complianceApi } from '@open-house/contract/compliance/endpoints';
import { ITEM_MUST_STAY, TITLE_MUST_STAY } from '@open-house/contract/compliance/item';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import { extractText } from 'unpdf';
import { beforeEach, expect, test } from 'vitest';
import { expectRefusal, useTestServer } from '../../../test/test-server';
import { acceptOffer, joinAsBuyer } from '../closings/closing.test-data';
import { acknowledge, paperwork, pdfOf } from './paperwork.test-data';

const { server, cast } = useTestServer();

const LEAD = 'Lead-based paint disclosure';
const SIGNED = { kind: 'signed_on_paper', person: 'Pat Paper', happenedOn: '2037-02-27' };

let agent, listing, listingId;
beforeEach(async () => {
  agent = await cast.agent();
  listing = await cast.listing(agent);
  listingId = listing.id;
});

const read = () => agent.call(complianceApi.checklist, { listingId });
const find = async (title) => (await read()).items.find((item) => item.title === title);
const answer = (facts) => agent.call(listingsApi.update, { listingId, ...facts });

test('it fills itself once, and asks for the facts that it lacks', async () => {
  const [first, second] = await Promise.all([read(), read()]);
  expect(second).toEqual(first);
  expect(first).toMatchObject({ missingFacts: ['yearBuilt', 'hasSeptic'], hasStateRules: true });
  expect(first.items).toHaveLength(8);

  await answer({ yearBuilt: 1925, hasSeptic: false });
  expect((await read()).missingFacts).toEqual([]);
  expect(await find(LEAD)).toMatchObject({
    stage: 'before_contract',
    status: 'not_delivered',
    delivered: false,
    rule: { basis: 'official', citation: '42 USC 4852d; 40 CFR 745 subpart F' },
  });
});

test('it follows a change of facts or state without losing a record', async () => {
  await answer({ yearBuilt: 1925 });
  const { id } = await find(LEAD);
  await agent.call(complianceApi.recordPaper, { disclosureId: id, ...SIGNED });

  await answer({ yearBuilt: 1995 });
  expect(await find('Property transfer lead notification')).toBeUndefined();
  expect(await find(LEAD)).toMatchObject({
    id,
    status: 'no_longer_listed',
    acknowledgedBy: ['Pat Paper'],
  });

  await answer({ yearBuilt: 1925, state: 'NH', zip: '03801' });
  expect(await find(LEAD)).toMatchObject({ id, status: 'acknowledged' });
  expect(await find('Licensee-consumer relationship disclosure')).toBeUndefined();
  expect(await find('Notice of radon, arsenic, lead, PFAS and flooding')).toMatchObject({
    rule: { basis: 'official_copy', citation: 'RSA 477:4-a' },
  });
});

test("a special case stays off an ordinary home's list until the agent says that it holds", async () => {
  const SINKHOLE = 'Notice of a sinkhole claim';
  await answer({ state: 'FL', zip: '33602' });
  const { items, specialCases } = await read();
  expect(items.filter(({ rule }) => rule.onlyIf)).toEqual([]);
  const special = (wanted) => ({
    disclosureId: specialCases.find(({ title }) => title === wanted).id,
  });

  await agent.call(complianceApi.setApplicable, { ...special(SINKHOLE), applicable: true });
  expect(await find(SINKHOLE)).toMatchObject({ status: 'not_delivered' });
  await agent.call(complianceApi.setApplicable, { ...special(SINKHOLE), applicable: false });
  expect(await find(SINKHOLE)).toBeUndefined();

  const affidavit = special("Buyer's affidavit on ownership limits");
  await expectRefusal(
    agent.call(complianceApi.attach, { ...affidavit, file: pdfOf('sworn') }),
    PAPER_ONLY,
  );
});

test('an item stored before its rule was corrected keeps its record, under the title that it had', async () => {
  await answer({ state: 'NH', zip: '03801' });
  const stored = {
    'NH/flood': 'Notice of flood risk',
    'NH/hazards': 'Notice of radon',
    'NH/utilities': 'Disclosure of water supply',
  };
  for (const [ruleKey, title] of Object.entries(stored)) {
    const { id: disclosureId } = await server.db
      .insertInto('complianceItems')
      .values({
        listingId,
        ruleKey,
        title,
        stage: 'before_contract',
        updatedAt: server.clock.now(),
      })
      .returning('id')
      .executeTakeFirst();
    if (title.startsWith('Notice'))
      await agent.call(complianceApi.recordPaper, { disclosureId, ...SIGNED });
  }
  expect(await find(stored['NH/flood'])).toMatchObject({
    status: 'no_longer_listed',
    acknowledgedBy: ['Pat Paper'],
  });
  expect(await find(stored['NH/hazards'])).toMatchObject({ status: 'acknowledged' });
  expect(await find('Disclosure of water supply, sewage, insulation and flood zone')).toBeDefined();
});

test('the agent adds items and sets any aside, but removes only their own with no record', async () => {
  const add = async (title) => ({
    disclosureId: (
      await agent.call(complianceApi.addItem, { listingId, title, stage: 'at_closing' })
    ).id,
  });
  const [typo, solar] = [await add('Sloar lease'), await add('Solar lease')];
  await agent.call(complianceApi.removeItem, typo);
  expect(await find('Sloar lease')).toBeUndefined();

  await agent.call(complianceApi.recordPaper, { ...solar, ...SIGNED });
  const listed = { disclosureId: (await find('Agency notice on display')).id };
  for (const item of [solar, listed])
    await expectRefusal(agent.call(complianceApi.removeItem, item), ITEM_MUST_STAY);
  for (const [applicable, status] of [
    [false, 'not_applicable'],
    [true, 'acknowledged'],
  ]) {
    await agent.call(complianceApi.setApplicable, { ...solar, applicable });
    expect(await find('Solar lease')).toMatchObject({ status, rule: null });
  }
});

test('the agent edits only their own items, and a title only until it has a record', async () => {
  const typo = { listingId, title: 'Sloar lease', stage: 'at_closing' };
  const { id } = await agent.call(complianceApi.addItem, typo);
  const solar = { disclosureId: id, title: 'Solar lease', stage: 'at_closing' };
  const edit = (changes) => agent.call(complianceApi.editItem, { ...solar, ...changes });
  await edit({});
  await agent.call(complianceApi.recordPaper, { disclosureId: id, ...SIGNED });
  await expectRefusal(edit({ title: 'Radon report' }), TITLE_MUST_STAY);
  await edit({ stage: 'before_offer' });
  expect(await find('Solar lease')).toMatchObject({ id, stage: 'before_offer' });

  const listed = await find('Agency notice on display');
  await expectRefusal(edit({ disclosureId: listed.id }), ITEM_MUST_STAY);
});

test("the lender's items come with a financed closing, and follow its mortgage clock", async () => {
  expect(await find('Loan Estimate')).toBeUndefined();
  const closingId = await acceptOffer(server, { agent, listing });
  await agent.call(closingsApi.saveMortgage, {
    closingId,
    ...newMortgage(true),
    estimateSentOn: '2037-03-01',
  });
  expect(await find('Loan Estimate')).toMatchObject({ status: 'sent_by_lender', delivered: true });
  expect(await find('Closing Disclosure')).toMatchObject({ status: 'not_delivered' });
});

test('the export says who, when and which version, and what is outstanding, never "compliant"', async () => {
  const buyer = await cast.buyer({ displayName: 'Linh Nguyễn' });
  await joinAsBuyer(
    buyer,
    agent,
    await acceptOffer(server, { agent, listing }, { financed: false }),
  );
  const item = await paperwork({ agent, listing });
  await item.deliver('buyer');
  await acknowledge(buyer, item);

  const { bytes } = await agent.call(complianceApi.exportRecord, { listingId });
  const text = (await extractText(bytes, { mergePages: true })).text.replace(/\s+/g, ' ');
  expect(text).toContain('7 of 8 outstanding');
  expect(text).toContain('MGL c. 93A Secondary source, read at marealtor.com');
  expect(text).toContain(`SHA-256 ${(await item.records())[0].sha256}`);
  expect(text).toContain(
    'Mar 1, 2037 · 1 PM Acknowledged in the app as the accepted buyer Linh Nguyễn 1',
  );
  expect(text).not.toMatch(/compliant/i);
});
