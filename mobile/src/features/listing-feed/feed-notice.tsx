import type { FeedSource } from '@open-house/contract/listing-feed/feed-source';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useUserIfAny } from '@/api/session';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';

export function FeedNotice({ source }: { source: FeedSource }): ReactElement {
  const isAgent = useUserIfAny()?.role === 'agent';
  return (
    <>
      {source.isClaimed && <Text>{source.credit}</Text>}
      {!source.isClaimed && isAgent && (
        <Button
          kind="secondary"
          compact
          label="Yours? Claim it"
          onPress={() => router.push('/claim-listings')}
        />
      )}
      <Text size="small" color="muted">
        {source.notice}
      </Text>
    </>
  );
}
