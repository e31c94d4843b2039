/** Stands for the address of a home that the feed forbids showing. */
export const WITHHELD_ADDRESS = 'Address withheld';
