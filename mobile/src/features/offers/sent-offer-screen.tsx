import { offersApi } from '@open-house/contract/offers/endpoints';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { CallNotice } from '@/features/offer-calls/call-notice';
import { Pane, Panes } from '@/ui/panes';
import { LoadedScreen, Screen } from '@/ui/screen';
import { AuthorRows } from './author-rows';
import { OfferFiles } from './offer-files';
import { ClosingButton, OfferHeading, OfferHistory, OfferTerms } from './offer-parts';

export function SentOfferScreen({ title }: { title: string }): ReactElement {
  const { offerId } = useLocalSearchParams<{ offerId: string }>();
  const query = useRead(offersApi.get, { offerId });
  return (
    <LoadedScreen title={title} wide query={query}>
      {(offer) => (
        <Screen
          title={title}
          wide
          onRefresh={() => query.refetch()}
          footer={offer.closingId && <ClosingButton closingId={offer.closingId} />}
        >
          <Panes>
            <Pane>
              <OfferHeading offer={offer} />
              <CallNotice listing={offer.listing} />
              <AuthorRows offer={offer} />
              <OfferFiles offer={offer} actor="sender" />
            </Pane>
            <Pane>
              <OfferTerms offer={offer} />
              <OfferHistory offer={offer} />
            </Pane>
          </Panes>
        </Screen>
      )}
    </LoadedScreen>
  );
}
