import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { ListingPicker } from '@/features/listings/listing-picker';
import { ReportForm } from './report-form';

export function ReportBuilderScreen({ title }: { title: string }): ReactElement {
  const { listingId } = useLocalSearchParams<{ listingId?: string }>();
  return (
    <VerifiedOnly title={title}>
      {listingId ? (
        <ReportForm key={listingId} title={title} listingId={listingId} />
      ) : (
        <ListingPicker
          title={title}
          onPick={({ id }) => router.push(`/report-builder?listingId=${id}`)}
        />
      )}
    </VerifiedOnly>
  );
}
