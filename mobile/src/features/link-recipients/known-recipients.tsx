import type { Role } from '@open-house/contract/closings/roles';
import { formatEmailOrPhone, isEmail } from '@open-house/contract/core/email-or-phone';
import {
  linkRecipientsApi,
  type LinkAudience,
  type LinkRecipient,
} from '@open-house/contract/link-recipients/endpoints';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useCanSend } from '@/features/notifications/use-can-send';
import { Chip } from '@/ui/chip';
import { ChipRail } from '@/ui/chip-rail';
import { FieldFrame } from '@/ui/form/field';

export type RecipientsWanted =
  { listingId: string; audience: LinkAudience } | { closingId: string; role: Role };

interface KnownRecipientsProps {
  wanted: RecipientsWanted;
  /** Fills the form. `sendTo` is as people write it, and null if this server cannot send there. */
  onPick: (recipient: LinkRecipient) => void;
}

/** A chip for each person whom this agent already knows here. It goes above the fields that it fills. */
export function KnownRecipients({ wanted, onPick }: KnownRecipientsProps): ReactElement | null {
  const atHome = useRead(linkRecipientsApi.forHome, 'listingId' in wanted ? wanted : null);
  const atClosing = useRead(linkRecipientsApi.forClosing, 'closingId' in wanted ? wanted : null);
  const canEmail = useCanSend('email');
  const canText = useCanSend('sms');
  const recipients = (atHome.data ?? atClosing.data)?.recipients;
  if (!recipients?.length || canEmail === undefined) return null;
  const wantsAgents = 'audience' in wanted && wanted.audience === 'buyers_agents';

  function pick({ sendTo, ...person }: LinkRecipient): void {
    const canSend = sendTo !== null && (isEmail(sendTo) ? canEmail : canText);
    onPick({ ...person, sendTo: canSend ? formatEmailOrPhone(sendTo) : null });
  }

  return (
    <FieldFrame label={wantsAgents ? 'Pick an agent you know' : 'Pick someone you know'}>
      <ChipRail>
        {recipients.map((person) => (
          <Chip
            key={person.name}
            role="button"
            narrow
            icon={UserRound}
            label={person.name}
            onPress={() => pick(person)}
          />
        ))}
      </ChipRail>
    </FieldFrame>
  );
}
