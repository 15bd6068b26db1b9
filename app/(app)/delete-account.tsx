export { DeleteAccountScreen as default } from '@/lib/screens/DeleteAccountScreen';
