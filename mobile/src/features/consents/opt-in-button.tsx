import { links } from '@open-house/contract/core/links';
import { useState, type ReactElement } from 'react';
import { useUser } from '@/api/session';
import { useDevice } from '@/device/device';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { QrCode } from '@/ui/qr-code';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { useShare } from '@/ui/use-share';

const TITLE = 'If they ask to opt in';

export function OptInButton(): ReactElement | null {
  const { serverUrl } = useDevice();
  const agentCode = useUser().agentProfile?.agentCode;
  const share = useShare();
  const [isOpen, setOpen] = useState(false);
  if (!agentCode) return null;
  const url = serverUrl + links.optIn(agentCode);
  return (
    <>
      <Button kind="secondary" compact grow label={TITLE} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet
          title={TITLE}
          onClose={() => setOpen(false)}
          footer={<Button label="Share the link" onPress={() => share(url)} />}
        >
          <Text color="muted">They scan this, or choose “Undo an opt-out” on your eCard.</Text>
          <Column align="center">
            <QrCode value={url} label="QR code of your opt-in page" size={space(50)} />
          </Column>
        </Sheet>
      )}
    </>
  );
}
