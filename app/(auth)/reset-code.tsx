export { ResetCodeScreen as default } from '@/lib/account/ResetCodeScreen';
