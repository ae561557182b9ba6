export { ClassHomeScreen as default } from '@/features/classes/ClassHomeScreen';
