export { SignUpScreen as default } from '@/lib/account/SignUpScreen';
