import type { FileContent } from '@open-house/contract/core/endpoint';
import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';
import { followLink } from './other-apps';

export interface Sharing {
  /** Copies the text where there is no share sheet. */
  shareText(text: string): Promise<'offered' | 'copied' | 'unavailable'>;
  /** A browser downloads the file. */
  shareFile(file: FileContent, mediaType: string): Promise<'offered' | 'unavailable'>;
  copy(text: string): Promise<'copied' | 'unavailable'>;
}

const DOWNLOAD_GRACE_MS = 60_000;

const copy: Sharing['copy'] = async (text) =>
  (await setStringAsync(text)) ? 'copied' : 'unavailable';

const browserSharing: Sharing = {
  copy,
  async shareText(text) {
    try {
      await navigator.share({ text });
      return 'offered';
    } catch (error) {
      return (error as Error).name === 'AbortError' ? 'offered' : copy(text);
    }
  },
  shareFile({ name, bytes }, type) {
    const href = URL.createObjectURL(new Blob([bytes as BlobPart], { type }));
    followLink({ href, download: name });
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
    return Promise.resolve('offered');
  },
};

const phoneSharing: Sharing = {
  copy,
  shareText: (message) =>
    Share.share({ message }).then(
      () => 'offered',
      () => 'unavailable',
    ),
  async shareFile({ name, bytes }, mimeType) {
    const [{ File, Paths }, { shareAsync }] = await Promise.all([
      import('expo-file-system'),
      import('expo-sharing'),
    ]);
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(bytes);
    return shareAsync(file.uri, { mimeType }).then(
      () => 'offered',
      () => 'unavailable',
    );
  },
};

export const sharing = Platform.OS === 'web' ? browserSharing : phoneSharing;
