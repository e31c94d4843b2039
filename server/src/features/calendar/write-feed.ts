import type { FileContent } from '@open-house/contract/core/endpoint';
import { DAY, HOUR, later } from '@open-house/contract/core/time';
import { formatAddress } from '@open-house/contract/listings/listing';
import { calendarFile } from '../../calendar/calendar-file';
import type { Context } from '../../services';
import type { Subscriber } from './feed';
import { collectEntries } from './sources';

const LOOKS_BACK = 30 * DAY;
const LOOKS_AHEAD = 365 * DAY;

export async function writeFeed(context: Context & Subscriber): Promise<FileContent> {
  const { now, publicUrl, reader, teamId } = context;
  const span = { start: later(now, -LOOKS_BACK), end: later(now, LOOKS_AHEAD) };
  const entries = await collectEntries({ ...context, caller: null }, { reader, teamId, span });
  return calendarFile(
    context,
    teamId ? 'Open House team' : 'Open House',
    entries.map(({ id, kind, title, detail, lines = [], when, home, route, isTentative }) => ({
      ...(typeof when === 'string' ? { day: when } : when),
      id,
      title: home && kind !== 'tour' ? `${title}: ${home.address}` : title,
      location: home ? formatAddress(home) : undefined,
      description: [detail, ...lines].filter(Boolean).join('\n') || undefined,
      url: publicUrl + route,
      isTentative,
    })),
    { refreshEvery: HOUR },
  );
}
