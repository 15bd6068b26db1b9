export { AnalysisScreen as default } from '@/lib/screens/AnalysisScreen';
