export { CourseScreen as default } from '@/lib/course/CourseScreen';
