export { SupportScreen as default } from '@/lib/support/SupportScreen';
