export const ActivityBell = (): null => null;
