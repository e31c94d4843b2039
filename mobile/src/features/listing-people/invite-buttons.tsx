import { valuesOf } from '@open-house/contract/core/words';
import type { NewInvitation } from '@open-house/contract/invitations/invitation';
import { listingPeopleApi } from '@open-house/contract/listing-people/endpoints';
import type { ListingPeople } from '@open-house/contract/listing-people/listing-people';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import type { ListingBrief } from '@open-house/contract/listings/listing';
import { MAX_PARTIES, type InvitedPart } from '@open-house/contract/parties/parts';
import { useState, type ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { useDevice } from '@/device/device';
import { InvitationSheet } from '@/features/invitations/invitation-sheet';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';

const WORDS = {
  seller: {
    label: 'Invite a seller',
    path: '/seller-invite',
    opening: 'Follow the sale of',
    hint: 'This code lets one owner see visits and feedback as they come in.',
  },
  co_agent: {
    label: 'Invite a co-agent',
    path: '/listings/join',
    opening: 'Be my co-agent for',
    hint: 'This code lets one agent do everything here but remove people or hand it over.',
  },
};

export function InviteButtons({
  listing,
  people,
  invitations,
}: ListingPeople & { listing: ListingBrief }): ReactElement {
  const invite = {
    seller: useWrite(listingsApi.inviteSeller),
    co_agent: useWrite(listingPeopleApi.inviteCoAgent),
  };
  const { serverUrl } = useDevice();
  const [latest, setLatest] = useState<NewInvitation & { part: InvitedPart }>();
  const isUnused = invitations.some(({ expiresAt }) => expiresAt === latest?.expiresAt);
  const hasRoom = (part: InvitedPart): boolean =>
    people.filter((person) => person.part === part).length < MAX_PARTIES[part];

  return (
    <>
      {latest && isUnused && (
        <InvitationSheet
          title={WORDS[latest.part].label}
          onClose={() => setLatest(undefined)}
          invitation={{
            code: latest.code,
            url: `${serverUrl}${WORDS[latest.part].path}?code=${latest.code}`,
          }}
          message={`${WORDS[latest.part].opening} ${listing.address} on Open House.`}
          hint={WORDS[latest.part].hint}
        />
      )}
      <Row wrap gap={2}>
        {valuesOf(MAX_PARTIES)
          .filter(hasRoom)
          .map((part) => (
            <Button
              key={part}
              kind="secondary"
              compact
              grow
              label={WORDS[part].label}
              onPress={async () =>
                setLatest({ part, ...(await invite[part]({ listingId: listing.id })) })
              }
            />
          ))}
      </Row>
    </>
  );
}
