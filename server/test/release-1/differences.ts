/** Where today's replies differ from release 1's on purpose: each reason, with the `path field` that it covers. */
export const INTENDED_DIFFERENCES = {
  'Disclosure rules were corrected, and most rest on firmer sources':
    /disclosures.* \.body\.(items\[\]\.)?(rule\.|title$)/,
  'A buyer is warned of more kinds of earlier meeting, with anyone on the selling side':
    /\/doorstep \.body\.metHost(Anonymously|ByName)$/,
  '"Guest" marks only what the host entered, so that nothing tells the door page from the app':
    /\/(attendees|visitors) \.body\.items\[\]\.guest$/,
  'An offer alert counts visitors without saying how many have an account':
    /\/offer-alerts\/preview \.body\.(buyers|guests)$/,
  'An invitation that has been used is gone, where it used to show as expired':
    /closing.* .*\.inviteExpiresAt$/,
  'A listing has several sellers and invitations, which its people endpoint lists':
    /^\/listings\/:listingId \.body\.(sellerName|invitedUntil)$/,
  'A report can go to a private link, so sending one no longer turns on having a seller':
    /\/report-preview \.body\.hasSeller$/,
  'A safety plan or an alert can name any address, so its home says only where it is':
    /\.home\.(price|status|coverPhotoId)$/,
  'Linked clients are in the client folder': /^\/contacts(\/tags)? \.body\.(items|tags)\.length$/,
  'Those who can be texted come first': /\/recipients \.body\.items\[\]\./,
};
