import { links } from '@open-house/contract/core/links';
import { countOf, dotted } from '@open-house/contract/core/words';
import { hasLeftMarket, isOnMarket } from '@open-house/contract/listings/listing';
import { may } from '@open-house/contract/parties/parts';
import { showingApprovalsApi } from '@open-house/contract/showing-approvals/endpoints';
import {
  describeProgress,
  type SellersShowing,
} from '@open-house/contract/showing-approvals/sellers-showing';
import {
  APPROVAL_LINK_PURPOSE,
  showingRulesApi,
} from '@open-house/contract/showing-rules/endpoints';
import { APPROVALS, type ShowingRules } from '@open-house/contract/showing-rules/rules';
import { SHOWING_KINDS, timesOf } from '@open-house/contract/showings/showing-request';
import { router } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useWrite } from '@/api/writes';
import { useDevice } from '@/device/device';
import { EntryCodeLooks } from '@/features/entry-codes/entry-code-looks';
import { HomeHeading } from '@/features/listings/home-heading';
import { PrivateLinks } from '@/features/private-links/private-links';
import { RouteRules, type RulesProps } from '@/features/showing-rules/route-rules';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Section } from '@/ui/layout';
import { ListRow, RowGroup } from '@/ui/list-row';
import { Pane, Panes } from '@/ui/panes';
import { RouteRow } from '@/ui/route-row';
import { Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { useShare } from '@/ui/use-share';

function describeRules({ approval, minutes, noticeHours, hasEntryCode }: ShowingRules): string {
  return dotted(
    `${APPROVALS[approval]} approves`,
    `${minutes} minutes`,
    noticeHours > 0 && `${countOf(noticeHours, 'hour')} of notice`,
    hasEntryCode && 'Entry code on file',
  );
}

function BookedRow({ showing }: { showing: SellersShowing }): ReactElement {
  const [time = '', ...others] = timesOf(showing);
  return (
    <RouteRow
      icon={Clock}
      title={time}
      detail={dotted(
        others.length > 0 && `Or ${countOf(others.length, 'other time')}`,
        SHOWING_KINDS[showing.kind],
        showing.agent?.name,
        !showing.mayAnswer && describeProgress(showing),
      )}
      badge={showing.mayAnswer ? <Badge tone="warning" label="Waiting" /> : undefined}
      route={`/showing-requests/${showing.id}`}
    />
  );
}

function Booked({ listingId }: { listingId: string }): ReactElement {
  return (
    <Section title="Coming up">
      <Loaded query={useRead(showingApprovalsApi.list, { listingId })}>
        {({ items }) => (
          <RowGroup>
            {items.length === 0 && <ListRow icon={Clock} title="No showing is booked" />}
            {items.map((showing) => (
              <BookedRow key={showing.id} showing={showing} />
            ))}
          </RowGroup>
        )}
      </Loaded>
    </Section>
  );
}

function HomeShowings({ title, listing, rules }: RulesProps): ReactElement {
  const { id: listingId, address, status } = listing;
  const { serverUrl } = useDevice();
  const share = useShare();
  const shareApprovalLink = useWrite(showingRulesApi.shareApprovalLink);
  return (
    <Screen
      wide
      title={title}
      footer={
        !hasLeftMarket(status) && (
          <Button
            icon={Plus}
            label="Enter a showing"
            onPress={() => router.push(`/listings/${listingId}/new-showing`)}
          />
        )
      }
    >
      <Panes>
        <Pane>
          <HomeHeading home={listing} />
          <Booked listingId={listingId} />
        </Pane>
        <Pane>
          <RowGroup>
            <RouteRow
              icon={SlidersHorizontal}
              title="Showing rules"
              detail={describeRules(rules)}
              route={`/listings/${listingId}/showing-rules`}
            />
            <RouteRow
              icon={CalendarOff}
              title="Blocked times"
              route={`/listings/${listingId}/blocked-times`}
            />
            {isOnMarket(status) && (
              <ListRow
                icon={Share}
                title="Share the booking link"
                detail="For the MLS, and agents with no account"
                onPress={() =>
                  share(`Book a showing at ${address}: ${serverUrl}${links.bookShowing(listingId)}`)
                }
              />
            )}
          </RowGroup>
          {may(listing.yourPart, 'manage') && (
            <>
              <Section title="A seller with no account">
                <PrivateLinks
                  purpose={APPROVAL_LINK_PURPOSE}
                  subjectId={listingId}
                  label="Send a showings link"
                  explanation="They see when the home is shown and by which agent, and can approve if the rules let sellers."
                  known={{ listingId, audience: 'sellers' }}
                  issue={(request) => shareApprovalLink({ ...request, listingId })}
                />
              </Section>
              <EntryCodeLooks listing={listing} />
            </>
          )}
        </Pane>
      </Panes>
    </Screen>
  );
}

export function HomeShowingsScreen(): ReactElement {
  return <RouteRules title="Showings" screen={HomeShowings} />;
}
