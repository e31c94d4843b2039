import { MAX_PHOTOS } from '@open-house/contract/listings/listing-input';
import { MAX_PHOTO_MEGABYTES } from '@open-house/contract/photos/endpoints';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useDevice } from '@/device/device';
import { Button } from '@/ui/button';
import { FieldFrame } from '@/ui/form/field';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { toast } from '@/ui/toast';
import { PhotoGrid } from './photo-grid';
import type { PhotoUploads } from './use-photo-uploads';

const NO_CAMERA = {
  denied: 'Camera access is off. Allow it in Settings, or choose from your photos.',
  unavailable: "The camera isn't available. Choose from your photos.",
};

interface PhotosEditorProps extends Omit<PhotoUploads, 'finish'> {
  photoIds: string[];
  error?: string;
  onChange: (photoIds: string[]) => void;
}

export function PhotosEditor({
  photoIds,
  error,
  onChange,
  uploads,
  add,
  dismiss,
}: PhotosEditorProps): ReactElement {
  const { picker } = useDevice();
  const sending = uploads.filter(({ problem }) => !problem);
  const room = MAX_PHOTOS - photoIds.length - sending.length;
  const source = { kind: 'secondary', compact: true, grow: true, disabled: room <= 0 } as const;

  async function takePhoto(): Promise<void> {
    const taken = await picker.takePhoto();
    if (typeof taken === 'string') toast.error(NO_CAMERA[taken]);
    else add(taken);
  }

  return (
    <FieldFrame
      error={error}
      hint={`${photoIds.length} of ${MAX_PHOTOS} photos, up to ${MAX_PHOTO_MEGABYTES} MB each.`}
    >
      {room < MAX_PHOTOS && <PhotoGrid photoIds={photoIds} sending={sending} onChange={onChange} />}
      {uploads.map(
        ({ picked, problem }) =>
          problem && (
            <Notice
              key={picked.uri}
              tone="danger"
              title={`${picked.name} wasn't added`}
              text={problem}
              action={
                <>
                  <Button kind="quiet" compact label="Try again" onPress={() => add([picked])} />
                  <Button kind="quiet" compact label="Dismiss" onPress={() => dismiss(picked)} />
                </>
              }
            />
          ),
      )}
      <Row wrap gap={2}>
        <Button
          {...source}
          icon={Images}
          label="Choose photos"
          onPress={async () => add(await picker.choosePhotos(room))}
        />
        <Button {...source} icon={Camera} label="Take photo" onPress={takePhoto} />
      </Row>
    </FieldFrame>
  );
}
