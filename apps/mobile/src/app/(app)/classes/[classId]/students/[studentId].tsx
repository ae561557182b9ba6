export { StudentRecordScreen as default } from '@/features/records/StudentRecordScreen';
