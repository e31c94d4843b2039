/** "MLS #" and "mls_#" both give "mls", for looking up a column's name or a code. */
export const foldName = (name: string): string => name.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
