/** Tells a new release's service worker not to wait for the old one's tabs to close. */
export const TAKE_OVER = 'take-over';
