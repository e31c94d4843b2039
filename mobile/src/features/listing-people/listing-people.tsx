import { formatDay } from '@open-house/contract/core/time';
import type { ListingDetail } from '@open-house/contract/listing-details/listing-detail';
import { listingPeopleApi } from '@open-house/contract/listing-people/endpoints';
import { may, PARTS } from '@open-house/contract/parties/parts';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useWrite } from '@/api/writes';
import { InvitationRow } from '@/features/invitations/invitation-row';
import { Column } from '@/ui/layout';
import { RowGroup } from '@/ui/list-row';
import { Loaded } from '@/ui/states';
import { InviteButtons } from './invite-buttons';
import { LeaveButton } from './leave-button';
import { PersonRow } from './person-row';

/** A listing's agents and sellers, with all that this viewer may do about them. */
export function ListingPeople({ listing }: { listing: ListingDetail }): ReactElement {
  const { id: listingId, yourPart } = listing;
  const query = useRead(listingPeopleApi.list, { listingId }, { keepOffline: true });
  const cancel = useWrite(listingPeopleApi.cancelInvitation);
  return (
    <Loaded query={query}>
      {({ people, invitations }) => (
        <Column>
          <RowGroup>
            {people.map((person) => (
              <PersonRow key={person.id} listing={listing} person={person} />
            ))}
            {invitations.map(({ id: invitationId, part, expiresAt }) => (
              <InvitationRow
                key={invitationId}
                title={`${PARTS[part]} invited`}
                detail={`Until ${formatDay(expiresAt)}`}
                onCancel={() => cancel({ listingId, invitationId })}
              />
            ))}
          </RowGroup>
          {may(yourPart, 'manage') && (
            <InviteButtons listing={listing} people={people} invitations={invitations} />
          )}
          {!may(yourPart, 'lead') && <LeaveButton listing={listing} />}
        </Column>
      )}
    </Loaded>
  );
}
