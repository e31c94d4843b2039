import { listingsApi } from '@open-house/contract/listings/endpoints';
import FileText from 'lucide-react-native/icons/file-text';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import House from 'lucide-react-native/icons/house';
import MessageSquare from 'lucide-react-native/icons/message-square';
import QrCode from 'lucide-react-native/icons/qr-code';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { Section } from '@/ui/layout';
import { RowGroup } from '@/ui/list-row';
import { RouteRow } from '@/ui/route-row';
import { useHostedEvents } from './use-hosted-events';

const FOLLOW_UP = (
  <Section title="Follow up">
    <RowGroup>
      <RouteRow icon={MessageSquare} title="Text your visitors" route="/texting" />
      <RouteRow icon={FileText} title="Report to a seller" route="/report-builder" />
      <RouteRow icon={FolderOpen} title="Find a contact" route="/contacts" />
    </RowGroup>
  </Section>
);

const GET_STARTED = (
  <Section title="Get started">
    <RowGroup>
      <RouteRow icon={House} title="Add your first listing" route="/listings/new" />
      <RouteRow icon={Upload} title="Import from your MLS" route="/import-listings" />
      <RouteRow icon={QrCode} title="Share your eCard" route="/ecard" />
    </RowGroup>
  </Section>
);

/** What an agent is likeliest to do next, which depends on whether they have a listing yet. */
export function Shortcuts(): ReactElement | null {
  const eventCount = useHostedEvents().data?.length;
  const homes = useRead(listingsApi.mine, eventCount === 0 ? {} : null).data?.items;
  if (eventCount || homes?.length) return FOLLOW_UP;
  return homes ? GET_STARTED : null;
}
