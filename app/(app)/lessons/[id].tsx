export { LessonScreen as default } from '@/lib/course/LessonScreen';
