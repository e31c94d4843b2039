import { listingInput, type ListingInput } from '@open-house/contract/listings/listing-input';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { PhotosEditor } from '@/features/photos/photos-editor';
import { usePhotoUploads } from '@/features/photos/use-photo-uploads';
import { Button } from '@/ui/button';
import { FormScreen } from '@/ui/form/form-screen';
import { useForm } from '@/ui/form/use-form';
import { Section } from '@/ui/layout';
import { Pane, Panes } from '@/ui/panes';
import { AddressFields, HomeFields, ListedByFields } from './listing-fields';
import { OptionalFactFields } from './optional-fact-fields';

interface ListingFormProps {
  title: string;
  submitLabel: string;
  defaults: Partial<ListingInput> & Pick<ListingInput, 'status'>;
  offersDraft?: boolean;
  firstField?: ReactElement;
  onSave: (listing: ListingInput) => Promise<void>;
}

export function ListingForm({
  defaults,
  offersDraft,
  firstField,
  onSave,
  ...screen
}: ListingFormProps): ReactElement {
  const form = useForm({ schema: listingInput, defaults, onSubmit: save });
  const { field, fieldState } = useController({ control: form.control, name: 'photos' });
  const photoIds = (): string[] => form.getValues('photos') ?? [];
  const { finish, ...uploads } = usePhotoUploads({ get: photoIds, set: field.onChange });

  async function save(listing: ListingInput): Promise<void> {
    await finish();
    await onSave({ ...listing, photos: photoIds() });
  }

  async function saveDraft(): Promise<void> {
    form.setValue('status', 'draft');
    await form.submit();
    form.setValue('status', defaults.status);
  }

  return (
    <FormScreen
      {...screen}
      wide
      form={form}
      beside={
        offersDraft ? (
          <Button grow kind="secondary" label="Save draft" onPress={saveDraft} />
        ) : undefined
      }
    >
      <Panes>
        <Pane pinned>
          <Section title="Photos">
            <PhotosEditor
              {...uploads}
              photoIds={field.value ?? []}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          </Section>
        </Pane>
        <Pane>
          {firstField}
          {defaults.listedBy && <ListedByFields form={form} />}
          <AddressFields form={form} />
          <HomeFields form={form} />
          {!defaults.listedBy && <OptionalFactFields form={form} />}
        </Pane>
      </Panes>
    </FormScreen>
  );
}
