// A little over the largest picture that the server keeps.
export const LONGEST_EDGE = 2048;

export const QUALITY = 0.9;
