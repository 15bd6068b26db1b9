export { ResetPasswordScreen as default } from '@/lib/account/ResetPasswordScreen';
