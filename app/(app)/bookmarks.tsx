export { BookmarksScreen as default } from '@/lib/articles/BookmarksScreen';
