/** Florida Statutes 689.261(3): a site with no estimator by the state's method shows no past taxes. */
export const hidesPastTaxes = ({ state }: { state: string }): boolean => state === 'FL';

/** Its own agents and sellers get the figure in any state, but no page shows it. */
export const shownTaxesOf = (home: { state: string; yearlyTaxes: string | null }): string | null =>
  hidesPastTaxes(home) ? null : home.yearlyTaxes;

export const COUNTY_APPRAISER = {
  title: 'Property taxes',
  explanation:
    "In Florida a home is assessed again when it is sold, so your taxes may be much higher than the seller's. The county's property appraiser can estimate them.",
};
