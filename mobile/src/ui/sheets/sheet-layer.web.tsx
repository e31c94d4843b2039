// A browser's sheets go to the end of the page, through React's own portal.
export { Fragment as SheetLayer } from 'react';

export const useTopSheetId = (): undefined => undefined;
