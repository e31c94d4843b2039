import { formatMoney } from '@open-house/contract/core/money';
import { dotted } from '@open-house/contract/core/words';
import { offersApi } from '@open-house/contract/offers/endpoints';
import { router } from 'expo-router';
import Handshake from 'lucide-react-native/icons/handshake';
import type { ReactElement } from 'react';
import { usePagedRead } from '@/api/queries';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { HomeHeading } from '@/features/listings/home-heading';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ListScreen } from '@/ui/list-screen';
import { Empty } from '@/ui/states';
import { OfferStatusBadge } from './status-badge';

function SentOffers({ title }: { title: string }): ReactElement {
  return (
    <ListScreen
      title={title}
      query={usePagedRead(offersApi.mine, {})}
      renderItem={({ id, listing, price, buyerName, status }) => (
        <Card onPress={() => router.push(`/offers/${id}`)}>
          <HomeHeading
            home={listing}
            detail={dotted(formatMoney(price), buyerName)}
            badge={<OfferStatusBadge status={status} />}
          />
        </Card>
      )}
      empty={
        <Empty
          icon={Handshake}
          title="You have sent no offers"
          hint="Send one from a home's page. Offers on your own listings are under each listing."
          action={<Button label="Find homes" onPress={() => router.push('/search')} />}
        />
      }
    />
  );
}

export function SentOffersScreen({ title }: { title: string }): ReactElement {
  return (
    <VerifiedOnly title={title}>
      <SentOffers title={title} />
    </VerifiedOnly>
  );
}
