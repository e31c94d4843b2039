import type { FileContent } from '@open-house/contract/core/endpoint';
import { isRunningInExpoGo } from 'expo';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

type Offering = 'offered' | 'unavailable';

export interface Sharing {
  /** Copies the text where there is no share sheet. */
  shareText(text: string): Promise<Offering | 'copied'>;
  /** A browser downloads the file. */
  shareFile(file: FileContent, mediaType: string): Promise<Offering>;
  /** In Quick Look on iOS, and in the app for its type on Android. With neither, it is shared. */
  openFile(file: FileContent, mediaType: string): Promise<Offering>;
  copy(text: string): Promise<'copied' | 'unavailable'>;
}

const outcomeOf = (offer: Promise<unknown>): Promise<Offering> =>
  offer.then(
    () => 'offered',
    () => 'unavailable',
  );

/** Gives the file's URI. */
async function saveToCache({ name, bytes }: FileContent): Promise<string> {
  const { File, Paths } = await import('expo-file-system');
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(bytes);
  return file.uri;
}

async function share(file: FileContent, mimeType: string): Promise<void> {
  const { shareAsync } = await import('expo-sharing');
  await shareAsync(await saveToCache(file), { mimeType });
}

async function view(file: FileContent, mimeType: string): Promise<void> {
  // The viewer throws as it is imported in Expo Go, which lacks its native half.
  if (isRunningInExpoGo()) return share(file, mimeType);
  const { viewDocument } = await import('@react-native-documents/viewer');
  await viewDocument({ uri: await saveToCache(file), mimeType }).catch(() => share(file, mimeType));
}

export const sharing: Sharing = {
  copy: async (text) => ((await setStringAsync(text)) ? 'copied' : 'unavailable'),
  shareText: (message) => outcomeOf(Share.share({ message })),
  shareFile: (file, mediaType) => outcomeOf(share(file, mediaType)),
  openFile: (file, mediaType) => outcomeOf(view(file, mediaType)),
};
