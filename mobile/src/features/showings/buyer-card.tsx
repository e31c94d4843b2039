import type { ShowingRequest } from '@open-house/contract/showings/showing-request';
import { describeAgent } from '@open-house/contract/visits/attendee';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useDevice } from '@/device/device';
import { ContactAgentButton } from '@/features/visits/contact-agent-button';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Row } from '@/ui/layout';
import { leaveFor } from '@/ui/leave-for';
import { PersonHeading } from '@/ui/person-heading';
import { Text } from '@/ui/text';

/** No text button: asking for a showing is not consent to texts. */
function ContactBuyer({ phone, email }: NonNullable<ShowingRequest['buyerContact']>): ReactElement {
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

/** Who asked, as the listing's agent sees them. */
export function BuyerCard({ request }: { request: ShowingRequest }): ReactElement {
  const { buyerName, buyerAgent, buyerContact, note } = request;
  // With no agent and no contact details, they asked through an agent whom they have since left.
  const detail = describeAgent({ buyerAgent, represented: !buyerContact });
  return (
    <Card role="article" aria-label={buyerName}>
      <PersonHeading name={buyerName} detail={detail} />
      {note ? <Text>“{note}”</Text> : null}
      {buyerAgent && <ContactAgentButton agent={buyerAgent} />}
      {buyerContact && <ContactBuyer {...buyerContact} />}
    </Card>
  );
}
