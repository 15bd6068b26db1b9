export { MentorshipScreen as default } from '@/lib/course/MentorshipScreen';
