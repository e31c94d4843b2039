import type { FileContent } from '@open-house/contract/core/endpoint';
import { sharing } from './sharing';

export interface Calendar {
  /** Takes an iCalendar file. "Offered" means that another app has it, and will not say what it did. */
  add(file: FileContent): Promise<'added' | 'offered' | 'cancelled' | 'denied' | 'unavailable'>;
}

export const calendar: Calendar = {
  add: (file) => sharing.openFile(file, 'text/calendar'),
};
