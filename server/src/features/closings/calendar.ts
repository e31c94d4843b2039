import type { FileContent } from '@open-house/contract/core/endpoint';
import { HOUR } from '@open-house/contract/core/time';
import { fromWallClock } from '@open-house/contract/core/wall-clock';
import { spanFrom } from '@open-house/contract/events/span';
import { calendarFile } from '../../calendar/calendar-file';
import type { Context } from '../../services';
import { visibleSteps, type ClosingGrant } from './access';

export async function closingCalendar(context: Context & ClosingGrant): Promise<FileContent> {
  const { closing, publicUrl } = context;
  const entries = (await visibleSteps(context)).map(({ id, title, due, time }) => ({
    id,
    title: `${title}: ${closing.address}`,
    ...(time ? spanFrom(fromWallClock(`${due}T${time}`, closing.timeZone), HOUR) : { day: due }),
    url: `${publicUrl}/closings/${closing.id}`,
  }));
  return calendarFile(context, `Closing on ${closing.address}`, entries);
}
