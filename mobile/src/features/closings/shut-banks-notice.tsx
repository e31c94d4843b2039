import { warnOfShutBanks } from '@open-house/contract/closings/business-days';
import type { Day } from '@open-house/contract/core/days';
import { day } from '@open-house/contract/core/fields';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement } from 'react';
import { Notice } from '@/ui/notice';

export function ShutBanksNotice({ closingOn }: { closingOn?: Day | null }): ReactElement | null {
  const warning = closingOn && day.isValidSync(closingOn) && warnOfShutBanks(closingOn);
  return warning ? <Notice tone="warning" icon={CalendarOff} text={warning} /> : null;
}
