import { MAX_PHOTOS } from '@open-house/contract/listings/listing-input';
import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement, ReactNode } from 'react';
import { useDevice } from '@/device/device';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { FieldFrame } from '@/ui/form/field';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { space, useColors } from '@/ui/theme';
import { toast } from '@/ui/toast';
import { PhotoGrid } from './photo-grid';
import type { PhotoUploads } from './use-photo-uploads';

const NO_CAMERA = {
  denied: 'Camera access is off. Allow it in Settings, or choose from your photos.',
  unavailable: "The camera isn't available. Choose from your photos.",
};

function FirstPhotos({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={{ borderStyle: 'dashed', borderColor: useColors().outline }}>
      <Column gap={1} align="center" style={{ paddingVertical: space(2) }}>
        <Icon of={ImagePlus} size={32} color="action" />
        <Text bold center>
          The first photo is the cover
        </Text>
        <Text size="small" color="muted" center>
          Up to {MAX_PHOTOS} photos. Large ones are shrunk for you.
        </Text>
      </Column>
      {children}
    </Card>
  );
}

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

  async function choosePhotos(): Promise<void> {
    // A browser's picker takes no limit.
    const chosen = await picker.choosePhotos(room);
    add(chosen.slice(0, room));
    if (chosen.length > room)
      toast.warning(`A listing holds ${MAX_PHOTOS} photos, so ${chosen.length - room} didn't fit.`);
  }

  const sources = (
    <Row wrap gap={2}>
      <Button {...source} icon={Images} label="Choose photos" onPress={choosePhotos} />
      <Button {...source} icon={Camera} label="Take photo" onPress={takePhoto} />
    </Row>
  );

  return (
    <FieldFrame error={error}>
      {room === MAX_PHOTOS ? (
        <FirstPhotos>{sources}</FirstPhotos>
      ) : (
        <>
          <PhotoGrid photoIds={photoIds} sending={sending} onChange={onChange} />
          <Text size="small" color="muted">
            {photoIds.length} of {MAX_PHOTOS} photos. Tap one to move or remove it.
          </Text>
          {sources}
        </>
      )}
      {uploads.map(
        ({ picked, problem, mayRetry }) =>
          problem && (
            <Notice
              key={picked.uri}
              tone="danger"
              title={`${picked.name} wasn't added`}
              text={problem}
              action={
                <>
                  {mayRetry && room > 0 && (
                    <Button kind="quiet" compact label="Try again" onPress={() => add([picked])} />
                  )}
                  <Button kind="quiet" compact label="Dismiss" onPress={() => dismiss(picked)} />
                </>
              }
            />
          ),
      )}
    </FieldFrame>
  );
}
