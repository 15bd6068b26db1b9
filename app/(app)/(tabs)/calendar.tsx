export { CalendarScreen as default } from '@/lib/screens/CalendarScreen';
