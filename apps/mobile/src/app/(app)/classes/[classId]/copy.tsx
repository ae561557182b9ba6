export { ClassCopyScreen as default } from '@/features/classCopy/ClassCopyScreen';
