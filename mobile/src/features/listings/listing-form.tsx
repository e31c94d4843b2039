import { LISTING_STATUSES } from '@open-house/contract/listings/listing';
import { listingInput, type ListingInput } from '@open-house/contract/listings/listing-input';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { PhotosEditor } from '@/features/photos/photos-editor';
import { usePhotoUploads } from '@/features/photos/use-photo-uploads';
import { ChoiceField } from '@/ui/form/choice-field';
import { FormScreen } from '@/ui/form/form-screen';
import { useForm } from '@/ui/form/use-form';
import { Section } from '@/ui/layout';
import { AddressFields, HomeFields, OptionalFactFields } from './listing-fields';

const FIRST_STATUSES = { active: LISTING_STATUSES.active, draft: LISTING_STATUSES.draft };

interface ListingFormProps {
  title: string;
  submitLabel: string;
  defaults: Partial<ListingInput>;
  asksStatus?: boolean;
  onSave: (listing: ListingInput) => Promise<void>;
}

export function ListingForm({
  defaults,
  asksStatus,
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

  return (
    <FormScreen {...screen} form={form}>
      <Section title="Photos">
        <PhotosEditor
          {...uploads}
          photoIds={field.value ?? []}
          error={fieldState.error?.message}
          onChange={field.onChange}
        />
      </Section>
      <AddressFields form={form} />
      <HomeFields form={form} />
      {asksStatus && (
        <ChoiceField
          form={form}
          name="status"
          label="Status"
          hint="Buyers find an active listing in search. Only you and the seller see a draft."
          options={FIRST_STATUSES}
        />
      )}
      <OptionalFactFields form={form} />
    </FormScreen>
  );
}
