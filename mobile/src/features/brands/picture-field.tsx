import type { BrandInput } from '@open-house/contract/brands/brand';
import { photosApi } from '@open-house/contract/photos/endpoints';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useWrite } from '@/api/writes';
import { useDevice } from '@/device/device';
import { Button } from '@/ui/button';
import { FieldFrame, type FieldProps } from '@/ui/form/field';
import { Row } from '@/ui/layout';

export function PictureField({ form, name, label, hint }: FieldProps<BrandInput>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  const { picker } = useDevice();
  const upload = useWrite(photosApi.upload);
  const noun = label.toLowerCase();

  async function choose(): Promise<void> {
    const [picked] = await picker.choosePhotos(1);
    if (picked) field.onChange((await upload({ file: await picker.shrink(picked) })).id);
  }

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <Row wrap gap={2}>
        <Button kind="secondary" compact icon={Images} label={`Choose ${noun}`} onPress={choose} />
        {field.value ? (
          <Button
            kind="quiet"
            compact
            label={`Remove ${noun}`}
            onPress={() => field.onChange(null)}
          />
        ) : null}
      </Row>
    </FieldFrame>
  );
}
