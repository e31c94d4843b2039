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
  title: string;
  invitation: { code: string; url: string };
  /** What is sent ahead of the code and its link. */
  message: string;
  hint: string;
  onClose: () => void;
}

export function InvitationSheet({
  title,
  invitation: { code, url },
  message,
  hint,
  onClose,
}: InvitationProps): ReactElement {
  const share = useShare();
  return (
    <Sheet title={title} onClose={onClose}>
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
    </Sheet>
  );
}
