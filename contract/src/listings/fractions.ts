const DECIMALS: Record<string, string> = {
  '½': '.5',
  '1/2': '.5',
  '¼': '.25',
  '1/4': '.25',
  '¾': '.75',
  '3/4': '.75',
};

/** "10 1/2", "10-1/2" and "10½" become "10.5". "21/2" could mean two things, and stays as it is. */
export const withoutFraction = (count: string): string =>
  count.replace(
    /(?: *([½¼¾])|(?:^|[ -]+)(\d\/\d)) *$/,
    (all, sign?: string, spelled?: string) => DECIMALS[sign ?? spelled ?? ''] ?? all,
  );
