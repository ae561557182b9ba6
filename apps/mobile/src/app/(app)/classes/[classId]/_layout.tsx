export { ClassLayout as default } from '@/features/shell/ClassLayout';
