import { refuse } from '@open-house/contract/core/errors';
import { fileOver, MEGABYTE } from '@open-house/contract/core/file-size';
import {
  MAX_ATTACHMENT_MEGABYTES,
  type AttachmentKind,
} from '@open-house/contract/messages/message';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useConnection } from '@/api/session';
import { useDevice } from '@/device/device';
import type { PickedFile } from '@/device/picked-file';
import type { Destination } from '@/outbox/queued-messages';
import { IconButton } from '@/ui/button';
import { ListRow, RowGroup } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { useColors } from '@/ui/theme';
import { toast } from '@/ui/toast';

const MOST_PHOTOS_AT_ONCE = 10;

export function AttachButton({ to }: { to: Destination }): ReactElement {
  const { messageOutbox } = useConnection();
  const device = useDevice();
  const { picker, keptFiles } = device;
  const { sunken } = useColors();
  const [isOpen, setOpen] = useState(false);

  async function send(kind: AttachmentKind, files: PickedFile[]): Promise<void> {
    for (const picked of files) {
      const [id, { name }] = [device.newId(), picked];
      const file = kind === 'photo' ? await picker.shrink(picked) : picked.file;
      if (file.size > MAX_ATTACHMENT_MEGABYTES * MEGABYTE)
        refuse(fileOver(MAX_ATTACHMENT_MEGABYTES));
      await keptFiles.keep(id, file);
      const label = kind === 'photo' ? 'Photo' : name;
      await messageOutbox.add({ id, to, text: '', attachment: { kind, name } }, label);
    }
    if (files.length > 0) setOpen(false);
  }

  async function takePhoto(): Promise<void> {
    const taken = await picker.takePhoto();
    if (Array.isArray(taken)) await send('photo', taken);
    else toast.error("The camera isn't available. Check its permission, or choose a photo.");
  }

  return (
    <>
      <IconButton
        label="Attach a photo or PDF"
        icon={Plus}
        onPress={() => setOpen(true)}
        style={{ backgroundColor: sunken }}
      />
      {isOpen && (
        <Sheet title="Send a file" onClose={() => setOpen(false)}>
          <RowGroup>
            <ListRow icon={Camera} title="Take a photo" onPress={takePhoto} />
            <ListRow
              icon={Images}
              title="Choose photos"
              onPress={async () => send('photo', await picker.choosePhotos(MOST_PHOTOS_AT_ONCE))}
            />
            <ListRow
              icon={FileText}
              title="Choose a PDF"
              onPress={async () => send('pdf', await picker.chooseDocument(['application/pdf']))}
            />
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
