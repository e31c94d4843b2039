import type { FileContent } from '@open-house/contract/core/endpoint';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

export interface Sharing {
  /** Copies the text where there is no share sheet. */
  shareText(text: string): Promise<'offered' | 'copied' | 'unavailable'>;
  /** A browser downloads the file. */
  shareFile(file: FileContent, mediaType: string): Promise<'offered' | 'unavailable'>;
  copy(text: string): Promise<'copied' | 'unavailable'>;
}

export const sharing: Sharing = {
  copy: async (text) => ((await setStringAsync(text)) ? 'copied' : 'unavailable'),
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
