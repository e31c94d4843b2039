import { refuse } from '@open-house/contract/core/errors';
import { fileOver, MEGABYTE } from '@open-house/contract/core/file-size';
import { ecardsApi } from '@open-house/contract/ecards/endpoints';
import { MAX_PHOTO_MEGABYTES, photosApi } from '@open-house/contract/photos/endpoints';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { useDevice } from '@/device/device';
import type { PickedFile } from '@/device/picker';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { toast } from '@/ui/toast';

export function PortraitButtons({ hasPhoto }: { hasPhoto: boolean }): ReactElement {
  const { picker } = useDevice();
  const upload = useWrite(photosApi.upload);
  const setPhoto = useWrite(ecardsApi.setPhoto);
  const look = { kind: 'secondary', compact: true, grow: true } as const;

  async function putOnCard([picked]: PickedFile[]): Promise<void> {
    if (!picked) return;
    if ((picked.bytes ?? 0) > MAX_PHOTO_MEGABYTES * MEGABYTE) refuse(fileOver(MAX_PHOTO_MEGABYTES));
    await setPhoto({ photoId: (await upload({ file: picked.file })).id });
  }

  async function takePhoto(): Promise<void> {
    const taken = await picker.takePhoto();
    if (typeof taken !== 'string') return putOnCard(taken);
    toast.error("The camera can't be used. Allow it in Settings, or choose from your photos.");
  }

  return (
    <Row wrap gap={2}>
      <Button
        {...look}
        icon={Images}
        label="Choose photo"
        onPress={async () => putOnCard(await picker.choosePhotos(1))}
      />
      <Button {...look} icon={Camera} label="Take photo" onPress={takePhoto} />
      {hasPhoto && (
        <Button
          {...look}
          kind="quiet"
          label="Remove photo"
          onPress={() => setPhoto({ photoId: null })}
        />
      )}
    </Row>
  );
}
