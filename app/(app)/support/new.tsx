export { NewTicketScreen as default } from '@/lib/support/NewTicketScreen';
