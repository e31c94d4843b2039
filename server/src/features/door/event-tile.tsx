import { formatDayWithoutYear, formatSpan } from '@open-house/contract/core/time';
import { dotted } from '@open-house/contract/core/words';
import { EVENT_STATUSES, EVENT_TYPES, type Event } from '@open-house/contract/events/event';
import type { ComponentChildren, VNode } from 'preact';
import { CRAMPED } from '../../pages/styles';
import { WholeTimes } from '../../pages/whole-times';

export const TILE_STYLES = `
.date{flex:none;width:3.25rem;border:1px solid var(--line);border-radius:10px;overflow:hidden;background:var(--surface);text-align:center}
.date .eyebrow{padding:2px;background:var(--action);color:var(--onAction)}
.date .title{padding:2px}
@media ${CRAMPED}{.date{display:none}}
`;

const REMARKS = { ...EVENT_STATUSES, scheduled: null, live: 'Happening now' };

/** A leaf of a calendar, beside the event's hours. Any children take the line under them. */
export function EventTile({
  event,
  children,
}: {
  event: Event;
  children?: ComponentChildren;
}): VNode {
  const { timeZone } = event.listing;
  const [, month, day] = formatDayWithoutYear(event.start, timeZone).split(' ');
  return (
    <div class="row">
      <div class="date" aria-hidden="true">
        <p class="eyebrow">{month}</p>
        <p class="title">{day}</p>
      </div>
      <div>
        <b>
          <WholeTimes>{formatSpan(event, timeZone)}</WholeTimes>
        </b>
        <p class="small muted">
          {children || dotted(EVENT_TYPES[event.type], REMARKS[event.status])}
        </p>
      </div>
    </div>
  );
}
