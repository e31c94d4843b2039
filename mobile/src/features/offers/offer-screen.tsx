import { formatEmailOrPhone } from '@open-house/contract/core/email-or-phone';
import { NOT_FOUND } from '@open-house/contract/core/errors';
import { dotted } from '@open-house/contract/core/words';
import { describeReach, IN_HOUSE } from '@open-house/contract/offer-comparisons/comparison';
import { offersApi } from '@open-house/contract/offers/endpoints';
import { nameOf, ROADS, type Offer } from '@open-house/contract/offers/offer';
import { useLocalSearchParams } from 'expo-router';
import Handshake from 'lucide-react-native/icons/handshake';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState, type ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { NetHeadline, SheetLines } from '@/features/net-sheets/sheet-lines';
import { Button } from '@/ui/button';
import { Section } from '@/ui/layout';
import { MessageScreen } from '@/ui/message-screen';
import { Notice } from '@/ui/notice';
import { Pane, Panes } from '@/ui/panes';
import { Screen } from '@/ui/screen';
import { AnswerRows, isAnswerable } from './answers';
import { AuthorRows } from './author-rows';
import { AcceptSheet } from './bargain-sheets';
import { OfferFiles } from './offer-files';
import { ClosingButton, Facts, OfferHeading, OfferHistory, OfferTerms } from './offer-parts';
import { RouteOffers, type HomesOffers } from './route-offers';

function Cautions({ offer }: { offer: Offer }): ReactElement {
  const reach = describeReach(offer);
  return (
    <>
      {reach && <Notice icon={TrendingUp} title="Its escalation could reach" text={reach} />}
      {offer.isInHouse && (
        <Notice
          tone="warning"
          text={`${IN_HOUSE} Acting for both sides takes the written consent of both.`}
        />
      )}
      {offer.hasLostSender && (
        <Notice
          tone="warning"
          text="Its agent can no longer be reached through Open House. The offer stands."
        />
      )}
    </>
  );
}

function People({ offer }: { offer: Offer }): ReactElement {
  const { agentName, agentFirm, agentContact, road } = offer;
  const contact = agentContact && formatEmailOrPhone(agentContact);
  return (
    <Facts
      title="From"
      facts={[
        ["Buyer's agent", dotted(agentName, agentFirm, contact) || 'None named'],
        ['How it came', ROADS[road]],
      ]}
    />
  );
}

function OfferDetail({
  offer,
  offers,
  isAgent,
  onRefresh,
}: HomesOffers & { offer: Offer }): ReactElement {
  const overwrite = useWrite(offersApi.overwrite);
  const [isAccepting, setAccepting] = useState(false);
  const others = offers.filter(
    (other) => other !== offer && isAnswerable(other) && other.status !== 'backup',
  );
  const acceptButton = isAgent && isAnswerable(offer) && (
    <Button icon={Handshake} label="Record acceptance" onPress={() => setAccepting(true)} />
  );
  return (
    <Screen
      title={nameOf(offer)}
      wide
      onRefresh={onRefresh}
      footer={offer.closingId ? <ClosingButton closingId={offer.closingId} /> : acceptButton}
    >
      <Panes>
        <Pane>
          <OfferHeading offer={offer} />
          <NetHeadline sheet={offer} />
          <Cautions offer={offer} />
          {isAgent && <AnswerRows offer={offer} />}
          <Section title="What comes off the price">
            <SheetLines
              sheet={offer}
              reach="For this offer only."
              save={(figures) => overwrite({ offerId: offer.id, ...figures })}
            />
          </Section>
        </Pane>
        <Pane>
          <OfferTerms offer={offer} />
          <OfferFiles offer={offer} actor={isAgent ? 'listing_agent' : null} />
          <People offer={offer} />
          <OfferHistory offer={offer} />
          {isAgent && <AuthorRows offer={offer} />}
        </Pane>
      </Panes>
      {isAccepting && (
        <AcceptSheet offer={offer} others={others.length} onClose={() => setAccepting(false)} />
      )}
    </Screen>
  );
}

export function OfferScreen({ title }: { title: string }): ReactElement {
  const { offerId } = useLocalSearchParams<{ offerId: string }>();
  return (
    <RouteOffers title={title}>
      {(home) => {
        const offer = home.offers.find(({ id }) => id === offerId);
        return offer ? (
          <OfferDetail {...home} offer={offer} />
        ) : (
          <MessageScreen
            title={title}
            icon={Handshake}
            headline="No such offer"
            hint={NOT_FOUND.message}
          />
        );
      }}
    </RouteOffers>
  );
}
