import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { ListingPicker } from '@/features/listings/listing-picker';
import { ReportForm } from './report-form';

const TITLE = 'Report builder';

export function ReportBuilderScreen(): ReactElement {
  const { listingId } = useLocalSearchParams<{ listingId?: string }>();
  return (
    <VerifiedOnly title={TITLE}>
      {listingId ? (
        <ReportForm key={listingId} title={TITLE} listingId={listingId} />
      ) : (
        <ListingPicker
          title={TITLE}
          onPick={({ id }) => router.push(`/report-builder?listingId=${id}`)}
        />
      )}
    </VerifiedOnly>
  );
}
