import { withoutExtension } from '@open-house/contract/core/phone';
import { sendSMSAsync } from 'expo-sms';
import { Platform } from 'react-native';
import { openUrl, type Launch } from './other-apps';
import { smsLink } from './sms-link';

export interface Composer {
  /** Several numbers share one thread. Android never says whether it was sent, so nor does this. */
  open(phones: string[], body: string): Promise<Launch | 'cancelled'>;
}

export const composer: Composer = {
  open(given, body) {
    const phones = given.map(withoutExtension);
    if (Platform.OS === 'web')
      return openUrl(smsLink(phones, body, /iPhone|iPad|Macintosh/.test(navigator.userAgent)));
    return sendSMSAsync(phones, body).then(
      ({ result }) => (result === 'cancelled' ? 'cancelled' : 'opened'),
      () => 'unavailable',
    );
  },
};
