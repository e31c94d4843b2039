import { listingPeopleApi } from '@open-house/contract/listing-people/endpoints';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import type { ListingBrief } from '@open-house/contract/listings/listing';
import type { InvitedPart } from '@open-house/contract/parties/parts';
import { useState, type ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { useDevice } from '@/device/device';
import { InvitationSheet } from '@/features/invitations/invitation-sheet';
import { Button } from '@/ui/button';

const INVITATIONS = {
  seller: {
    endpoint: listingsApi.inviteSeller,
    label: 'Invite a seller',
    path: '/seller-invite',
    opening: 'Follow the sale of',
    hint: 'Each owner needs a code of their own, and then sees visits and feedback as they come in.',
  },
  co_agent: {
    endpoint: listingPeopleApi.inviteCoAgent,
    label: 'Invite a co-agent',
    path: '/listings/join',
    opening: 'Be my co-agent for',
    hint: 'A co-agent can do all that the lead agent can, except remove people or hand the listing over.',
  },
};

export function InviteButton({
  listing,
  part,
}: {
  listing: ListingBrief;
  part: InvitedPart;
}): ReactElement {
  const { endpoint, label, path, opening, hint } = INVITATIONS[part];
  const invite = useWrite(endpoint);
  const { serverUrl } = useDevice();
  const [code, setCode] = useState<string>();
  return (
    <>
      <Button
        kind="secondary"
        compact
        grow
        label={label}
        onPress={async () => setCode((await invite({ listingId: listing.id })).code)}
      />
      {code && (
        <InvitationSheet
          title={label}
          invitation={{ code, url: `${serverUrl}${path}?code=${code}` }}
          message={`${opening} ${listing.address} on Open House.`}
          hint={hint}
          onClose={() => setCode(undefined)}
        />
      )}
    </>
  );
}
