export { GlossaryScreen as default } from '@/lib/glossary/GlossaryScreen';
