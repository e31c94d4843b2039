import { ecardsApi } from '@open-house/contract/ecards/endpoints';
import { photosApi } from '@open-house/contract/photos/endpoints';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { useDevice } from '@/device/device';
import type { PickedFile } from '@/device/picked-file';
import { Button } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { Row } from '@/ui/layout';
import { toast } from '@/ui/toast';

const REMOVE = {
  title: 'Remove your photo?',
  message: 'Your eCard and your reports will show your initials instead.',
  action: 'Remove',
};

export function PortraitButtons({ hasPhoto }: { hasPhoto: boolean }): ReactElement {
  const { picker } = useDevice();
  const confirm = useConfirm();
  const upload = useWrite(photosApi.upload);
  const setPhoto = useWrite(ecardsApi.setPhoto);
  const look = { kind: 'secondary', compact: true, grow: true } as const;

  async function putOnCard([picked]: PickedFile[]): Promise<void> {
    if (!picked) return;
    const { id } = await upload({ file: await picker.shrink(picked) });
    await setPhoto({ photoId: id });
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
          icon={Trash}
          label="Remove photo"
          onPress={async () => (await confirm(REMOVE)) && setPhoto({ photoId: null })}
        />
      )}
    </Row>
  );
}
