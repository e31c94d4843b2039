import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { IconButton } from '@/ui/button';

/** For a screen's header. */
export function CalendarButton(): ReactElement {
  return (
    <IconButton label="Calendar" icon={CalendarDays} onPress={() => router.push('/calendar')} />
  );
}
