import { TOO_LARGE, type Refusal } from './errors';

export const MEGABYTE = 1024 * 1024;

export function fileOver(maxMegabytes: number): Refusal {
  return { ...TOO_LARGE, message: `That file is over ${maxMegabytes} MB. Choose a smaller one.` };
}
