import { dotted } from '@open-house/contract/core/words';
import {
  SHOWING_KINDS,
  visitorOf,
  type ShowingAgent,
  type ShowingRequest,
} from '@open-house/contract/showings/showing-request';
import { describeAgent } from '@open-house/contract/visits/attendee';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useDevice } from '@/device/device';
import { ContactAgentButton } from '@/features/visits/contact-agent-button';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Row } from '@/ui/layout';
import { leaveFor } from '@/ui/leave-for';
import { PersonHeading } from '@/ui/person-heading';
import { Text } from '@/ui/text';

/** No text button: asking for a showing is not consent to texts. */
function ContactButtons({
  phone,
  email,
}: NonNullable<ShowingRequest['buyerContact']>): ReactElement {
  const { otherApps } = useDevice();
  const look = { kind: 'secondary', compact: true, grow: true } as const;
  return (
    <Row gap={2}>
      {phone && (
        <Button
          {...look}
          icon={Phone}
          label="Call"
          onPress={() => leaveFor(otherApps.dial(phone))}
        />
      )}
      {email && (
        <Button
          {...look}
          icon={Mail}
          label="Email"
          onPress={() => leaveFor(otherApps.email(email))}
        />
      )}
    </Row>
  );
}

interface Props {
  request: ShowingRequest;
}

function BuyerFacts({ request }: Props): ReactElement {
  const { buyerId, buyerAgent, buyerContact, note } = request;
  // With no agent and no contact details, they asked through an agent whom they have since left.
  const detail = buyerId
    ? describeAgent({ buyerAgent, represented: !buyerContact })
    : 'Not on the app';
  return (
    <>
      <PersonHeading name={visitorOf(request)} detail={detail} />
      {note ? <Text>“{note}”</Text> : null}
      {buyerAgent && <ContactAgentButton agent={buyerAgent} listingId={request.listingId} />}
      {buyerContact && <ContactButtons {...buyerContact} />}
    </>
  );
}

function AgentFacts({ request, agent }: Props & { agent: ShowingAgent }): ReactElement {
  const { kind, buyerName, note } = request;
  const { name, brokerage, licenseNo, isVerified } = agent;
  return (
    <>
      <PersonHeading
        name={name}
        detail={dotted(brokerage, buyerName ? `For ${buyerName}` : SHOWING_KINDS[kind])}
      />
      {licenseNo && (
        <Badge
          tone={isVerified ? 'positive' : 'warning'}
          label={`License ${licenseNo}, ${isVerified ? 'verified' : 'not checked'}`}
        />
      )}
      {note ? <Text>“{note}”</Text> : null}
      <ContactButtons {...agent} />
    </>
  );
}

/** Who is coming, as the listing's agent sees them. */
export function VisitorCard({ request }: Props): ReactElement {
  const { buyerId, agent } = request;
  return (
    <Card role="article" aria-label={visitorOf(request)}>
      {agent && !buyerId ? (
        <AgentFacts request={request} agent={agent} />
      ) : (
        <BuyerFacts request={request} />
      )}
    </Card>
  );
}
