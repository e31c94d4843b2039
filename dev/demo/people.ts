import { accountsApi } from '@open-house/contract/accounts/endpoints';
import type { Role } from '@open-house/contract/accounts/user';
import { agentsApi } from '@open-house/contract/agents/endpoints';
import type { Answers } from '@open-house/contract/buyers/buyer-profile';
import { buyersApi } from '@open-house/contract/buyers/endpoints';
import { grantAdmin } from '../../server/src/features/accounts/grant-admin';
import type { LocalServer } from '../local-server';
import { register, type Person } from '../people';
import type { DemoAgent, DemoPeople } from './demo';
import { cycle } from './cycle';

export const DEMO_EMAILS = {
  buyer: 'buyer@demo.test',
  coBuyer: 'co-buyer@demo.test',
  seller: 'seller@demo.test',
  coOwner: 'co-owner@demo.test',
  agent: 'agent@demo.test',
  buyerAgent: 'buyer-agent@demo.test',
  teamLead: 'team-lead@demo.test',
  assistant: 'assistant@demo.test',
  admin: 'admin@demo.test',
};

// prettier-ignore
export const BUYER_NAMES = [
  'Linh Nguyễn', 'Omar Haddad', 'Grace Kim', 'Tomás Rivera', 'Hannah Weiss', 'Devon Clarke', 'Aoife Byrne',
  'Nikos Pappas', 'Imani Brooks', 'Will Thornton', 'Sofia Marchetti', 'Arjun Mehta', 'Renée Gagnon', 'Caleb Stone',
];

const PROFILES: Answers[] = [
  {
    preapproved: true,
    firstTime: true,
    downPayment: '120000',
    monthsSearching: 4,
    closeWindow: '0-3',
  },
  {
    preapproved: true,
    firstTime: false,
    downPayment: '250000',
    monthsSearching: 2,
    closeWindow: '3-6',
  },
  { preapproved: false, firstTime: true, monthsSearching: 1, closeWindow: '6-12' },
  { preapproved: true, downPayment: '180000', monthsSearching: 9, closeWindow: '0-3' },
  { firstTime: false, closeWindow: '12+' },
];

export function emailOf(name: string): string {
  const letters = name.normalize('NFD').replace(/[^a-z ]/gi, '');
  return `${letters.replace(' ', '.')}@demo.test`;
}

/** For the accounts that people sign in to, which should not open on a reminder. */
export async function registerConfirmed(
  { url, codeSender }: LocalServer,
  account: Parameters<typeof register>[1],
): Promise<Person> {
  const person = await register(url, account);
  await person.call(accountsApi.sendEmailProof);
  for (const { to, code } of codeSender.sent)
    if (to === person.email) await person.call(accountsApi.proveEmail, { code });
  return person;
}

export async function addPeople(server: LocalServer): Promise<DemoPeople> {
  let accounts = 0;

  function signUp(role: Role, displayName: string, email?: string): Promise<Person> {
    accounts += 1;
    return email
      ? registerConfirmed(server, { role, displayName, email })
      : register(server.url, { role, displayName, email: emailOf(displayName) });
  }

  async function applicant(
    name: string,
    brokerage: string,
    state: string,
    areaCode: number,
    email?: string,
  ): Promise<DemoAgent> {
    const person = await signUp('agent', name, email);
    const license = {
      licenseNo: String(9_540_000 + accounts * 1_373),
      memberId: `${state}${20_400 + accounts * 17}`,
    };
    const { agentCode } = await person.call(agentsApi.saveProfile, {
      ...license,
      state,
      brokerage,
      phone: `${areaCode}-555-01${10 + accounts}`,
    });
    return { ...person, agentCode };
  }

  const admin = await signUp('buyer', 'Avery Stone', DEMO_EMAILS.admin);
  await grantAdmin(server.db, admin.email);
  await admin.call(buyersApi.saveProfile, {});

  const agent = await applicant('Maya Okafor', 'Harbor & Elm Realty', 'MA', 617, DEMO_EMAILS.agent);
  const buyerAgent = await applicant(
    'Daniel Reyes',
    'Northlight Homes',
    'MA',
    857,
    DEMO_EMAILS.buyerAgent,
  );
  const team = {
    lead: await applicant('Marcus Bell', 'Hudson Row Realty', 'NY', 914, DEMO_EMAILS.teamLead),
    agents: [
      await applicant('Yuki Tanaka', 'Hudson Row Realty', 'NY', 718),
      await applicant('Andre Laurent', 'Hudson Row Realty', 'NY', 518),
    ],
    assistant: await signUp('agent', 'Rosa Delgado', DEMO_EMAILS.assistant),
  };
  const otherAgents = [
    await applicant('Claire Dubois', 'Granite Coast Properties', 'NH', 603),
    team.lead,
    await applicant('Elena Cruz', 'Seagrape Real Estate', 'FL', 727),
  ];
  for (const { id } of [agent, buyerAgent, ...otherAgents, ...team.agents])
    await admin.call(agentsApi.setStatus, { userId: id, status: 'verified' });
  await applicant('Peter Lindqvist', 'Green Mountain Homes', 'VT', 802);
  await applicant('Joy Adeyemi', 'Bayside Brokers', 'RI', 401);
  await admin.call(agentsApi.setStatus, {
    userId: (await applicant('Russell Tate', 'Nutmeg Realty Group', 'CT', 860)).id,
    status: 'rejected',
    reason: 'The listing service has no member with that ID.',
  });

  const buyer = await signUp('buyer', 'Priya Shah', DEMO_EMAILS.buyer);
  const seller = await signUp('seller', 'Helen Walsh', DEMO_EMAILS.seller);
  const coOwner = await signUp('seller', 'Martin Walsh', DEMO_EMAILS.coOwner);
  const otherBuyers = await Promise.all(BUYER_NAMES.map((name) => signUp('buyer', name)));
  const agentAnswers = [
    { agentCode: buyerAgent.agentCode },
    {},
    { agentCode: cycle(otherAgents, 0).agentCode },
    {},
    { agentCode: buyerAgent.agentCode },
    {},
    { outsideAgent: { name: 'Nora Quinn', phone: '781-555-0164' } },
    {},
  ];
  for (const [index, person] of [buyer, ...otherBuyers].entries()) {
    await person.call(buyersApi.saveProfile, {
      ...cycle(PROFILES, index),
      ...cycle(agentAnswers, index),
    });
  }
  return { admin, agent, buyerAgent, buyer, seller, coOwner, team, otherAgents, otherBuyers };
}
