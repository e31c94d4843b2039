export type Push = object;
export const push: Push = {};
