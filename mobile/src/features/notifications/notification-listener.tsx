export const NotificationListener = (): null => null;
