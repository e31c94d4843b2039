import type { ReactElement } from 'react';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { HomeHeading } from '@/features/listings/home-heading';
import { RouteListing } from '@/features/listings/route-listing';
import { Screen } from '@/ui/screen';
import { BlockedTimes } from './blocked-times';

const TITLE = 'Blocked times';

/** The agent's way to the seller's list, which also serves a seller who is not on the app. */
export function BlockedTimesScreen(): ReactElement {
  return (
    <VerifiedOnly title={TITLE} orAssistant>
      <RouteListing title={TITLE}>
        {(listing) => (
          <Screen title={TITLE}>
            <HomeHeading home={listing} />
            <BlockedTimes listing={listing} />
          </Screen>
        )}
      </RouteListing>
    </VerifiedOnly>
  );
}
