import { object } from 'yup';
import { REQUIRED, typed } from '../core/fields';
import { reply } from '../core/reply';
import { formatTime } from '../core/time';

/** Part of a day by the home's clocks, as HH:mm. It can end at 24:00. */
export interface Hours {
  from: string;
  to: string;
}

export const hoursReply = object({ from: reply.text, to: reply.text });

const WITH_MERIDIEM = /^(0?[1-9]|1[0-2])(?::([0-5]\d))?\s*([ap])\.?m?\.?$/i;

function to24Hours(time: string): string {
  const [, hour, minute = '00', meridiem = ''] = WITH_MERIDIEM.exec(time) ?? [];
  if (!hour) return time;
  const hours = (Number(hour) % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0);
  return `${String(hours).padStart(2, '0')}:${minute}`;
}

const timeField = (midnight: string) =>
  typed((time) => to24Hours(time).replace(/^00:00$/, midnight))
    .required(REQUIRED)
    .matches(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'Enter a time, like 9 AM or 5:30 PM.');

export const hoursInput = object({
  from: timeField('00:00'),
  to: timeField('24:00').test('order', 'End time must be after start time.', (to, { parent }) => {
    const { from } = parent as Hours;
    // An unreadable time is left to its own message.
    return !/^(\d\d:\d\d){2}$/.test(from + to) || from < to;
  }),
});

/** "9 AM", "5:30 PM" */
export const timeInWords = (time: string): string => formatTime(`2000-01-01T${time}:00Z`, 'UTC');
