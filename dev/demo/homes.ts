import { HOUR, later } from '@open-house/contract/core/time';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import type { PropertyType } from '@open-house/contract/listings/listing';
import type { ListingInput } from '@open-house/contract/listings/listing-input';
import { photosApi } from '@open-house/contract/photos/endpoints';
import sharp from 'sharp';
import { cycle } from './cycle';
import type { DemoAgent, DemoHome, DemoHomes, DemoPeople, DemoStage } from './demo';
import { DESCRIPTIONS } from './home-descriptions';
import { DEMO_AGENT_HOMES, OTHER_HOMES, type HomeEntry } from './home-list';
import { drawExterior } from './pictures/exterior';
import { drawRoom, ROOMS } from './pictures/rooms';

const HOMES = [...DEMO_AGENT_HOMES, ...OTHER_HOMES];
const DECORS = ['#4f7a68', '#46638a', '#a86a55'];

function typeOf([[address], , [building]]: HomeEntry): PropertyType {
  if (building === 'land') return 'land';
  if (building === 'tripleDecker') return 'multi';
  return address.includes('Unit') ? 'condo' : 'single';
}

function factsOf(home: HomeEntry, index: number): ListingInput {
  const [[address, city, state, zip, lat, lng], facts, [building, setting]] = home;
  const [thousands, beds, baths, squareFeet, yearBuilt] = facts;
  const type = typeOf(home);
  const isRural = building === 'farmhouse';
  return {
    ...{ address, city, state, zip, lat, lng, type, beds, baths, squareFeet, yearBuilt },
    price: `${thousands}000`,
    status: 'active',
    description: DESCRIPTIONS[building],
    mlsNumber: String(73_410_200 + index * 137),
    hasHoa: type === 'condo',
    hasSeptic: isRural,
    hasWell: isRural,
    isWaterfront: setting === 'harbor',
  };
}

function agentOf(home: HomeEntry, { agent, otherAgents }: DemoPeople): DemoAgent {
  const [[, , state]] = home;
  // The other agents work in New England, New York and Florida, in that order.
  return DEMO_AGENT_HOMES.includes(home)
    ? agent
    : cycle(otherAgents, ['NY', 'FL'].indexOf(state) + 1);
}

async function upload(agent: DemoAgent, svg: string, width?: number): Promise<string> {
  const jpeg = await sharp(Buffer.from(svg)).resize(width).jpeg({ quality: 95 }).toBuffer();
  const file = new File([new Uint8Array(jpeg)], 'home.jpg');
  return (await agent.call(photosApi.upload, { file })).id;
}

function coverOf(
  [, , [building, setting, season, hour, paint, accent]]: HomeEntry,
  seed: number,
): string {
  return drawExterior({ building, setting, season, hour, paint, accent }, seed);
}

export async function addHomes(
  { people, clock }: DemoStage,
  pictureWidth?: number,
): Promise<DemoHomes> {
  const { agent, seller, coOwner } = people;
  const interiors = await Promise.all(
    DECORS.map((decor) =>
      Promise.all(ROOMS.map((room) => upload(agent, drawRoom(room, decor), pictureWidth))),
    ),
  );
  const covers = await Promise.all(
    HOMES.map((home, index) => upload(agentOf(home, people), coverOf(home, index), pictureWidth)),
  );

  const all: DemoHome[] = [];
  const start = clock.now();
  for (const [index, home] of HOMES.entries()) {
    // After the first two, the list runs from newest to oldest, as search will show it.
    clock.set(later(start, (index < 2 ? index : HOMES.length + 2 - index) * 4 * HOUR));
    const lister = agentOf(home, people);
    const rooms = typeOf(home) === 'land' ? [] : cycle(interiors, index);
    const photos = [cycle(covers, index), ...rooms];
    const listing = await lister.call(listingsApi.create, { ...factsOf(home, index), photos });
    all.push({ listing, agent: lister });
  }

  const [showcase, inContract] = [cycle(all, 0), cycle(all, 1)];
  for (const { listing } of [showcase, inContract]) {
    for (const owner of [seller, coOwner]) {
      const { code } = await agent.call(listingsApi.inviteSeller, { listingId: listing.id });
      await owner.call(listingsApi.acceptInvite, { code });
    }
  }
  return { showcase, inContract, all };
}
