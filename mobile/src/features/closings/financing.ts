export const FINANCING = {
  label: 'The buyer pays with',
  options: [
    [true, 'A mortgage'],
    [false, 'Cash'],
  ],
} as const;
