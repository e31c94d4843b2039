import { DAY } from '@open-house/contract/core/time';
import { shareLink } from './issue-link';

export const NOTE = {
  name: 'note',
  title: 'A note',
  path: (token) => `/note/${token}`,
  lasts: 7 * DAY,
  issuerRight: 'manage',
};

export const shareNote = (server, caller, listing, input = {}) =>
  shareLink(
    { ...server, now: server.clock.now(), caller, input: { recipient: 'Olive Owner', ...input } },
    NOTE,
    { subjectId: listing.id, listingId: listing.id, introduction: 'Here is a note.' },
  );

export async function scene({ server, agent, listing }) {
  const { id } = await shareNote(server, agent, listing);
  return { allowed: { linkIssuer: ['agent'] }, params: { linkId: id } };
}
