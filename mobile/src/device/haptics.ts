import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

export interface Haptics {
  tick(): void;
  confirm(): void;
}

// A device with no motor is no reason to stop what the person is doing.
const ignore = (): void => {};

export const haptics: Haptics = {
  tick: () => void impactAsync(ImpactFeedbackStyle.Medium).catch(ignore),
  confirm: () => void notificationAsync(NotificationFeedbackType.Success).catch(ignore),
};
