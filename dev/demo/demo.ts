import type { Instant } from '@open-house/contract/core/time';
import type { Event } from '@open-house/contract/events/event';
import type { Listing } from '@open-house/contract/listings/listing';
import type { LocalServer } from '../local-server';
import type { Person } from '../people';
import type { ManualClock } from '../stand-ins/manual-clock';

export type DemoAgent = Person & { agentCode: string };

export interface DemoPeople {
  admin: Person;
  agent: DemoAgent;
  buyerAgent: DemoAgent;
  /** A client of `buyerAgent`. */
  buyer: Person;
  seller: Person;
  /** Owns the same homes as `seller`. */
  coOwner: Person;
  /** Its lead is one of the other agents. */
  team: { lead: DemoAgent; agents: DemoAgent[]; assistant: Person };
  otherAgents: DemoAgent[];
  otherBuyers: Person[];
}

export interface DemoHome {
  listing: Listing;
  agent: DemoAgent;
}

export interface DemoHomes {
  /** The demo agent's and the demo seller's, with the open house that is live. */
  showcase: DemoHome;
  /** The demo agent's and the demo seller's, on its way to closing. */
  inContract: DemoHome;
  /** Every home. The demo agent's come first. */
  all: DemoHome[];
}

export interface DemoStage {
  server: LocalServer;
  /** Set it to act in the past. */
  clock: ManualClock;
  /** The real time. */
  now: Instant;
  people: DemoPeople;
}

export interface Demo extends DemoStage {
  homes: DemoHomes;
  comingEvents: Event[];
}
