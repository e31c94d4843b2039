export type Tracking = object;
export const tracking: Tracking = {};
