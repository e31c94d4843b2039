import { sql, type RawBuilder } from 'kysely';
import { maySeeActivity } from '../parties/selling-side';
import { clientVisits, ownedVisits, type OwnedVisit } from './owners';

/** What one reader may know of the things that a buyer does. */
export interface ActivityView {
  visits: RawBuilder<OwnedVisit>;
  /** For all else that is addressed to nobody: RSVPs, favorites, reactions and notes. */
  showsHome: (listingIdColumn: string) => RawBuilder<boolean>;
}

export const OWN_VIEW: ActivityView = { visits: ownedVisits, showsHome: () => sql`true` };

export function agentsView(agentId: string): ActivityView {
  return {
    visits: clientVisits(agentId),
    showsHome: (listingIdColumn) => maySeeActivity(agentId, sql.ref(listingIdColumn)),
  };
}
