export { SignInScreen as default } from '@/lib/account/SignInScreen';
