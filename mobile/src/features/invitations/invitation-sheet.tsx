import { INVITATION_DAYS } from '@open-house/contract/invitations/invitation';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Sheet } from '@/ui/sheet';
import { ShortCode } from '@/ui/short-code';
import { Text } from '@/ui/text';
import { useShare } from '@/ui/use-share';

interface InvitationProps {
  invitation: { code: string; url: string };
  /** What is sent ahead of the code and its link. */
  message: string;
  hint: string;
}

export function InvitationCard({
  invitation: { code, url },
  message,
  hint,
}: InvitationProps): ReactElement {
  const share = useShare();
  return (
    <Card>
      <ShortCode large code={code} />
      <Text size="small" color="muted" center>
        {hint} It works once, for {INVITATION_DAYS} days.
      </Text>
      <Button
        icon={Share}
        label="Share the invitation"
        onPress={() => share(`${message} Your code is ${code}, or open ${url}`)}
      />
    </Card>
  );
}

export function InvitationSheet({
  title,
  onClose,
  ...card
}: InvitationProps & { title: string; onClose: () => void }): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <InvitationCard {...card} />
    </Sheet>
  );
}
