export { ArticleScreen as default } from '@/lib/screens/ArticleScreen';
