import { formatTime } from '@open-house/contract/core/time';
import { isTextingHour } from '@open-house/contract/texting/message';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { Notice } from '@/ui/notice';
import { useNow } from '@/ui/use-now';

/** By the home's clock or, with no home, by this device's. */
export function LateHourWarning({
  city,
  timeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone,
}: {
  city?: string;
  timeZone?: string;
}): ReactElement | null {
  const now = useNow();
  if (isTextingHour(now, timeZone)) return null;
  return (
    <Notice
      tone="warning"
      icon={Moon}
      text={`It's ${formatTime(now, timeZone)}${city ? ` in ${city}` : ''}. Texts should go out between 9 AM and 8 PM.`}
    />
  );
}
