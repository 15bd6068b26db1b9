export { SentimentScreen as default } from '@/lib/markets/sentiment/SentimentScreen';
