import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { ListingPicker } from '@/features/listings/listing-picker';

const TITLE = 'New event';

export function ChooseHomeScreen(): ReactElement {
  return (
    <VerifiedOnly title={TITLE} orAssistant>
      <ListingPicker
        title={TITLE}
        may="prepare"
        prompt="Which home are you showing?"
        onPick={({ id }) => router.replace(`/listings/${id}/new-event`)}
      />
    </VerifiedOnly>
  );
}
