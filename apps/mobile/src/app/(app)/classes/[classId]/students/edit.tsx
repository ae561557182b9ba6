export { StudentEditorScreen as default } from '@/features/students/StudentEditorScreen';
