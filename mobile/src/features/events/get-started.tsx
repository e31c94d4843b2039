import { listingsApi } from '@open-house/contract/listings/endpoints';
import House from 'lucide-react-native/icons/house';
import QrCode from 'lucide-react-native/icons/qr-code';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { Section } from '@/ui/layout';
import { RowGroup } from '@/ui/list-row';
import { RouteRow } from '@/ui/route-row';
import { useHostedEvents } from './use-hosted-events';

/** The first steps of an agent who has no listing and no event yet. */
export function GetStarted(): ReactElement | null {
  const hasNoEvents = useHostedEvents().data?.length === 0;
  const homes = useRead(listingsApi.mine, hasNoEvents ? {} : null).data?.items;
  if (homes?.length !== 0) return null;
  return (
    <Section title="Get started">
      <RowGroup>
        <RouteRow icon={House} title="Add your first listing" route="/listings/new" />
        <RouteRow icon={Upload} title="Import from your MLS" route="/import-listings" />
        <RouteRow icon={QrCode} title="Share your eCard" route="/ecard" />
      </RowGroup>
    </Section>
  );
}
