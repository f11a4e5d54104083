export { TutorTab as default } from '@/modules/tutor';
