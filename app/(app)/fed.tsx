export { FedScreen as default } from '@/lib/markets/fed/FedScreen';
