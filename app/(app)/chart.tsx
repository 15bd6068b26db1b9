export { ChartScreen as default } from '@/lib/markets/chart/ChartScreen';
