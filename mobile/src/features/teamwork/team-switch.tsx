import type { ListingDetail } from '@open-house/contract/listing-details/listing-detail';
import { may } from '@open-house/contract/parties/parts';
import { teamworkApi } from '@open-house/contract/teamwork/endpoints';
import type { ReactElement } from 'react';
import { useUser } from '@/api/session';
import { useWrite } from '@/api/writes';
import { Card } from '@/ui/card';
import { SavedSwitch } from '@/ui/saved-switch';

/** For a lead agent who is in a team. */
export function TeamSwitch({ listing }: { listing: ListingDetail }): ReactElement | null {
  const { team } = useUser();
  const mark = useWrite(teamworkApi.markListing);
  if (!team || team.seat === 'assistant' || !may(listing.yourPart, 'lead')) return null;
  return (
    <Card>
      <SavedSwitch
        label="Team listing"
        hint={`Everyone in ${team.name} sees it, and it stays with the team if you leave.`}
        isOn={listing.isTeams}
        save={(isTeams) => mark({ listingId: listing.id, isTeams })}
      />
    </Card>
  );
}
