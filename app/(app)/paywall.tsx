export { PaywallScreen as default } from '@/lib/billing/PaywallScreen';
