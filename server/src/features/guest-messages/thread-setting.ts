import { loadGuestLink } from '../door/guest-links';
import { readSetting } from '../door/read-setting';
import { loadEvent } from '../events/access';
import type { LinkPageContext } from '../private-links/link-page';

/** The brand's color and the home's zone, for each page of a guest's conversation. */
export async function readThreadSetting(
  context: LinkPageContext,
): Promise<{ color?: string | null; timeZone: string }> {
  const { eventId } = await loadGuestLink(context, context.link);
  const event = await loadEvent(context, eventId);
  const { brand } = await readSetting(context, event);
  return { color: brand?.color, timeZone: event.timeZone };
}
