export { ChangePasswordScreen as default } from '@/lib/account/ChangePasswordScreen';
