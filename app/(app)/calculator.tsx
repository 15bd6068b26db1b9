export { CalculatorScreen as default } from '@/lib/calculator/CalculatorScreen';
