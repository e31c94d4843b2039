import { listingDetailsApi } from '@open-house/contract/listing-details/endpoints';
import { isOnMarket, type ListingBrief } from '@open-house/contract/listings/listing';
import { offerAlertsApi } from '@open-house/contract/offer-alerts/endpoints';
import {
  NOT_TAKING_OFFERS,
  TOO_MANY_ALERTS,
  type AlertPreview,
  type OfferAlert,
} from '@open-house/contract/offer-alerts/offer-alert';
import { router, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { usePagedRead, useRead } from '@/api/queries';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { HomeHeading } from '@/features/listings/home-heading';
import { ListingPicker } from '@/features/listings/listing-picker';
import { StatusBadge } from '@/features/listings/status-badge';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { LoadedScreen, Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { useScreenRouter } from '@/ui/use-screen-router';
import { AlertForm } from './alert-form';
import { OutsideAgents } from './outside-agents';
import { SentAlerts, TextGuestsButton } from './sent-alerts';

const TITLE = 'Offer alert';

function describeSending({ visitors, agreedToTexts }: AlertPreview): string {
  const told =
    visitors > 0
      ? 'It is on its way to the visitors and agents who use the app, and to guests who confirmed an email.'
      : 'The home is marked Under offer.';
  return agreedToTexts > 0
    ? `${told} Guests with no account can get it by text, if they agreed to texts.`
    : told;
}

function AlertSteps({
  home,
  preview,
}: {
  home: ListingBrief;
  preview: AlertPreview;
}): ReactElement {
  const { goBack } = useScreenRouter();
  const [sent, setSent] = useState<OfferAlert>();
  const canText = preview.agreedToTexts > 0;
  const heading = (
    <HomeHeading
      home={home}
      trailing={home.status !== 'active' && <StatusBadge status={home.status} />}
    />
  );
  const latest = usePagedRead(offerAlertsApi.sent, { listingId: home.id }).data?.pages[0]?.items[0];
  const outsideAgents = (
    <OutsideAgents
      agents={preview.outsideAgents}
      address={home.address}
      message={(sent ?? latest)?.message}
    />
  );
  const earlier = (
    <>
      <SentAlerts home={home} canText={canText} />
      {outsideAgents}
    </>
  );

  if (sent) {
    return (
      <Screen title={TITLE} footer={<Button label="Done" onPress={goBack} />}>
        {heading}
        <Empty
          icon={CircleCheck}
          title="Offer alert sent"
          hint={describeSending(preview)}
          action={canText && <TextGuestsButton alert={sent} />}
        />
        {outsideAgents}
      </Screen>
    );
  }
  const refusal = isOnMarket(home.status)
    ? preview.leftToday === 0 && TOO_MANY_ALERTS
    : NOT_TAKING_OFFERS;
  if (refusal) {
    return (
      <Screen title={TITLE}>
        {heading}
        <Notice tone="warning" text={refusal.message} />
        {earlier}
      </Screen>
    );
  }
  return (
    <AlertForm title={TITLE} heading={heading} home={home} preview={preview} onSent={setSent}>
      {earlier}
    </AlertForm>
  );
}

function ListingAlert({ listingId }: { listingId: string }): ReactElement {
  const listingQuery = useRead(listingDetailsApi.get, { listingId });
  const previewQuery = useRead(offerAlertsApi.preview, { listingId });
  return (
    <LoadedScreen title={TITLE} wide query={listingQuery}>
      {(home) => (
        <LoadedScreen title={TITLE} wide query={previewQuery}>
          {(preview) => <AlertSteps home={home} preview={preview} />}
        </LoadedScreen>
      )}
    </LoadedScreen>
  );
}

export function OfferAlertScreen(): ReactElement {
  const { listingId } = useLocalSearchParams<{ listingId?: string }>();
  return (
    <VerifiedOnly title={TITLE}>
      {listingId ? (
        <ListingAlert key={listingId} listingId={listingId} />
      ) : (
        <ListingPicker
          isOwn
          title={TITLE}
          prompt="Which home has an offer?"
          onPick={({ id }) => router.setParams({ listingId: id })}
        />
      )}
    </VerifiedOnly>
  );
}
