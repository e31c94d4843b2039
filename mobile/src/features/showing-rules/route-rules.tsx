import type { ListingDetail } from '@open-house/contract/listing-details/listing-detail';
import { showingRulesApi } from '@open-house/contract/showing-rules/endpoints';
import type { ShowingRules } from '@open-house/contract/showing-rules/rules';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { RouteListing } from '@/features/listings/route-listing';
import { LoadedScreen } from '@/ui/screen';

export interface RulesProps {
  title: string;
  listing: ListingDetail;
  rules: ShowingRules;
}

/** Loads the home that the route names and its rules, for its agents and their assistants. */
export function RouteRules({
  title,
  screen: Screen,
}: {
  title: string;
  screen: ComponentType<RulesProps>;
}): ReactElement {
  const { listingId } = useLocalSearchParams<{ listingId: string }>();
  const query = useRead(showingRulesApi.get, { listingId });
  return (
    <VerifiedOnly title={title} orAssistant>
      <RouteListing title={title}>
        {(listing) => (
          <LoadedScreen title={title} query={query}>
            {(rules) => <Screen title={title} listing={listing} rules={rules} />}
          </LoadedScreen>
        )}
      </RouteListing>
    </VerifiedOnly>
  );
}
