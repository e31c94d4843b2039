import type { Notification } from '@open-house/contract/notifications/notification';
import type { WebPushSubscription } from '@open-house/contract/notifications/web-push';
import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';
import { browserPush } from './browser-push';

export type PushPermission = 'granted' | 'unasked' | 'denied' | 'unavailable';

export interface PushTap extends Pick<Notification, 'id' | 'route'> {
  /** Set when the tap was on its Approve button. */
  approval?: { requestId: string; slot: string };
}

interface PushBasics {
  /** Never asks. */
  permission(): Promise<PushPermission>;
  /** Shows the system's question, or its settings once it will no longer ask. */
  askPermission(): Promise<void>;
  /** Also hears the tap that started the app. Gives the function that stops listening. */
  onTap(listener: (tap: PushTap) => void): () => void;
  /** Clears what this device was sent, and gives up its token. */
  forget(): Promise<void>;
}

export interface PhonePush extends PushBasics {
  /** Rejects when the push service cannot be reached. */
  token(): Promise<string>;
}

export interface BrowserPush extends PushBasics {
  /** Rejects when the push service cannot be reached. */
  subscribe(serverKey: string): Promise<WebPushSubscription>;
}

export type Push = PhonePush | BrowserPush;

const noPush: Push = {
  permission: () => Promise.resolve('unavailable'),
  askPermission: () => Promise.resolve(),
  token: () => Promise.reject(new Error('This device cannot get a push.')),
  onTap: () => () => {},
  forget: () => Promise.resolve(),
};

// Loaded on demand, since expo-notifications starts work, and warns, as it is imported.
const load = (): Promise<PhonePush> => import('./phone-push').then(({ phonePush }) => phonePush);

const lazyPhonePush: Push = {
  permission: async () => (await load()).permission(),
  askPermission: async () => (await load()).askPermission(),
  token: async () => (await load()).token(),
  onTap(listener) {
    const listening = load().then((phonePush) => phonePush.onTap(listener));
    return () => void listening.then((stop) => stop());
  },
  forget: async () => (await load()).forget(),
};

const nativePush = isRunningInExpoGo() ? noPush : lazyPhonePush;

export const push = Platform.OS === 'web' ? browserPush() : nativePush;
