export { SearchScreen as default } from '@/lib/articles/SearchScreen';
