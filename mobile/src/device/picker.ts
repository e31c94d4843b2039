import type { DocumentPickerOptions } from 'expo-document-picker';
import type { ImagePickerOptions, ImagePickerResult } from 'expo-image-picker';
import { Platform } from 'react-native';

export interface PickedFile {
  name: string;
  /** For a preview on this device. */
  uri: string;
  /** What to pass as an upload's `file`. */
  file: Blob;
}

/** Cancelling gives an empty list. */
export interface Picker {
  choosePhotos(limit: number): Promise<PickedFile[]>;
  takePhoto(): Promise<PickedFile[] | 'denied' | 'unavailable'>;
  chooseDocument(mediaTypes?: string[]): Promise<PickedFile[]>;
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
  // React Native's FormData streams a file that is described like this.
  return {
    name,
    uri,
    file: file ?? ({ uri, name, size, type: mimeType } as unknown as Blob),
  };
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
    return launchCameraAsync(PHOTOS).then(toPhotos, () => 'unavailable');
  },

  chooseDocument: (type = ['*/*']) => chooseFiles({ type }),
};
