export { AbilitiesScreen as default } from '@/features/students/AbilitiesScreen';
