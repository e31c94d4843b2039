import { describeAnswers } from '@open-house/contract/buyers/buyer-profile';
import { formatPhone } from '@open-house/contract/core/phone';
import { dotted } from '@open-house/contract/core/words';
import { describeAgent, type Attendee } from '@open-house/contract/visits/attendee';
import { describeParty, type Party } from '@open-house/contract/visits/party';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Briefcase from 'lucide-react-native/icons/briefcase-business';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import type { ReactElement, ReactNode } from 'react';
import { Avatar } from '@/ui/avatar';
import { Badge } from '@/ui/badge';
import { IconLine } from '@/ui/icon-line';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';

interface VisitorSummaryProps {
  visitor: Pick<
    Attendee,
    | 'label'
    | 'anonymous'
    | 'profileSnapshot'
    | 'represented'
    | 'buyerAgent'
    | 'phone'
    | 'textConsent'
    | 'email'
    | 'emailConsent'
    | 'doorAnswers'
    | keyof Party
  >;
  detail?: string;
  trailing?: ReactNode;
}

/** The buyer's preview and the host's list both draw a visitor with this, so they cannot differ. */
export function VisitorSummary({ visitor, detail, trailing }: VisitorSummaryProps): ReactElement {
  const { label, anonymous, profileSnapshot, phone, textConsent, email, emailConsent } = visitor;
  const party = describeParty(visitor);
  const answers = describeAnswers(profileSnapshot);
  const preapproval = answers.find(
    ({ question }) => question === 'preapproved' && profileSnapshot.preapproved,
  );
  const otherAnswers = dotted(...answers.map((answer) => answer !== preapproval && answer.text));
  return (
    <Column>
      <Row>
        <Avatar
          name={label}
          icon={anonymous ? VenetianMask : undefined}
          tone={anonymous ? 'neutral' : 'positive'}
        />
        <Column gap={0} grow>
          <Text bold>{label}</Text>
          {detail && (
            <Text size="small" color="muted">
              {detail}
            </Text>
          )}
        </Column>
        {trailing}
      </Row>
      {(preapproval !== undefined || party.length > 0) && (
        <Row wrap gap={2}>
          {party.map((fact) => (
            <Badge key={fact} label={fact} />
          ))}
          {preapproval && <Badge tone="positive" icon={BadgeCheck} label={preapproval.text} />}
        </Row>
      )}
      {otherAnswers !== '' && <IconLine icon={ClipboardList} color="text" text={otherAnswers} />}
      {(visitor.kind !== 'agent' || visitor.represented) && (
        <IconLine icon={Briefcase} text={describeAgent(visitor)} />
      )}
      {phone && (
        <IconLine
          icon={Phone}
          text={dotted(formatPhone(phone), textConsent ? 'Agreed to texts' : 'No texts')}
        />
      )}
      {email && (
        <IconLine icon={Mail} text={dotted(email, emailConsent ? 'Agreed to email' : 'No email')} />
      )}
      {visitor.doorAnswers.map(({ question, answer }, index) => (
        <Column key={index} gap={0}>
          <Text size="caption" color="muted">
            {question}
          </Text>
          <Text size="small">{answer}</Text>
        </Column>
      ))}
    </Column>
  );
}
