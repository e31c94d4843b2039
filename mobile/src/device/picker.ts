import type { DocumentPickerOptions } from 'expo-document-picker';
import type { ImagePickerOptions, ImagePickerResult } from 'expo-image-picker';
import { Platform } from 'react-native';
import { fileOnPhone, type PickedFile } from './picked-file';
import { shrinkPhoto } from './shrink-photo';

/** Cancelling gives an empty list. */
export interface Picker {
  choosePhotos(limit: number): Promise<PickedFile[]>;
  takePhoto(): Promise<PickedFile[] | 'denied' | 'unavailable'>;
  chooseDocument(mediaTypes?: string[]): Promise<PickedFile[]>;
  /** Gives what to upload for a photo. Each takes much memory, so shrink one at a time. */
  shrink(photo: PickedFile): Promise<Blob>;
}

interface Asset {
  uri: string;
  mimeType?: string;
  file?: Blob;
}

const PHOTOS: ImagePickerOptions = { mediaTypes: 'images', quality: 0.9 };

function toPicked(
  { uri, mimeType = 'application/octet-stream', file }: Asset,
  name: string,
  size: number | undefined,
): PickedFile {
  return { name, uri, file: file ?? fileOnPhone({ uri, name, size, type: mimeType }) };
}

function toPhotos({ assets }: ImagePickerResult): PickedFile[] {
  return (assets ?? []).map((asset) => toPicked(asset, asset.fileName ?? 'Photo', asset.fileSize));
}

async function chooseFiles(options: DocumentPickerOptions): Promise<PickedFile[]> {
  const { getDocumentAsync } = await import('expo-document-picker');
  const { assets } = await getDocumentAsync({ ...options, base64: false });
  return (assets ?? []).map((asset) => toPicked(asset, asset.name, asset.size));
}

export const picker: Picker = {
  async choosePhotos(selectionLimit) {
    // In a browser, the image picker drops a whole selection for one file of unknown type, as HEIC is.
    if (Platform.OS === 'web')
      return chooseFiles({ type: ['image/*', '.heic', '.heif'], multiple: selectionLimit > 1 });
    const { launchImageLibraryAsync } = await import('expo-image-picker');
    return toPhotos(
      await launchImageLibraryAsync({
        ...PHOTOS,
        selectionLimit,
        allowsMultipleSelection: selectionLimit > 1,
      }),
    );
  },

  async takePhoto() {
    const { launchCameraAsync, requestCameraPermissionsAsync } = await import('expo-image-picker');
    if (!(await requestCameraPermissionsAsync()).granted) return 'denied';
    // Android 7 to 9 ask for storage too, as the camera starts.
    return launchCameraAsync(PHOTOS).then(toPhotos, ({ code }: { code?: string }) =>
      code === 'ERR_USER_REJECTED_PERMISSIONS' ? 'denied' : 'unavailable',
    );
  },

  chooseDocument: (type = ['*/*']) => chooseFiles({ type }),

  // The server reads more kinds of picture than a device does, and says what is wrong with the rest.
  shrink: (photo) => shrinkPhoto(photo).catch(() => photo.file),
};
