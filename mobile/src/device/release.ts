import { PHONE_APP_ID } from '@open-house/contract/core/links';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { openUrl } from './other-apps';
import { TAKE_OVER } from './service-worker-messages';

export interface Release {
  version?: string;
  /** Leads to the store, or in a browser loads the newest release. */
  update(): Promise<unknown>;
}

const STORE_URL =
  Platform.OS === 'ios'
    ? (Constants.expoConfig?.ios?.appStoreUrl ?? 'https://apps.apple.com')
    : `https://play.google.com/store/apps/details?id=${PHONE_APP_ID}`;

/** A plain reload would come from the old service worker's cache. */
async function loadNewest(): Promise<void> {
  const registration = await navigator.serviceWorker?.getRegistration();
  await registration?.update();
  const newer = registration?.installing ?? registration?.waiting;
  if (newer) {
    await new Promise<void>((resolve) => {
      newer.onstatechange = () => ['activated', 'redundant'].includes(newer.state) && resolve();
      newer.postMessage(TAKE_OVER);
    });
  }
  window.location.reload();
}

export const release: Release = {
  version: Constants.expoConfig?.version,
  update: Platform.OS === 'web' ? loadNewest : () => openUrl(STORE_URL),
};
