import type { BuyersAgent } from '@open-house/contract/reports/report';
import type { Attendee } from '@open-house/contract/visits/attendee';
import type { Context } from '../../services';
import { attendeesInBatches, type Viewer, type VisitScope } from '../visits/attendees';
import { BuyersAgents } from './buyers-agents';

/** What to keep of each few visitors. Thousands kept whole would slow every other request. */
export type Keep<Kept> = (visitors: Attendee[]) => Kept;

export const keepNothing: Keep<null> = () => null;

export interface Visitors<Kept> {
  visitors: Kept[];
  buyersAgents: BuyersAgent[];
}

type Narrow = (context: Context, visitors: Attendee[]) => Promise<Attendee[]> | Attendee[];

export async function readVisitors<Kept>(
  request: Context,
  scope: VisitScope,
  viewer: Viewer,
  keep: Keep<Kept>,
  narrow: Narrow = (_, everyone) => everyone,
): Promise<Visitors<Kept>> {
  const agents = new BuyersAgents();
  const visitors = await attendeesInBatches(request, scope, viewer, async (some, context) => {
    const included = await narrow(context, some);
    agents.count(included);
    return [keep(included)];
  });
  return { visitors, buyersAgents: agents.ranked() };
}
