import { splitExtension } from '@open-house/contract/core/phone';
import { Linking, Platform } from 'react-native';

export type Launch = 'opened' | 'unavailable';

export interface OtherApps {
  dial(phone: string): Promise<Launch>;
  email(address: string): Promise<Launch>;
  directions(destination: string): Promise<Launch>;
  browse(url: string): Promise<Launch>;
}

export function followLink(
  attributes: Partial<Pick<HTMLAnchorElement, 'href' | 'download' | 'target' | 'rel'>>,
): void {
  const link = document.body.appendChild(Object.assign(document.createElement('a'), attributes));
  link.click();
  link.remove();
}

export async function openUrl(url: string): Promise<Launch> {
  if (Platform.OS === 'web') {
    // A new window for `sms:` or `tel:` would be left blank, or stopped as a pop-up.
    followLink({
      href: url,
      ...(url.startsWith('http') && { target: '_blank', rel: 'noreferrer' }),
    });
    return 'opened';
  }
  return Linking.openURL(url).then(
    () => 'opened',
    () => 'unavailable',
  );
}

const DIRECTIONS =
  Platform.OS === 'ios'
    ? 'https://maps.apple.com/?daddr='
    : 'https://www.google.com/maps/dir/?api=1&destination=';

export const otherApps: OtherApps = {
  dial(phone) {
    const { number, extension } = splitExtension(phone);
    // A comma makes the dialer pause.
    return openUrl(extension ? `tel:${number},${extension}` : `tel:${number}`);
  },
  email: (address) => openUrl(`mailto:${address.split('@').map(encodeURIComponent).join('@')}`),
  directions: (destination) => openUrl(DIRECTIONS + encodeURIComponent(destination)),
  browse: openUrl,
};
