export { CalendarRoute as default } from '@/features/calendar/calendar-route';
